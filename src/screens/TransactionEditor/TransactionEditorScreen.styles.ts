import { createStyles } from '../../theme/createStyles';

export const useStyles = createStyles(({ sizes, spacing }) => ({
  actionSpace: { width: sizes.touchTarget },
  // Chips bring their own touch margins, so the screen's gap and padding are taken back.
  details: { marginTop: -spacing.md, marginBottom: -spacing.lg },
}));
