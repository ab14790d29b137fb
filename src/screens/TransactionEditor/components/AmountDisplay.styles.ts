import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ sizes }) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  fixedCurrency: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  amount: { alignSelf: 'stretch', minHeight: sizes.touchTarget, justifyContent: 'center' },
}));
