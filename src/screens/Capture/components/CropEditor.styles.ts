import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  container: { flex: 1, margin: spacing.xxl },
  center: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  overlay: { position: 'absolute', inset: 0, borderColor: colors.backdrop },
  frame: { flex: 1, borderWidth: sizes.border * 2, borderColor: colors.primary },
  handle: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: -sizes.touchTarget / 2,
    marginTop: -sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handleDot: {
    width: spacing.xl,
    height: spacing.xl,
    borderWidth: spacing.xs,
    borderColor: colors.primary,
    borderRadius: radius.full,
    backgroundColor: colors.switchThumb,
  },
}));
