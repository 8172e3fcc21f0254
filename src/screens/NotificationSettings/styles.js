import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  permissionRow: { paddingVertical: 0 },
});
