import { useTranslation } from 'react-i18next';

import { IconLine } from './IconLine';
import { useIsOnline } from '../../hooks/useIsOnline';

/** Says why the buttons are disabled, or what cancelling would give up for good. */
export function SeminarActionNote({ seminar, phase }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) return <IconLine icon="wifi-off">{t('seminars.notes.offline')}</IconLine>;
  if (!seminar.registered || (phase === 'open' && seminar.seatsLeft > 0)) return null;
  return (
    <IconLine icon="information-outline">
      {t(phase === 'open' ? 'seminars.notes.seatPassesOn' : 'seminars.notes.cancellationIsFinal')}
    </IconLine>
  );
}
