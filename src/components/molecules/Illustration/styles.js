import { StyleSheet } from 'react-native';
import { getTilt, spacing } from '@/theme';

export const styles = StyleSheet.create({
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  sidePrint: { position: 'absolute' },
  frontPrint: getTilt(-2),
  stamp: { position: 'absolute', right: -spacing.lg, bottom: spacing.md },
});
