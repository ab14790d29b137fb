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
  // A value that would leave the texts less than their basis moves below them.
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: '38%' },
  values: { maxWidth: '100%' },
  trailing: { paddingRight: spacing.md },
}));
