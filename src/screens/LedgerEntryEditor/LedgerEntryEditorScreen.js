import { useTranslation } from 'react-i18next';

import { EntryForm } from './EntryForm';
import { EmptyState, ResourceView, Screen } from '../../components';
import { useLedgerEntry } from '../../hooks/useLedger';

function StoredEntryEditor({ entryKey, onBack }) {
  const { t } = useTranslation();
  const resource = useLedgerEntry(entryKey);
  if (resource.data) return <EntryForm storedEntry={resource.data} />;
  return (
    <Screen title={t('planner.entry.edit')}>
      <ResourceView resource={resource} skeletonCardCount={1}>
        {() => (
          <EmptyState
            icon="notebook-outline"
            title={t('planner.entry.notFoundTitle')}
            message={t('planner.entry.notFoundMessage')}
            action={{ label: t('common.close'), onPress: onBack }}
          />
        )}
      </ResourceView>
    </Screen>
  );
}

/** Edits the entry `{ entryId, date }` of the route, or adds one. */
export function LedgerEntryEditorScreen({ route, navigation }) {
  const { entryId, date } = route.params ?? {};
  if (!entryId) return <EntryForm />;
  return <StoredEntryEditor entryKey={{ id: entryId, date }} onBack={() => navigation.goBack()} />;
}
