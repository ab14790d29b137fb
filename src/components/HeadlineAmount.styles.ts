import { createStyles } from '../theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  labelLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
  // A nested text's own line height would replace the line height of the large digits.
  inline: { lineHeight: undefined },
  currency: { letterSpacing: 0 },
}));
