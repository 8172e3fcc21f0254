import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ScreenFrame } from './ScreenFrame';
import { styles } from './styles';
import { useRefreshControl } from './useRefreshControl';
import { HEADER_GRADIENT } from '../../theme';
import { OfflineBanner } from '../OfflineBanner/OfflineBanner';

// Keeps a focused field's error message above the keyboard.
const KEYBOARD_OFFSET = 64;

/**
 * A scrolling screen of stacked cards. `summary` continues the navy header and scrolls with the content.
 * `resource` adds pull-to-refresh and the offline banner. The other props are those of ScreenFrame.
 */
export function Screen({ summary, resource, scrollRef, children, ...frameProps }) {
  const refreshControl = useRefreshControl(resource);
  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        tabIndex={0}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      >
        {summary && (
          <LinearGradient {...HEADER_GRADIENT} style={styles.summary}>
            <View style={styles.summaryColumn}>{summary}</View>
          </LinearGradient>
        )}
        <View style={[styles.content, !summary && styles.belowHeader]}>
          <OfflineBanner resource={resource} />
          {children}
        </View>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}
