import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  scenarioRow: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
});
