import { createStyles } from '../../../theme/createStyles';

const PLOT_HEIGHT = 88;

export const useStyles = createStyles(({ colors, radius, spacing }) => ({
  chart: { flexDirection: 'row', padding: spacing.sm },
  column: { flex: 1, gap: spacing.xs, paddingTop: spacing.sm, borderRadius: radius.sm },
  plot: { height: PLOT_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: spacing.xl, minHeight: spacing.xxs, borderRadius: spacing.xs },
  limitLine: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    height: spacing.xxs,
    borderRadius: radius.full,
    backgroundColor: colors.text,
  },
  selectedColumn: { backgroundColor: colors.primaryContainer },
}));
