import { createUseStyles, getTilt } from '@/theme';

export const useStyles = createUseStyles(({ colors }) => ({
  highlight: {
    ...getTilt(-2),
    backgroundColor: colors.primary,
    paddingHorizontal: 6,
    paddingVertical: 1,
    marginVertical: 2,
  },
}));
