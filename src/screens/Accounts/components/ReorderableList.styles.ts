import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ sizes, spacing }) => ({
  content: { padding: spacing.lg, gap: spacing.sm },
  handle: {
    width: sizes.touchTarget,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
