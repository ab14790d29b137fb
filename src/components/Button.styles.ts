import { createStyles } from '../theme/createStyles';

export const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  button: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compactTouchTarget: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
  },
  compact: {
    minHeight: sizes.chip,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.primaryContainer },
  outline: {
    backgroundColor: colors.surface,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  text: {},
  destructive: {},
}));
