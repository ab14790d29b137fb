import { createStyles } from '../theme/createStyles';

export const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    // Above the tab bar and the floating button.
    bottom: 2 * sizes.fab + spacing.xl,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.inverseSurface,
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
