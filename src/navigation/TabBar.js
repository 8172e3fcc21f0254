import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { AppText, Icon, Touchable } from '../components';
import { TAB_ROUTES } from './routes';
import { styles } from './styles';

// Five labels share the width of the narrowest phone.
const MAX_FONT_SCALE = 1.3;

// React Native maps `tab` to no iOS trait, so VoiceOver would read it as plain text.
const TAB_ROLE = Platform.select({ ios: 'button', default: 'tab' });

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.tabBar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabList}>
        {TAB_ROUTES.map(({ name, icon }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'navy' : 'secondary';
          return (
            <Touchable
              key={name}
              role={TAB_ROLE}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} size={24} />
              <AppText
                variant="caption"
                weight={isSelected ? 'semibold' : 'regular'}
                color={color}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {t(`common.tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
