import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  line: { flexDirection: 'row', gap: spacing.sm, marginLeft: -spacing.lg },
  chips: { paddingLeft: spacing.lg, gap: spacing.sm },
}));
