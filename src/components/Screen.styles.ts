import { createStyles } from '../theme/createStyles';

export const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
    gap: spacing.lg,
  },
  clearOfAction: { paddingBottom: sizes.fab + spacing.xxl },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, gap: spacing.sm },
  footerPanel: {
    backgroundColor: colors.surface,
    borderTopWidth: sizes.border,
    borderColor: colors.border,
  },
  belowFooterPanel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.surface,
  },
  floatingAction: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
}));
