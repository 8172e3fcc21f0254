import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: SPACING.sm },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
});
