import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  fact: { flexDirection: 'row', gap: spacing.lg },
  value: { flex: 1 },
}));
