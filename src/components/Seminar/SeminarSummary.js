import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { IconLine } from './IconLine';
import { styles } from './styles';
import { useLocale } from '../../hooks/useLocale';
import { isOver } from '../../utils/seminarState';
import {
  describeHours,
  describeSchedule,
  describeVenue,
  formatBusinessTime,
  getDayOfMonth,
} from '../../utils/seminarText';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';

function DateTile({ startsAt, isInactive, hasMonth }) {
  const locale = useLocale();
  const color = isInactive ? 'secondary' : 'navyDark';
  return (
    <View style={[styles.dateTile, isInactive && styles.inactiveDateTile, hasMonth && styles.monthFirst]}>
      <AppText variant="title" color={color}>
        {getDayOfMonth(startsAt)}
      </AppText>
      <AppText variant="caption" color={color}>
        {formatBusinessTime(startsAt, locale, hasMonth ? 'monthName' : 'weekday')}
      </AppText>
    </View>
  );
}

function describeHoursAndLanguage(seminar, locale) {
  const { spokenLanguage } = seminar;
  const hours = describeHours(seminar, locale);
  return spokenLanguage ? `${hours} · ${locale.t(`seminars.spokenLanguages.${spokenLanguage}`)}` : hours;
}

/** What, when and where, as a link to the seminar. Under a month's heading, the day of the month is enough. */
export function SeminarSummary({ seminar, phase, hasMonthHeading }) {
  const locale = useLocale();
  const navigation = useNavigation();
  const timeLine = (hasMonthHeading ? describeHoursAndLanguage : describeSchedule)(seminar, locale);
  return (
    <Touchable
      style={styles.summary}
      onPress={() => navigation.navigate('SeminarDetail', { seminarId: seminar.id })}
    >
      <DateTile startsAt={seminar.startsAt} isInactive={isOver(phase)} hasMonth={!hasMonthHeading} />
      <View style={styles.summaryText}>
        <AppText variant="strong">{locale.localiseField(seminar, 'title')}</AppText>
        <IconLine icon="clock-outline">{timeLine}</IconLine>
        <IconLine icon={seminar.online ? 'video-outline' : 'map-marker-outline'}>
          {describeVenue(seminar, locale)}
        </IconLine>
      </View>
      <Icon name="chevron-right" color="secondary" style={styles.chevron} />
    </Touchable>
  );
}
