import { createStyles } from '../theme/createStyles';

export const useStyles = createStyles(({ colors, radius, spacing }) => ({
  wrapper: { marginTop: 0, marginBottom: 0 },
  container: { flex: 1, pointerEvents: 'box-none', shadowOpacity: 0 },
  keyboardArea: { flex: 1, justifyContent: 'flex-end' },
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
