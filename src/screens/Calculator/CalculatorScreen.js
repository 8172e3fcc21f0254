import { FormikProvider, useFormik } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CalculatorFields } from './CalculatorFields';
import { calculatorSchema, formatInputs, parseInputs } from './calculatorSchema';
import { ResultActions } from './ResultActions';
import { ResultCards } from './ResultCards';
import { ScenariosCard } from './ScenariosCard';
import { DiscardGuard, Screen, SubmitButton } from '../../components';

const INITIAL_VALUES = {
  currentAge: '',
  retirementAge: '65',
  lifeExpectancy: '88',
  monthlySpending: '',
  currentSavings: '',
  monthlyContribution: '',
  expectedReturn: '4',
  inflation: '2',
};

/** Shows either the form or the result of its values, so a result is never beside figures that it does not match. */
export function CalculatorScreen() {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const [resultInputs, setResultInputs] = useState(null);

  function showResult(inputs) {
    setResultInputs(inputs);
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }

  const form = useFormik({
    initialValues: INITIAL_VALUES,
    validationSchema: calculatorSchema,
    onSubmit: async (values) => showResult(parseInputs(values)),
  });

  function openScenario({ inputs }) {
    form.resetForm({ values: formatInputs(inputs) });
    showResult(inputs);
  }

  return (
    <FormikProvider value={form}>
      <Screen
        title={t('calculator.title')}
        scrollRef={scrollRef}
        footer={
          resultInputs ? (
            <ResultActions inputs={resultInputs} onEdit={() => showResult(null)} onSaved={openScenario} />
          ) : (
            <SubmitButton label={t('calculator.calculate')} />
          )
        }
      >
        {resultInputs ? <ResultCards inputs={resultInputs} /> : <CalculatorFields />}
        <ScenariosCard openInputs={resultInputs} hasUnsavedInput={form.dirty} onOpen={openScenario} />
      </Screen>
      <DiscardGuard />
    </FormikProvider>
  );
}
