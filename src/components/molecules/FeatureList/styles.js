import { createUseStyles } from '@/theme';

export const useStyles = createUseStyles(({ colors }) => ({
  feature: { alignItems: 'flex-start' },
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
}));
