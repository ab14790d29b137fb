import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  message: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
  },
}));
