import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  // The links bring their own touch margins, so the screen's bottom padding is taken back.
  terms: { flexGrow: 1, justifyContent: 'flex-end', marginBottom: -spacing.xl },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
}));
