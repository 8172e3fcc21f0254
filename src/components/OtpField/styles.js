import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  status: { marginBottom: SPACING.md },
  resendButton: { alignSelf: 'flex-start' },
});
