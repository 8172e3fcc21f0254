import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { AmountField, Card, Columns, TextField } from '../../components';

// A rate can be negative, and the decimal keypads have no minus sign.
const SIGNED_KEYBOARD_TYPE = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' });

export function CalculatorFields() {
  const { t } = useTranslation();
  const getFieldProps = (name) => ({ name, label: t(`calculator.fields.${name}`) });
  return (
    <>
      <Card title={t('calculator.sections.today')}>
        <TextField {...getFieldProps('currentAge')} inputMode="numeric" />
        <Columns minColumnWidth={200}>
          <AmountField {...getFieldProps('currentSavings')} />
          <AmountField {...getFieldProps('monthlyContribution')} />
        </Columns>
      </Card>
      <Card title={t('calculator.sections.retirement')}>
        <Columns>
          <TextField {...getFieldProps('retirementAge')} inputMode="numeric" />
          <TextField {...getFieldProps('lifeExpectancy')} inputMode="numeric" />
        </Columns>
        <AmountField {...getFieldProps('monthlySpending')} hint={t('calculator.spendingHint')} />
      </Card>
      <Card title={t('calculator.sections.assumptions')}>
        <Columns>
          <TextField {...getFieldProps('expectedReturn')} suffix="%" keyboardType={SIGNED_KEYBOARD_TYPE} />
          <TextField {...getFieldProps('inflation')} suffix="%" keyboardType={SIGNED_KEYBOARD_TYPE} />
        </Columns>
      </Card>
    </>
  );
}
