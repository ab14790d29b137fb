import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  keypad: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  key: {
    flex: 1,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  compactGap: { gap: spacing.xs },
  compactKey: { height: sizes.touchTarget },
  operatorKey: { backgroundColor: colors.primaryContainer },
}));
