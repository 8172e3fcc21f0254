import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { styles } from './styles';
import { AppText, Columns, Icon, Touchable } from '../../components';

const TOOLS = [
  { routeName: 'Calculator', icon: 'calculator-variant-outline', titleKey: 'calculator.title' },
  { routeName: 'Portfolios', icon: 'briefcase-outline', titleKey: 'portfolios.title' },
];

export function ToolLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Columns>
      {TOOLS.map(({ routeName, icon, titleKey }) => (
        <Touchable key={routeName} onPress={() => navigation.navigate(routeName)} style={styles.toolLink}>
          <Icon name={icon} color="gold" />
          <AppText variant="caption" weight="medium" color="onNavy" style={styles.fill}>
            {t(titleKey)}
          </AppText>
        </Touchable>
      ))}
    </Columns>
  );
}
