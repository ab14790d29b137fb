import { createStyles } from '../theme/createStyles';

export const useStyles = createStyles(({ colors, radius, sizes, spacing }) => {
  const shape = { backgroundColor: colors.fill, borderRadius: radius.sm };
  return {
    container: { gap: spacing.lg },
    lines: { gap: spacing.sm },
    rowLines: { flex: 1 },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    badge: { ...shape, width: sizes.badge, height: sizes.badge, borderRadius: radius.md },
    headline: { ...shape, width: '60%', height: sizes.badge },
    longLine: { ...shape, width: '65%', height: spacing.md },
    shortLine: { ...shape, width: '35%', height: spacing.md },
  };
});
