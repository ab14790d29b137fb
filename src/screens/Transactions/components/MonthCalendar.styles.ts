import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  calendar: {
    marginTop: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    gap: spacing.xxs,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
  day: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
  selectedDay: { backgroundColor: colors.primaryContainer },
}));
