import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ sizes, spacing }) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  moneyColumn: { alignSelf: 'stretch', alignItems: 'center' },
  moneyRow: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fixedCurrency: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  amount: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  amountInColumn: { alignSelf: 'stretch' },
  amountInRow: { flexShrink: 1, minWidth: sizes.touchTarget },
  amountText: { flexShrink: 1 },
}));
