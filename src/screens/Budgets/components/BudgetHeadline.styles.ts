import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  amountLine: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  amount: { flex: 1, paddingRight: spacing.md },
  captionLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
}));
