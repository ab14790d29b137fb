import { createStyles } from '../theme/createStyles';

export const useStyles = createStyles(({ colors, spacing }) => ({
  row: { backgroundColor: colors.surface },
  action: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.xl,
    backgroundColor: colors.negative,
  },
}));
