import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  panel: { gap: spacing.md },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
}));
