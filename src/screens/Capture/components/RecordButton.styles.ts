import { createStyles } from '../../../theme/createStyles';

const BUTTON_SIZE = 92;

export const useStyles = createStyles(({ colors, radius, spacing }) => ({
  container: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.xxl },
  outerRing: { padding: spacing.lg, borderRadius: radius.full },
  activeOuterRing: { backgroundColor: colors.primaryContainer },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
}));
