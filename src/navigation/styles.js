import { StyleSheet } from 'react-native';

import { COLORS, CONTENT_COLUMN, SPACING } from '../theme';

export const styles = StyleSheet.create({
  root: { flex: 1 },
  tabBar: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: COLORS.divider,
    backgroundColor: COLORS.card,
  },
  tabList: { ...CONTENT_COLUMN, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', paddingVertical: SPACING.sm },
});
