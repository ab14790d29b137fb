import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ sizes, spacing }) => ({
  line: { minHeight: sizes.touchTarget, marginTop: -spacing.sm, justifyContent: 'center' },
}));
