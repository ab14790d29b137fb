import { createStyles } from '../theme/createStyles';

export const useStyles = createStyles(({ colors, opacity }) => ({
  opacity: { opacity: opacity.pressed },
  highlight: { backgroundColor: colors.pressed },
  disabled: { opacity: opacity.disabled },
}));
