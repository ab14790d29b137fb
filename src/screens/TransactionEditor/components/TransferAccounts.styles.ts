import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  container: { marginBottom: spacing.xs },
}));
