import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  button: {
    width: sizes.fab,
    height: sizes.fab,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.lg,
    backgroundColor: colors.primary,
    boxShadow: [{ offsetX: 0, offsetY: spacing.xs, blurRadius: spacing.md, color: colors.shadow }],
  },
}));
