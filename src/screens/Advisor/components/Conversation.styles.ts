import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ colors, radius, spacing }) => ({
  content: { padding: spacing.lg, gap: spacing.xl },
  question: {
    alignSelf: 'flex-end',
    marginLeft: spacing.xxl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primaryContainer,
  },
}));
