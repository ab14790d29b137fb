import { createStyles } from '../theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  container: { flex: 1 },
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));
