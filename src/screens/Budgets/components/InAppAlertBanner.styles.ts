import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ colors, radius, spacing }) => ({
  banner: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.sm,
    right: spacing.sm,
    borderRadius: radius.md,
    boxShadow: [
      { offsetX: 0, offsetY: spacing.xs, blurRadius: spacing.xl, color: colors.backdrop },
    ],
  },
}));
