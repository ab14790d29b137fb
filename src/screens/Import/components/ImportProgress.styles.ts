import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  bar: { alignSelf: 'stretch', marginTop: spacing.sm },
}));
