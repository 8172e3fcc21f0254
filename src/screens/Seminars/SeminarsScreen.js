import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SeminarCard } from './SeminarCard';
import { useUpcomingTab } from './useUpcomingTab';
import { ChipGroup, SectionListScreen, useScrollReset } from '../../components';
import { SeminarEmptyState } from '../../components/Seminar/SeminarEmptyState';
import { StoredRegistrationsBanner } from '../../components/Seminar/StoredRegistrationsBanner';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSeminarClock } from '../../hooks/useSeminarClock';
import { useSeminarRegistrations } from '../../hooks/useSeminars';
import { selectIsMember } from '../../store/sessionSlice';
import { NO_FILTERS, splitRegistrations } from '../../utils/seminarLists';

export function SeminarsScreen() {
  const { t } = useTranslation();
  const now = useSeminarClock();
  const isMember = useSelector(selectIsMember);
  const isOnline = useIsOnline();
  const [tabName, setTabName] = useState(isMember ? 'upcoming' : 'registrations');
  const [filters, setFilters] = useState(NO_FILTERS);
  const listRef = useScrollReset(tabName, filters);
  const upcomingTab = useUpcomingTab({ now, filters, setFilters });
  const resource = useSeminarRegistrations();
  const registrations = resource.data ?? [];
  const registrationGroups = splitRegistrations(registrations, now);
  const registrationCount = registrationGroups.upcoming.filter(({ status }) => status === 'scheduled').length;

  const registrationsTab = {
    resource,
    sections: Object.entries(registrationGroups)
      .filter(([, items]) => items.length > 0)
      .map(([name, items]) => ({ title: t(`seminars.sections.${name}`), items })),
    listHeader: !isMember && isOnline && resource.asOf && <StoredRegistrationsBanner asOf={resource.asOf} />,
    emptyState: <SeminarEmptyState name="registrations" onPress={() => setTabName('upcoming')} />,
  };
  // With neither a session nor stored registrations, both tabs ask for sign-in.
  const canShowRegistrations = isMember || resource.isLoading || resource.data;

  return (
    <SectionListScreen
      title={t('seminars.title')}
      headerContent={
        <ChipGroup
          variant="header"
          label={t('seminars.title')}
          options={[
            { value: 'upcoming', label: t('seminars.tabs.upcoming') },
            {
              value: 'registrations',
              label: t(`seminars.tabs.${registrationCount ? 'registrationsWithCount' : 'registrations'}`, {
                registrationCount,
              }),
            },
          ]}
          value={tabName}
          onChange={setTabName}
        />
      }
      hasItemCards
      renderItem={(seminar) => (
        <SeminarCard
          seminar={seminar}
          registrations={registrations}
          now={now}
          hasMonthHeading={tabName === 'upcoming'}
        />
      )}
      listProps={{ ref: listRef }}
      {...(tabName === 'registrations' && canShowRegistrations ? registrationsTab : upcomingTab)}
    />
  );
}
