import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ sizes, spacing }) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  fixedCurrency: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  amount: {
    alignSelf: 'stretch',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  amountText: { flexShrink: 1 },
}));
