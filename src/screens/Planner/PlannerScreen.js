import { useMemo } from 'react';

import { EntryRow } from './EntryRow';
import { MonthSummaryCard } from './MonthSummaryCard';
import { ToolLinks } from './ToolLinks';
import { Button, EmptyState, SectionListScreen } from '../../components';
import { GoalCard } from '../../components/GoalCard/GoalCard';
import { useLedgerEntries, useLedgerTotals } from '../../hooks/useLedger';
import { useLocale } from '../../hooks/useLocale';
import { combineResources } from '../../hooks/useResource';
import { getMonthRange, resolveMonth } from '../../utils/ledgerMonths';

export function PlannerScreen({ route, navigation }) {
  const { t, formatDate } = useLocale();
  const month = resolveMonth(route.params?.month);
  const range = getMonthRange(month);
  const totals = useLedgerTotals(range);
  const resource = combineResources(useLedgerEntries(range), totals);
  const entries = resource.data;
  const sections = useMemo(
    () => (entries?.length ? [{ title: t('planner.entries'), items: entries }] : []),
    [entries, t],
  );

  return (
    <SectionListScreen
      title={t('common.tabs.Planner')}
      headerContent={<ToolLinks />}
      resource={resource}
      listHeader={
        <>
          <GoalCard isDetailed />
          <MonthSummaryCard
            month={month}
            totals={totals.data}
            onMonthChange={(nextMonth) => navigation.setParams({ month: nextMonth })}
          />
        </>
      }
      sections={sections}
      renderItem={(entry) => <EntryRow entry={entry} />}
      emptyState={
        <EmptyState
          icon="notebook-outline"
          title={t('planner.emptyTitle', { month: formatDate(month, 'month') })}
          message={t('planner.emptyMessage')}
        />
      }
      footer={
        <Button
          icon="plus"
          label={t('planner.entry.add')}
          onPress={() => navigation.navigate('LedgerEntryEditor')}
        />
      }
    />
  );
}
