import { createStyles } from '../theme/createStyles';

export const useStyles = createStyles(({ colors, radius, spacing }) => ({
  container: {
    marginHorizontal: spacing.xl,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  dialog: {
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
    gap: spacing.sm,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: spacing.sm,
    marginRight: -spacing.md,
  },
}));
