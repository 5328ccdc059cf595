import { StyleSheet } from 'react-native';
import {
  borderWidths,
  contentColumn,
  createUseStyles,
  MIN_TOUCH_SIZE,
  spacing,
} from '@/theme';

const STRIP_PHOTO_SIZE = 48;

export const useStyles = createUseStyles(({ colors }) => ({
  fill: { flex: 1 },
  stage: { flex: 1, overflow: 'hidden' },
  placeholder: { alignItems: 'center', padding: spacing.lg },
  controls: { ...contentColumn, padding: spacing.lg, paddingTop: spacing.md },
  details: { flexGrow: 0, maxHeight: 180 },
  detailsRow: { minHeight: MIN_TOUCH_SIZE, paddingRight: MIN_TOUCH_SIZE },
  zoomLayer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  paneStamp: { left: spacing.lg },
  paneCaption: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  wideButton: { flexGrow: 1 },
  strip: { height: STRIP_PHOTO_SIZE },
  stripPhoto: {
    width: STRIP_PHOTO_SIZE,
    height: STRIP_PHOTO_SIZE,
    marginRight: spacing.sm,
    borderColor: colors.textMuted,
  },
  activeStripPhoto: {
    borderWidth: borderWidths.heavy,
    borderColor: colors.primary,
  },
}));
