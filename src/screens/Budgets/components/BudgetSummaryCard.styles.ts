import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  total: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
}));
