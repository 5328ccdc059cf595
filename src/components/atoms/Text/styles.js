import { StyleSheet } from 'react-native';
import { typography } from '@/theme';

export const styles = StyleSheet.create({
  ...typography,
  centered: { textAlign: 'center' },
  flexible: { flexGrow: 1, flexShrink: 1 },
});
