import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ colors, radius, spacing }) => ({
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { flex: 1 },
  inset: { paddingHorizontal: spacing.md },
  field: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radius.sm },
  differentField: { backgroundColor: colors.primaryContainer },
  values: { alignItems: 'flex-start' },
}));
