import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  line: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.xs },
  field: { flex: 1 },
}));
