import { createStyles } from '../../theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  dayHeader: { paddingTop: spacing.lg },
}));
