import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  content: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  lines: { flex: 1 },
  // When both texts do not fit, the second moves to its own line instead of breaking mid-number.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  gains: { marginTop: spacing.sm },
}));
