import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ sizes, spacing }) => ({
  gains: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginLeft: sizes.badge + spacing.md,
  },
}));
