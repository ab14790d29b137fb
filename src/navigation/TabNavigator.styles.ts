import { createStyles } from '../theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  // A label may use the padding of its tab, which a screen of 320 points needs.
  label: { alignSelf: 'stretch', maxWidth: '150%', marginHorizontal: -spacing.sm },
}));
