import { ALERT_CONDITIONS } from '@banyan/domain/priceAlerts';
import { useFormikContext } from 'formik';
import { View } from 'react-native';

import { styles } from './styles';
import { AmountField, AppText, DividedList, FieldFrame, OptionRow, TextField } from '../../components';
import { FundField } from '../../components/FundField/FundField';
import { useLocale } from '../../hooks/useLocale';
import { formatPercent } from '../../utils/formatNumbers';
import { describeLatestPrice } from '../../utils/fundLabels';

function ThresholdField({ condition, fund }) {
  const locale = useLocale();
  const { t } = locale;
  if (condition !== 'pctMove')
    return (
      <AmountField
        name="threshold"
        label={t('alerts.priceThreshold')}
        hint={describeLatestPrice(fund, locale)}
      />
    );

  const change = fund?.dailyChangePercent && formatPercent(fund.dailyChangePercent, { isSigned: true });
  return (
    <TextField
      name="threshold"
      label={t('alerts.percentThreshold')}
      hint={change && t('alerts.latestChange', { change, date: locale.formatDate(fund.navDate) })}
      inputMode="decimal"
      prefix="±"
      suffix="%"
    />
  );
}

export function AlertFields({ funds }) {
  const { t } = useLocale();
  const { values, setFieldValue } = useFormikContext();
  return (
    <>
      <FundField name="fundId" funds={funds} />
      <FieldFrame label={t('alerts.condition')}>
        <View role="radiogroup" aria-label={t('alerts.condition')} style={styles.conditions}>
          <DividedList>
            {ALERT_CONDITIONS.map((condition) => (
              <OptionRow
                key={condition}
                title={t(`alerts.conditions.${condition}.option`)}
                isChecked={condition === values.condition}
                onPress={() => setFieldValue('condition', condition)}
              />
            ))}
          </DividedList>
        </View>
      </FieldFrame>
      <ThresholdField condition={values.condition} fund={funds.findFund(values.fundId)} />
      <AppText variant="caption" color="secondary">
        {t('alerts.scheduleNote')}
      </AppText>
    </>
  );
}
