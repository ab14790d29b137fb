import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ sizes, spacing }) => ({
  // Continues the subtitle, and also uses the width below the status.
  origin: { marginLeft: sizes.badge + spacing.md, marginTop: -spacing.sm },
  retry: {
    alignItems: 'flex-start',
    marginLeft: spacing.lg + sizes.badge + spacing.md,
    marginTop: -spacing.sm,
    marginBottom: spacing.sm,
  },
}));
