import { View } from 'react-native';

import { styles } from './styles';
import { AppText, Card, DividedList, ListRow, ProgressBar, showToast, TextButton } from '../../components';
import { useLocale } from '../../hooks/useLocale';
import { usePlatform } from '../../hooks/usePlatform';
import { isBeforeStart } from '../../utils/seminarState';
import { describeInstant, describeVenue } from '../../utils/seminarText';

function VenueRow({ seminar }) {
  const locale = useLocale();
  const { t } = locale;
  const { linking } = usePlatform();
  const address = !seminar.online && locale.localiseField(seminar, 'venue');
  const openMap = () =>
    linking.openMap(address).catch(() => showToast(t('seminars.detail.mapFailed'), { tone: 'error' }));
  return (
    <>
      <ListRow
        icon={seminar.online ? 'video-outline' : 'map-marker-outline'}
        title={describeVenue(seminar, locale)}
        subtitle={seminar.online && !seminar.registered && t('seminars.detail.onlineHint')}
      />
      {address && (
        <TextButton
          icon="directions"
          label={t('seminars.detail.openMap')}
          onPress={openMap}
          style={styles.mapButton}
        />
      )}
    </>
  );
}

function SeatsRow({ seminar: { capacity, seatsLeft } }) {
  const { t } = useLocale();
  const takenCount = capacity - seatsLeft;
  const label = t('seminars.detail.seats', { takenCount, capacity });
  return (
    <View style={styles.seats}>
      <AppText variant="caption" color="secondary" aria-hidden>
        {label}
      </AppText>
      <ProgressBar label={label} percent={(100 * takenCount) / capacity} />
    </View>
  );
}

export function FactsCard({ seminar, phase }) {
  const locale = useLocale();
  const { t } = locale;
  return (
    <Card isList>
      <DividedList>
        <VenueRow seminar={seminar} />
        {seminar.speaker && (
          <ListRow icon="account-voice" title={seminar.speaker} subtitle={t('seminars.detail.speaker')} />
        )}
        {seminar.spokenLanguage && (
          <ListRow
            icon="translate"
            title={t(`seminars.spokenLanguages.${seminar.spokenLanguage}`)}
            subtitle={t('seminars.detail.spokenLanguage')}
          />
        )}
        {isBeforeStart(phase) && (
          <ListRow
            icon="timer-sand"
            title={describeInstant(seminar.registrationClosesAt, locale)}
            subtitle={t('seminars.detail.deadline')}
          />
        )}
        {phase === 'open' && <SeatsRow seminar={seminar} />}
      </DividedList>
    </Card>
  );
}
