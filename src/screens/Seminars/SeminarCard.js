import { getSeminarPhase } from '@banyan/domain/seminars';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { styles } from './styles';
import { Card, Row } from '../../components';
import { IconLine } from '../../components/Seminar/IconLine';
import { SeminarActionNote } from '../../components/Seminar/SeminarActionNote';
import { SeminarButtons } from '../../components/Seminar/SeminarButtons';
import { SeminarSummary } from '../../components/Seminar/SeminarSummary';
import { useLocale } from '../../hooks/useLocale';
import { selectIsMember } from '../../store/sessionSlice';
import { TONES } from '../../theme';
import { getAvailableAction } from '../../utils/seminarState';
import { describeStatus, listWarnings } from '../../utils/seminarText';

export function SeminarCard({ seminar, registrations, now, hasMonthHeading }) {
  const locale = useLocale();
  const phase = getSeminarPhase(seminar, now);
  const status = describeStatus(seminar, phase, locale);
  const action = useSelector(selectIsMember) && getAvailableAction(seminar, phase);
  return (
    <Card testID={`seminar-${seminar.id}`}>
      <SeminarSummary seminar={seminar} phase={phase} hasMonthHeading={hasMonthHeading} />
      {listWarnings({ seminar, phase, registrations }, locale).map(({ icon, message }) => (
        <IconLine key={icon} icon={icon} color="warning">
          {message}
        </IconLine>
      ))}
      <Divider />
      <Row>
        <View style={styles.status}>
          <IconLine icon={status.icon} color={TONES[status.tone].color} weight="medium">
            {status.label}
          </IconLine>
        </View>
        {action && <SeminarButtons seminar={seminar} action={action} isCompact />}
      </Row>
      {action && <SeminarActionNote seminar={seminar} phase={phase} />}
    </Card>
  );
}
