import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  holdings: { paddingTop: spacing.sm },
  action: { flexGrow: 1 },
}));
