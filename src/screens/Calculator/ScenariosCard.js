import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { styles } from './styles';
import { Badge, Card, ConfirmDialog, DeleteButton, DividedList, ListRow } from '../../components';
import { scenarioDeleted, selectScenarios } from '../../store/scenariosSlice';
import { formatAmount } from '../../utils/formatNumbers';

function ScenarioRow({ scenario: { id, name, inputs }, isOpen, onPress }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <View style={styles.scenarioRow}>
      <ListRow
        title={name}
        subtitle={t('calculator.scenarios.summary', {
          age: inputs.retirementAge,
          contribution: formatAmount(inputs.monthlyContribution),
        })}
        trailing={isOpen && <Badge label={t('calculator.scenarios.open')} />}
        onPress={onPress}
        style={styles.fill}
      />
      <DeleteButton
        label={t('calculator.scenarios.delete', { name })}
        question={t('calculator.scenarios.deleteQuestion', { name })}
        onDelete={() => dispatch(scenarioDeleted(id))}
      />
    </View>
  );
}

/** The saved scenarios. `openInputs` are the inputs of the result on screen. */
export function ScenariosCard({ openInputs, hasUnsavedInput, onOpen }) {
  const { t } = useTranslation();
  const scenarios = useSelector(selectScenarios);
  const [pendingScenario, setPendingScenario] = useState(null);
  const requestOpen = hasUnsavedInput ? setPendingScenario : onOpen;
  if (scenarios.length === 0) return null;

  function openPendingScenario() {
    setPendingScenario(null);
    onOpen(pendingScenario);
  }

  return (
    <Card title={t('calculator.scenarios.title')} isList>
      <DividedList>
        {scenarios.map((scenario) => (
          <ScenarioRow
            key={scenario.id}
            scenario={scenario}
            isOpen={scenario.inputs === openInputs}
            onPress={() => requestOpen(scenario)}
          />
        ))}
      </DividedList>
      {pendingScenario && (
        <ConfirmDialog
          title={t('common.discardTitle')}
          message={t('common.discardMessage')}
          confirmButton={{ label: t('common.discard'), variant: 'danger', onPress: openPendingScenario }}
          onCancel={() => setPendingScenario(null)}
        />
      )}
    </Card>
  );
}
