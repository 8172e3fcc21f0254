import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { styles } from './styles';
import { Banner } from '../Banner/Banner';

// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 84;

function renderBanner({ text1: message, props: { tone, action }, isVisible, hide }) {
  if (!isVisible) return null;
  const hidingAction = action && {
    label: action.label,
    onPress() {
      hide();
      action.onPress();
    },
  };
  return (
    <View style={styles.column}>
      <Banner tone={tone} message={message} action={hidingAction} style={styles.banner} />
    </View>
  );
}

const TOAST_CONFIG = { banner: renderBanner };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="banner"
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}
