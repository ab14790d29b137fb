import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  // Seven touch targets need the sheet's padding on a screen of 320 points.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.md },
  cell: { width: '14.28%', minWidth: sizes.touchTarget, alignItems: 'center' },
  day: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedDay: { backgroundColor: colors.primary },
}));
