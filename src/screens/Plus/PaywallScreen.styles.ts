import { createStyles } from '../../theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  header: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
