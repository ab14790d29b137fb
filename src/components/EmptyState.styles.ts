import { createStyles } from '../theme/createStyles';

export const useStyles = createStyles(({ colors, radius, spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    gap: spacing.lg,
  },
  action: { minWidth: '70%' },
  progress: { alignSelf: 'stretch', marginTop: spacing.sm },
  iconCircle: {
    padding: spacing.lg + spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.primaryContainer,
  },
}));
