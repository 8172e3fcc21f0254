import { getMonth } from '@banyan/domain/dates';
import { roundDecimal } from '@banyan/domain/decimals';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { EntryFields } from './EntryFields';
import { EditorScreen } from '../../components';
import { usePlatform } from '../../hooks/usePlatform';
import { deleteLedgerEntry, saveLedgerEntry } from '../../services/ledgerService';
import { amountSchema, createTextSchema } from '../../utils/fieldSchemas';
import { getLocalDate } from '../../utils/formatDates';

const MAX_NOTE_LENGTH = 200;
const NEW_ENTRY_FIELDS = { kind: 'income', category: 'salary', amount: '', note: '' };

const entrySchema = object({ amount: amountSchema, note: createTextSchema(MAX_NOTE_LENGTH) });

export function EntryForm({ storedEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { crypto } = usePlatform();
  const [requestSave] = saveLedgerEntry.useMutation();
  const [requestDeletion] = deleteLedgerEntry.useMutation();
  // A new entry has its ID from the start, so that saving again cannot duplicate it.
  const [initialValues] = useState(() =>
    storedEntry
      ? { ...storedEntry, amount: roundDecimal(storedEntry.amount) }
      : { ...NEW_ENTRY_FIELDS, id: crypto.generateUuid(), date: getLocalDate() },
  );

  async function saveEntry(entry) {
    await requestSave({ entry, previousDate: storedEntry?.date }).unwrap();
    return entry;
  }

  function showEntryMonth({ date } = storedEntry) {
    navigation.popTo('Tabs', { screen: 'Planner', params: { month: getMonth(date) } });
  }

  return (
    <EditorScreen
      title={t(storedEntry ? 'planner.entry.edit' : 'planner.entry.add')}
      initialValues={initialValues}
      schema={entrySchema}
      onSave={saveEntry}
      onDone={showEntryMonth}
      deleteButton={
        storedEntry && {
          label: t('planner.entry.delete'),
          question: t('planner.entry.deleteQuestion'),
          message: t('planner.entry.deleteMessage'),
          onDelete: () => requestDeletion(storedEntry).unwrap(),
        }
      }
    >
      <EntryFields />
    </EditorScreen>
  );
}
