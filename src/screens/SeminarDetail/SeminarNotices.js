import { Banner } from '../../components';
import { useLocale } from '../../hooks/useLocale';
import { useSeminarRegistrations } from '../../hooks/useSeminars';
import { isOver } from '../../utils/seminarState';
import { describeInstant, listWarnings } from '../../utils/seminarText';

/** Returns a key of the `seminars.notices` texts, or null. A member with a seat needs no notice of the deadline. */
function getNoticeName({ registered, waitlistPosition }, phase) {
  if (phase === 'open') return waitlistPosition ? 'waiting' : null;
  return registered && !isOver(phase) ? null : phase;
}

export function SeminarNotices({ seminar, phase }) {
  const locale = useLocale();
  const registrations = useSeminarRegistrations().data ?? [];
  const noticeName = getNoticeName(seminar, phase);
  return (
    <>
      {noticeName && (
        <Banner
          tone={phase === 'cancelled' ? 'error' : 'info'}
          title={locale.t(`seminars.notices.${noticeName}.title`, { position: seminar.waitlistPosition })}
          message={locale.t(`seminars.notices.${noticeName}.message`, {
            time: describeInstant(seminar.registrationClosesAt, locale),
          })}
        />
      )}
      {listWarnings({ seminar, phase, registrations }, locale).map((warning) => (
        <Banner key={warning.icon} tone="warning" {...warning} />
      ))}
    </>
  );
}
