import { createStyles } from '../theme/createStyles';

export const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: sizes.border,
    borderRadius: radius.md,
    paddingVertical: spacing.xs,
    overflow: 'hidden',
  },
  padded: { paddingHorizontal: spacing.lg, paddingVertical: spacing.lg, gap: spacing.md },
  segment: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: sizes.border,
    borderRightWidth: sizes.border,
    overflow: 'hidden',
  },
  firstSegment: {
    borderTopWidth: sizes.border,
    borderTopLeftRadius: radius.md,
    borderTopRightRadius: radius.md,
  },
  lastSegment: {
    borderBottomWidth: sizes.border,
    borderBottomLeftRadius: radius.md,
    borderBottomRightRadius: radius.md,
  },
  divider: { height: sizes.border, marginHorizontal: spacing.lg, backgroundColor: colors.border },
}));
