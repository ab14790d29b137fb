import { createStyles } from '../theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  inset: { paddingHorizontal: spacing.lg },
}));
