import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useState } from 'react';

import { ReauthenticationStep } from './ReauthenticationStep';
import { ReviewStep } from './ReviewStep';
import { buildTargets, resolveStepName, STEP_NAMES } from './switchForm';
import { TargetsStep } from './TargetsStep';
import { TypeStep } from './TypeStep';
import { findAccount } from '../../utils/accounts';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Returns `[stepName, goToNextStep]` under the `conditions` of `resolveStepName`. Back goes to the previous step. */
function useSteps(conditions) {
  const navigation = useNavigation();
  const [requestedStepName, setRequestedStepName] = useState(STEP_NAMES[0]);
  const stepName = resolveStepName(requestedStepName, conditions);
  // A condition that clears later must not move the member forward again.
  if (stepName !== requestedStepName) setRequestedStepName(stepName);
  const stepIndex = STEP_NAMES.indexOf(stepName);
  usePreventRemove(stepIndex > 0, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) setRequestedStepName(STEP_NAMES[stepIndex - 1]);
    else navigation.dispatch(action);
  });
  return [stepName, () => setRequestedStepName(STEP_NAMES[stepIndex + 1])];
}

/** Holds the member's choices across the four steps. `accounts` is not empty. */
export function SwitchSteps({ accounts, initialAccountNo, funds, pendingSwitches, onSubmitted }) {
  const [accountNo, setAccountNo] = useState(initialAccountNo);
  const [type, setType] = useState(null);
  const [acknowledgedJson, setAcknowledgedJson] = useState(null);
  const { percentTexts } = useFormikContext().values;

  const account = findAccount(accounts, accountNo) ?? accounts[0];
  const schemeFundIds = funds.data.items
    .filter(({ schemeId }) => schemeId === account.schemeId)
    .map(({ id }) => id);
  const instruction = {
    accountNo: account.accountNo,
    type,
    targets: buildTargets(schemeFundIds, percentTexts),
  };
  // The tick box applies to one exact instruction, so an edit, or a refresh that removes its account, clears it.
  const instructionJson = JSON.stringify(instruction);
  const isAcknowledged = acknowledgedJson === instructionJson;
  const pendingSwitch = pendingSwitches.find((fundSwitch) => fundSwitch.accountNo === account.accountNo);
  const [stepName, onNext] = useSteps({ isAcknowledged, hasPendingSwitch: Boolean(pendingSwitch) });
  const stepProps = { account, instruction, funds, onNext };

  switch (stepName) {
    case 'type':
      return (
        <TypeStep
          {...stepProps}
          accounts={accounts}
          pendingSwitch={pendingSwitch}
          onAccountChange={setAccountNo}
          onTypeChange={setType}
        />
      );
    case 'targets':
      return <TargetsStep {...stepProps} schemeFundIds={schemeFundIds} />;
    case 'review':
      return (
        <ReviewStep
          {...stepProps}
          isAcknowledged={isAcknowledged}
          onAcknowledgedChange={(isChecked) => setAcknowledgedJson(isChecked ? instructionJson : null)}
        />
      );
    default:
      return <ReauthenticationStep account={account} instruction={instruction} onSubmitted={onSubmitted} />;
  }
}
