import { BUSINESS_TIME_ZONE } from '@banyan/domain/dates';
import { View } from 'react-native';

import { styles } from './styles';
import { AppText, Badge, Icon, Row, Touchable } from '../../components';
import { STATUS_APPEARANCES } from '../../components/SwitchSummary/statusAppearances';
import { useLocale } from '../../hooks/useLocale';

export function SwitchRow({
  fundSwitch: { ref, type, status, accountType, accountNo, submittedAt },
  onPress,
}) {
  const { t, formatDate } = useLocale();
  const detailLines = [
    `${t(`account.types.${accountType}`)} · ${accountNo}`,
    `${formatDate(submittedAt, 'date', BUSINESS_TIME_ZONE)} · ${ref}`,
  ];
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row>
        <AppText variant="label">{t(`switches.types.${type}.summary`)}</AppText>
        <Badge tone={STATUS_APPEARANCES[status].tone} label={t(`switches.statuses.${status}`)} />
      </Row>
      <View style={styles.details}>
        <AppText variant="caption" color="secondary" style={styles.detailText}>
          {detailLines.join('\n')}
        </AppText>
        <Icon name="chevron-right" color="secondary" />
      </View>
    </Touchable>
  );
}
