import { createStyles } from '../../theme/createStyles';

export const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: sizes.border,
    alignItems: 'center',
    backgroundColor: colors.muted,
  },
  dot: {
    position: 'absolute',
    width: spacing.md,
    height: spacing.md,
    marginBottom: -spacing.md / 2,
    borderRadius: radius.full,
    borderWidth: spacing.xxs,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
