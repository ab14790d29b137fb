import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
