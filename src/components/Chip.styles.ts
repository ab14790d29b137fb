import { createStyles } from '../theme/createStyles';

const MAX_CHIP_WIDTH = 280;

export const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  touchTarget: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: MAX_CHIP_WIDTH,
    justifyContent: 'center',
  },
  chip: {
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.fill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  selected: { backgroundColor: colors.primaryContainer },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  rowContent: { paddingHorizontal: spacing.lg, gap: spacing.sm },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
