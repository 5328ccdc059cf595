import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  note: { gap: 6 },
});
