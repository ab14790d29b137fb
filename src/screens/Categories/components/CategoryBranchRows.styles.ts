import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  child: {
    marginLeft: spacing.lg + sizes.badge / 2,
    paddingLeft: spacing.md,
    borderLeftWidth: spacing.xxs,
    borderLeftColor: colors.border,
  },
}));
