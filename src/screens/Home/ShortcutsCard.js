import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { styles } from './styles';
import { AppText, Card, IconTile, Touchable } from '../../components';
import { selectMemberId } from '../../store/sessionSlice';

const MEMBER_SHORTCUT_ICONS = {
  Account: 'wallet-outline',
  SwitchFunds: 'swap-horizontal',
  Seminars: 'calendar-star',
  Factsheets: 'file-document-outline',
};

const GUEST_SHORTCUT_ICONS = {
  Calculator: 'calculator-variant-outline',
  Portfolios: 'briefcase-outline',
  Alerts: 'bell-ring-outline',
  Factsheets: 'file-document-outline',
};

export function ShortcutsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const iconsByRouteName = useSelector(selectMemberId) ? MEMBER_SHORTCUT_ICONS : GUEST_SHORTCUT_ICONS;
  return (
    <Card style={styles.shortcuts}>
      {Object.entries(iconsByRouteName).map(([routeName, icon]) => (
        <Touchable key={routeName} onPress={() => navigation.navigate(routeName)} style={styles.shortcut}>
          <IconTile icon={icon} />
          <AppText variant="caption" align="center">
            {t(`home.shortcuts.${routeName}`)}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}
