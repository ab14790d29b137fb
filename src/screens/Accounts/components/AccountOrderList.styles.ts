import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  heading: { paddingTop: spacing.md, paddingHorizontal: spacing.xxs },
}));
