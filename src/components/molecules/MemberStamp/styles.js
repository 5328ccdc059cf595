import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  onPhoto: { position: 'absolute', left: -2, bottom: spacing.sm },
});
