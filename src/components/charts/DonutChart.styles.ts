import { createStyles } from '../../theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  container: { alignItems: 'center', paddingVertical: spacing.md },
}));
