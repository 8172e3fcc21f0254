import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  titleRow: { paddingVertical: 0 },
});
