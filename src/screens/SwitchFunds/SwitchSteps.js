import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useState } from 'react';

import { ReauthenticationStep } from './ReauthenticationStep';
import { ReviewStep } from './ReviewStep';
import { STEP_NAMES } from './StepScreen';
import { buildTargets } from './switchForm';
import { TargetsStep } from './TargetsStep';
import { TypeStep } from './TypeStep';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Returns `[stepName, goToNextStep]`, never past `lastStepName`. Any Back action goes to the previous step. */
function useSteps(lastStepName) {
  const navigation = useNavigation();
  const [requestedIndex, setRequestedIndex] = useState(0);
  const stepIndex = Math.min(requestedIndex, STEP_NAMES.indexOf(lastStepName));
  usePreventRemove(stepIndex > 0, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) setRequestedIndex(stepIndex - 1);
    else navigation.dispatch(action);
  });
  return [STEP_NAMES[stepIndex], () => setRequestedIndex(stepIndex + 1)];
}

/** Holds the member's choices across the four steps. `accounts` is not empty. */
export function SwitchSteps({ accounts, initialAccountNo, funds, pendingSwitches, onSubmitted }) {
  const [accountNo, setAccountNo] = useState(initialAccountNo);
  const [type, setType] = useState(null);
  const [acknowledgedJson, setAcknowledgedJson] = useState(null);
  const { percentTexts } = useFormikContext().values;

  const account = accounts.find((candidate) => candidate.accountNo === accountNo) ?? accounts[0];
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
  const [stepName, onNext] = useSteps(isAcknowledged ? 'reauthentication' : 'review');
  const stepProps = { account, instruction, funds, onNext };

  switch (stepName) {
    case 'type':
      return (
        <TypeStep
          {...stepProps}
          accounts={accounts}
          pendingSwitches={pendingSwitches}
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
