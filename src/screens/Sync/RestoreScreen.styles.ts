import { createStyles } from '../../theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  progress: { alignSelf: 'stretch', marginTop: spacing.sm },
}));
