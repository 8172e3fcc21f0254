import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader } from './ScreenHeader';
import { styles } from './styles';
import { WriteFailureBanner } from './WriteFailureBanner';

/**
 * The fixed parts of a screen: the header with `actions` and `headerContent`, and the `footer`.
 * `onStickyHeightChange` receives the height that the footer occupies above an open keyboard.
 */
export function ScreenFrame({
  title,
  titleIcon,
  actions,
  headerContent,
  footer,
  onStickyHeightChange,
  children,
}) {
  const isTab = useNavigation().getState().type === 'tab';
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    <View style={styles.frame}>
      <ScreenHeader title={title} titleIcon={titleIcon} actions={actions} hasBackButton={!isTab}>
        {headerContent}
      </ScreenHeader>
      <View style={styles.body}>{children}</View>
      <WriteFailureBanner />
      {footer ? (
        <ScreenFooter bottomInset={bottomInset} onStickyHeightChange={onStickyHeightChange}>
          {footer}
        </ScreenFooter>
      ) : (
        <View style={{ height: bottomInset }} />
      )}
    </View>
  );
}
