import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  composer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: sizes.fab / 2,
    backgroundColor: colors.surface,
  },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
}));
