import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Banner, Button, Columns, NameDialog } from '../../components';
import { usePlatform } from '../../hooks/usePlatform';
import { MAX_SCENARIO_COUNT, scenarioSaved, selectScenarios } from '../../store/scenariosSlice';

export function ResultActions({ inputs, onEdit, onSaved }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { crypto } = usePlatform();
  const scenarios = useSelector(selectScenarios);
  const [isNaming, setIsNaming] = useState(false);
  const isSaved = scenarios.some((scenario) => scenario.inputs === inputs);
  const isAtLimit = !isSaved && scenarios.length >= MAX_SCENARIO_COUNT;

  function saveScenario(name) {
    const scenario = { id: crypto.generateUuid(), name, inputs };
    dispatch(scenarioSaved(scenario));
    onSaved(scenario);
  }

  return (
    <>
      {isAtLimit && <Banner message={t('calculator.scenarios.limit', { maxCount: MAX_SCENARIO_COUNT })} />}
      <Columns>
        <Button variant="secondary" label={t('calculator.editFigures')} onPress={onEdit} />
        <Button
          label={t(isSaved ? 'calculator.scenarios.saved' : 'calculator.scenarios.save')}
          disabled={isSaved || isAtLimit}
          onPress={() => setIsNaming(true)}
        />
      </Columns>
      {isNaming && (
        <NameDialog
          title={t('calculator.scenarios.save')}
          label={t('calculator.scenarios.name')}
          namedRecords={scenarios}
          onSave={saveScenario}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
