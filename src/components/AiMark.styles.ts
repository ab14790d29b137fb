import { createStyles } from '../theme/createStyles';

export const useStyles = createStyles(({ colors, radius, spacing }) => ({
  mark: {
    paddingHorizontal: spacing.xs + spacing.xxs,
    paddingVertical: spacing.xxs / 2,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
}));
