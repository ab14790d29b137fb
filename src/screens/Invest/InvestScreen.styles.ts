import { createStyles } from '../../theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  listItem: { paddingBottom: spacing.md },
}));
