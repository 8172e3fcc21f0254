import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AlertActions } from './AlertActions';
import { styles } from './styles';
import { Badge, Card, ListRow } from '../../components';
import { useLocale } from '../../hooks/useLocale';
import { formatPercent, formatPrice } from '../../utils/formatNumbers';

const CONDITION_FORMATS = {
  gte: { icon: 'trending-up', formatThreshold: formatPrice },
  lte: { icon: 'trending-down', formatThreshold: formatPrice },
  pctMove: { icon: 'plus-minus-variant', formatThreshold: formatPercent },
};

export function AlertCard({ alert, funds, areNotificationsOff }) {
  const { t, formatDate } = useLocale();
  const navigation = useNavigation();
  const { icon, formatThreshold } = CONDITION_FORMATS[alert.condition];
  const fund = funds.findFund(alert.fundId);
  const badges = [
    !alert.active && { label: t('alerts.paused'), tone: 'neutral' },
    alert.active && areNotificationsOff && { label: t('alerts.notificationsOff'), tone: 'warning' },
    alert.lastTriggeredDate && {
      label: t('alerts.lastTriggered', { date: formatDate(alert.lastTriggeredDate) }),
    },
  ].filter(Boolean);

  return (
    <Card
      testID="alertCard"
      title={funds.getFundName(alert.fundId)}
      subtitle={fund && funds.getSchemeName(fund.schemeId)}
      style={styles.card}
    >
      <ListRow
        icon={icon}
        tone={alert.active ? 'info' : 'neutral'}
        title={t(`alerts.conditions.${alert.condition}.summary`, {
          threshold: formatThreshold(alert.threshold),
        })}
        subtitle={fund?.nav && t('alerts.latestPrice', { price: formatPrice(fund.nav) })}
        onPress={() => navigation.navigate('FundDetail', { fundId: alert.fundId })}
        style={styles.conditionRow}
      />
      {badges.length > 0 && (
        <View style={styles.badges}>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
      )}
      <View>
        <Divider />
        <AlertActions alert={alert} />
      </View>
    </Card>
  );
}
