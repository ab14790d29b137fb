import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
}));
