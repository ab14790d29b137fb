import { createStyles } from '../theme/createStyles';

export const useStyles = createStyles(({ colors, radius, spacing }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  texts: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    marginLeft: -spacing.md,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
}));
