import { createStyles } from '../theme/createStyles';

export const useStyles = createStyles(({ sizes, spacing }) => ({
  header: {
    minHeight: sizes.fab,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  tabHeader: { paddingLeft: spacing.lg },
  title: { flex: 1 },
}));
