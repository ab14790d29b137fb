import { createStyles } from '../theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
}));
