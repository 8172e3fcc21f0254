import { addToDate } from '@banyan/domain/dates';
import { roundDecimal } from '@banyan/domain/decimals';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { object, string } from 'yup';

import { AmountField, DateField, EditorScreen, TextField } from '../../components';
import { usePlatform } from '../../hooks/usePlatform';
import { goalDeleted, goalSaved, selectGoal } from '../../store/goalSlice';
import { createNameSchema, positiveAmountSchema } from '../../utils/fieldSchemas';
import { getLocalDate } from '../../utils/formatDates';

const DEFAULT_DURATION = { years: 10 };

const goalSchema = object({
  name: createNameSchema(),
  targetAmount: positiveAmountSchema,
  targetDate: string(),
});

export function GoalEditorScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { crypto } = usePlatform();
  // The goal as the screen found it, so that the screen does not change while it closes.
  const [goal] = useState(useSelector(selectGoal));
  const today = getLocalDate();

  function saveGoal(fields) {
    dispatch(goalSaved({ id: crypto.generateUuid(), creationDate: today, ...goal, ...fields }));
  }

  return (
    <EditorScreen
      title={t(goal ? 'planner.goal.edit' : 'planner.goal.set')}
      initialValues={
        goal
          ? { ...goal, targetAmount: roundDecimal(goal.targetAmount) }
          : { name: '', targetAmount: '', targetDate: addToDate(today, DEFAULT_DURATION) }
      }
      schema={goalSchema}
      onSave={saveGoal}
      onDone={() => navigation.goBack()}
      deleteButton={
        goal && {
          label: t('planner.goal.delete'),
          question: t('planner.goal.deleteQuestion'),
          message: t('planner.goal.deleteMessage'),
          onDelete: () => dispatch(goalDeleted()),
        }
      }
    >
      <TextField name="name" label={t('planner.goal.name')} placeholder={t('planner.goal.nameExample')} />
      <AmountField
        name="targetAmount"
        label={t('planner.goal.targetAmount')}
        hint={t('planner.goal.targetHint')}
      />
      <DateField name="targetDate" label={t('planner.goal.targetDate')} minDate={today} />
    </EditorScreen>
  );
}
