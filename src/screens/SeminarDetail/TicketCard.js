import { View } from 'react-native';

import { ReminderStatus } from './ReminderStatus';
import { styles } from './styles';
import { AppText, Button, Card, showToast } from '../../components';
import { IconLine } from '../../components/Seminar/IconLine';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocale } from '../../hooks/useLocale';
import { usePlatform } from '../../hooks/usePlatform';
import { buildCalendarEvent } from '../../utils/seminarText';

function JoinButton({ joinUrl }) {
  const { t } = useLocale();
  const { linking } = usePlatform();
  if (!joinUrl) return <IconLine icon="link-variant">{t('seminars.ticket.linkPending')}</IconLine>;
  const openLink = () =>
    linking.openUrl(joinUrl).catch(() => showToast(t('seminars.ticket.joinFailed'), { tone: 'error' }));
  return <Button icon="video-outline" label={t('seminars.ticket.join')} onPress={openLink} />;
}

function CalendarButton({ seminar }) {
  const locale = useLocale();
  const { calendar } = usePlatform();
  const { run } = useAsyncAction(() =>
    calendar
      .addEvent(buildCalendarEvent(seminar, locale))
      .catch(() => showToast(locale.t('seminars.calendar.failed'), { tone: 'error' })),
  );
  return (
    <Button
      variant="secondary"
      icon="calendar-plus"
      label={locale.t('seminars.calendar.add')}
      onPress={run}
    />
  );
}

/** What a registered member needs to attend. */
export function TicketCard({ seminar, phase }) {
  const { t } = useLocale();
  return (
    <Card title={t('seminars.ticket.title')}>
      <View accessible role="group" style={styles.code}>
        <AppText variant="caption" color="secondary">
          {t('seminars.ticket.code')}
        </AppText>
        <AppText selectable variant="display" color="navyDark" align="center" testID="confirmation-code">
          {seminar.confirmationCode}
        </AppText>
        {!seminar.online && (
          <AppText variant="caption" color="secondary" align="center">
            {t('seminars.ticket.codeHint')}
          </AppText>
        )}
      </View>
      {(seminar.online || seminar.joinUrl) && <JoinButton joinUrl={seminar.joinUrl} />}
      {phase !== 'started' && (
        <>
          <CalendarButton seminar={seminar} />
          <ReminderStatus />
        </>
      )}
    </Card>
  );
}
