import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  line: { flexDirection: 'row', gap: spacing.md },
  name: { flex: 1 },
}));
