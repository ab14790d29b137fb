import { createStyles } from '../../theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  hero: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  actions: { flexGrow: 1, justifyContent: 'flex-end' },
}));
