import { ALERT_CONDITIONS } from '@banyan/domain/priceAlerts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, DividedList, OptionRow, TextField, useFormField } from '../../components';

export function ConditionCard() {
  const { t } = useTranslation();
  const { value: selectedCondition, setValue: setCondition } = useFormField('condition');
  const thresholdProps =
    selectedCondition === 'pctMove'
      ? { label: t('alerts.percentThreshold'), prefix: '±', suffix: '%' }
      : { label: t('alerts.priceThreshold'), prefix: 'HK$' };

  return (
    <Card title={t('alerts.condition')}>
      <View role="radiogroup" aria-label={t('alerts.condition')}>
        <DividedList>
          {ALERT_CONDITIONS.map((condition) => (
            <OptionRow
              key={condition}
              title={t(`alerts.conditions.${condition}.option`)}
              isChecked={condition === selectedCondition}
              onPress={() => setCondition(condition)}
            />
          ))}
        </DividedList>
      </View>
      <TextField name="threshold" inputMode="decimal" {...thresholdProps} />
    </Card>
  );
}
