import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm },
}));
