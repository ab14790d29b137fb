import { createStyles } from '../../theme/createStyles';

export const useStyles = createStyles(({ colors, spacing }) => ({
  fill: { flex: 1 },
  action: { minWidth: '70%' },
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
    backgroundColor: colors.background,
  },
}));
