import { createStyles } from '../../../theme/createStyles';

export const METER_HEIGHT = 68;

export const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  meter: { height: METER_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bar: {
    width: spacing.xs + sizes.border,
    minHeight: sizes.bar,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  activeBar: { backgroundColor: colors.primary },
}));
