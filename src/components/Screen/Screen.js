import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ScreenFrame } from './ScreenFrame';
import { styles } from './styles';
import { useRefreshControl } from './useRefreshControl';
import { HEADER_GRADIENT } from '../../theme';
import { OfflineBanner } from '../OfflineBanner/OfflineBanner';

// Keeps a focused field's error message above the keyboard.
const KEYBOARD_OFFSET = 64;

// On iOS, pulling down moves the content away from the header.
const HAS_OVERSCROLL = Platform.OS === 'ios';

/**
 * A scrolling screen of stacked cards. `summary` continues the navy header and scrolls with the content.
 * `resource` adds pull-to-refresh and the offline banner. The other props are those of ScreenFrame.
 */
export function Screen({ summary, resource, scrollRef, children, ...frameProps }) {
  const hasNavyOverscroll = HAS_OVERSCROLL && Boolean(summary);
  const refreshControl = useRefreshControl(resource, { isOnNavy: hasNavyOverscroll });
  const [stickyHeight, setStickyHeight] = useState(0);
  return (
    <ScreenFrame {...frameProps} onStickyHeightChange={setStickyHeight}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        tabIndex={0}
        bottomOffset={KEYBOARD_OFFSET + stickyHeight}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      >
        {hasNavyOverscroll && <LinearGradient {...HEADER_GRADIENT} style={styles.overscroll} />}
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
