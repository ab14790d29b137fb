import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  container: { flexShrink: 1, paddingRight: spacing.md },
}));
