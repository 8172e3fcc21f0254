import { useLayoutEffect } from 'react';
import { Keyboard, Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { styles } from './styles';

function WindowOverlay({ onRequestClose, children }) {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View style={styles.overlay} onAccessibilityEscape={onRequestClose} collapsable={false}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}

function ModalOverlay({ label, ...modalProps }) {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} {...modalProps} />
  );
}

/**
 * Covers the window and confines screen-reader focus while it is mounted. It is not a Modal on iOS, which never
 * shows one that is mounted in a covered screen, beside an open sheet, or while the sign-in page is closing.
 */
export const DialogOverlay = Platform.select({ ios: WindowOverlay, default: ModalOverlay });
