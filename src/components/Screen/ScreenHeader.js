import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { styles } from './styles';
import { HEADER_GRADIENT } from '../../theme';
import { AppText } from '../AppText/AppText';
import { IconButton } from '../IconButton/IconButton';

// The header does not scroll, so a long fund name in large text would leave little room for the content.
const LONG_TITLE_LENGTH = 32;
const MAX_TITLE_FONT_SCALE = 1.4;

export function ScreenHeader({ title, titleIcon, actions, hasBackButton, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient {...HEADER_GRADIENT} style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.headerColumn}>
        <View style={styles.titleBar}>
          {hasBackButton && (
            <IconButton
              variant="header"
              icon="arrow-left"
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
          )}
          {titleIcon}
          <AppText
            variant={title?.length > LONG_TITLE_LENGTH ? 'strong' : 'title'}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            color="onNavy"
            role="heading"
            align={hasBackButton ? 'center' : 'left'}
            style={styles.title}
          >
            {title}
          </AppText>
          <View style={styles.actions}>{actions}</View>
        </View>
        {children}
      </View>
    </LinearGradient>
  );
}
