import { createStyles } from '../theme/createStyles';

export const useStyles = createStyles(({ sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
    justifyContent: 'center',
    gap: spacing.sm,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  values: { maxWidth: '58%' },
  trailing: { paddingRight: spacing.md },
}));
