import { createStyles } from '../theme/createStyles';

export const useStyles = createStyles(({ sizes, spacing }) => ({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
  },
  value: { flex: 1 },
}));
