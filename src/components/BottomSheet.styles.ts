import { createStyles } from '../theme/createStyles';

export const useStyles = createStyles(({ colors, radius, spacing }) => ({
  overlay: { flex: 1, justifyContent: 'flex-end' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    marginTop: spacing.xl,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  listSheet: { height: '85%' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  form: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: spacing.lg },
  rows: { paddingBottom: spacing.sm },
}));
