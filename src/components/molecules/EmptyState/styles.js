import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  emptyState: { flexGrow: 1, justifyContent: 'center' },
  message: { maxWidth: 320, alignSelf: 'center' },
});
