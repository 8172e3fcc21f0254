import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  // Takes the spare width beside the buttons, which fill their own line where they wrap.
  status: { flexGrow: 1000, flexBasis: 56 },
});
