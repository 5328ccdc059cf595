import { Text as NativeText } from 'react-native';
import { MAX_FONT_SCALES, useTheme } from '@/theme';
import { styles } from './styles';

/** `variant` names a text style and `color` a color of the theme. */
export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isFlexible,
  style,
  ...props
}) {
  const { colors, isNarrow } = useTheme();
  const fittedVariant =
    variant === 'headline' && isNarrow ? 'headlineCompact' : variant;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[fittedVariant]}
      style={[
        styles[fittedVariant],
        { color: colors[color] },
        isCentered && styles.centered,
        isFlexible && styles.flexible,
        style,
      ]}
      {...props}
    />
  );
}

/** Secondary text. */
export function Caption(props) {
  return <Text variant="caption" color="textMuted" {...props} />;
}

/** A file or folder name. It is cut in the middle, because copies differ at the end. */
export function FileName(props) {
  return (
    <Text
      variant="bodyStrong"
      numberOfLines={1}
      ellipsizeMode="middle"
      {...props}
    />
  );
}
