import { useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { styles } from './styles';

// In a shorter window, the header, the footer and the keyboard would leave no room for the focused field.
const MIN_STICKY_WINDOW_HEIGHT = 600;

/** Stays above the keyboard, because the number pads of iOS have no key that closes them. */
export function ScreenFooter({ bottomInset, onStickyHeightChange, children }) {
  const { height, fontScale } = useWindowDimensions();
  const isSticky = height / fontScale >= MIN_STICKY_WINDOW_HEIGHT;
  return (
    <KeyboardStickyView
      enabled={isSticky}
      offset={{ opened: bottomInset }}
      style={[styles.footer, { paddingBottom: bottomInset }]}
    >
      <View
        style={styles.footerColumn}
        onLayout={({ nativeEvent }) => onStickyHeightChange?.(isSticky ? nativeEvent.layout.height : 0)}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
