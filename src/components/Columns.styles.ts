import { createStyles } from '../theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
}));
