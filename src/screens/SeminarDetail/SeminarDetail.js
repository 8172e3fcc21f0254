import { getSeminarPhase } from '@banyan/domain/seminars';
import { useSelector } from 'react-redux';

import { FactsCard } from './FactsCard';
import { SeminarNotices } from './SeminarNotices';
import { TicketCard } from './TicketCard';
import { AppText, Badge, Card, Screen } from '../../components';
import { SeminarActionNote } from '../../components/Seminar/SeminarActionNote';
import { SeminarButtons } from '../../components/Seminar/SeminarButtons';
import { StoredRegistrationsBanner } from '../../components/Seminar/StoredRegistrationsBanner';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { useSeminarClock } from '../../hooks/useSeminarClock';
import { selectIsMember } from '../../store/sessionSlice';
import { getAvailableAction, isOver } from '../../utils/seminarState';
import { describeSchedule, describeStatus } from '../../utils/seminarText';

function SeminarHeading({ seminar, phase }) {
  const locale = useLocale();
  const { label, tone } = describeStatus(seminar, phase, locale);
  return (
    <>
      <AppText variant="title" color="gold" role="heading" aria-level={2}>
        {locale.localiseField(seminar, 'title')}
      </AppText>
      <AppText color="onNavy">{describeSchedule(seminar, locale)}</AppText>
      <Badge label={label} tone={tone} />
    </>
  );
}

export function SeminarDetail({ resource }) {
  const { t, localiseField } = useLocale();
  const isMember = useSelector(selectIsMember);
  const isOnline = useIsOnline();
  const seminar = resource.data;
  const phase = getSeminarPhase(seminar, useSeminarClock());
  const action = isMember && getAvailableAction(seminar, phase);
  const description = localiseField(seminar, 'description');
  return (
    <Screen
      title={t('seminars.detail.title')}
      summary={<SeminarHeading seminar={seminar} phase={phase} />}
      resource={resource}
      footer={
        action && (
          <>
            <SeminarActionNote seminar={seminar} phase={phase} />
            <SeminarButtons seminar={seminar} action={action} />
          </>
        )
      }
    >
      {!isMember && isOnline && <StoredRegistrationsBanner asOf={resource.asOf} />}
      <SeminarNotices seminar={seminar} phase={phase} />
      {seminar.registered && !isOver(phase) && <TicketCard seminar={seminar} phase={phase} />}
      <FactsCard seminar={seminar} phase={phase} />
      {description && (
        <Card title={t('seminars.detail.about')}>
          <AppText selectable>{description}</AppText>
        </Card>
      )}
    </Screen>
  );
}
