import { createStyles } from '../../theme/createStyles';

export const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xl,
    gap: spacing.lg,
  },
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  separatorLine: { flex: 1, height: sizes.border, backgroundColor: colors.border },
}));
