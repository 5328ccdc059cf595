import { View } from 'react-native';
import { spacing, useTheme } from '@/theme';
import { styles } from './styles';

/** A vertical layout. `gap` names a spacing of the theme. */
export function Column({ gap, isFlexible, style, ...props }) {
  return (
    <View
      style={[{ gap: spacing[gap] }, isFlexible && styles.flexible, style]}
      {...props}
    />
  );
}

/**
 * A horizontal layout. With `canStack`, it becomes vertical at large text sizes.
 * With `canWrap`, use `isSpread` instead of a flexible child, which Yoga would
 * shrink rather than wrap.
 */
export function Row({
  gap = 'sm',
  canStack,
  canWrap,
  isSpread,
  isFlexible,
  style,
  ...props
}) {
  const { isLargeText } = useTheme();
  return (
    <Column
      isFlexible={isFlexible}
      style={[
        !(canStack && isLargeText) && styles.row,
        canWrap
          ? [styles.wrapping, { columnGap: spacing[gap] }]
          : { gap: spacing[gap] },
        isSpread && styles.spread,
        style,
      ]}
      {...props}
    />
  );
}

/** One of the equally wide children of a `Row` that can stack. */
export function Cell({ style, ...props }) {
  const { isLargeText } = useTheme();
  return <Column style={[!isLargeText && styles.cell, style]} {...props} />;
}

/** Takes the free space of a screen, which moves what follows to the bottom. */
export function Spacer() {
  return <View style={styles.flexible} />;
}
