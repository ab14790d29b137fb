import { createStyles } from '../theme/createStyles';

export const useStyles = createStyles(({ sizes, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xxs,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
