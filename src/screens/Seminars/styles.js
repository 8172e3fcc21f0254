import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  status: { flexGrow: 1, flexBasis: 56 },
});
