import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '@/theme';
import { formatBytes } from '@/utils/format';
import { useStyles } from './styles';

const toPercent = fraction => `${100 * fraction}%`;

/** What a screen reader says for a bar. */
export function getShareLabel(name, { totalBytes, recoverableBytes }, t) {
  return t('reports.share', {
    name,
    total: formatBytes(totalBytes),
    recoverable: formatBytes(recoverableBytes),
  });
}

/** A bar of `share.totalBytes` out of `maxBytes`, with the recoverable part at its end. */
export function ShareBar({
  share: { totalBytes, recoverableBytes },
  maxBytes,
  isVertical,
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  if (totalBytes === 0) return null;

  const length = toPercent(totalBytes / maxBytes);
  const fraction = recoverableBytes / totalBytes;
  const barStyle = isVertical
    ? { height: length }
    : [styles.horizontalBar, { width: length }];
  const recoverableRect = isVertical
    ? { width: '100%', height: toPercent(fraction) }
    : {
        x: toPercent(1 - fraction),
        width: toPercent(fraction),
        height: '100%',
      };
  return (
    <View style={[styles.bar, barStyle]}>
      <Svg width="100%" height="100%">
        <Rect {...recoverableRect} fill={colors.primary} />
      </Svg>
    </View>
  );
}
