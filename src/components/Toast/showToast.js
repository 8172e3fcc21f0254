import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

/** Shows a brief message. `tone` is a key of TONES; `action`, such as Undo, is `{ label, onPress }`. */
export function showToast(message, { tone = 'success', action } = {}) {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'banner',
    text1: message,
    props: { tone, action },
    visibilityTime: action ? DURATION_WITH_ACTION_MS : DURATION_MS,
  });
}
