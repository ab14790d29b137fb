import { createStyles } from '../../theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  listContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  listItem: { paddingBottom: spacing.md },
}));
