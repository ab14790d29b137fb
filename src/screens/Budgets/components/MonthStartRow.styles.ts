import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ colors, radius, sizes }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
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
