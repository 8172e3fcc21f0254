import { getSeminarPhase } from '@banyan/domain/seminars';
import { useTranslation } from 'react-i18next';

import { useSeminarClock } from '../../hooks/useSeminarClock';
import { useSeminarRegistrations } from '../../hooks/useSeminars';
import { findNextRegistration } from '../../utils/seminarLists';
import { Card } from '../Card/Card';
import { SeminarSummary } from '../Seminar/SeminarSummary';

export function NextSeminarCard() {
  const { t } = useTranslation();
  const now = useSeminarClock();
  const seminar = findNextRegistration(useSeminarRegistrations().data ?? [], now);
  if (!seminar) return null;

  const phase = getSeminarPhase(seminar, now);
  return (
    <Card testID="next-seminar" title={t(phase === 'started' ? 'seminars.inProgress' : 'seminars.next')}>
      <SeminarSummary seminar={seminar} phase={phase} />
    </Card>
  );
}
