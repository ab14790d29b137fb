import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ colors, iconSizes, radius, sizes, spacing }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radius.md,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  cell: { width: '16.66%', alignItems: 'center', paddingVertical: spacing.xxs },
  option: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: spacing.xxs,
    borderColor: colors.surface,
  },
  swatch: { width: iconSizes.lg, height: iconSizes.lg, borderRadius: radius.full },
}));
