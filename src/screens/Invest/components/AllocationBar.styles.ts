import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ radius, sizes, spacing }) => ({
  container: { gap: spacing.sm },
  bar: { flexDirection: 'row', gap: spacing.xxs },
  segment: { height: sizes.bar, minWidth: sizes.bar, borderRadius: radius.full },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xxs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: sizes.bar, height: sizes.bar, borderRadius: radius.full },
}));
