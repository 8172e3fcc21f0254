import { StyleSheet } from 'react-native';

import { CONTENT_COLUMN, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  column: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg },
  banner: { boxShadow: '0 4px 16px rgba(13, 40, 71, 0.3)' },
});
