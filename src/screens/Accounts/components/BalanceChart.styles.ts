import { createStyles } from '../../../theme/createStyles';

const SKELETON_HEIGHT = 143;

export const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  skeleton: { height: SKELETON_HEIGHT, borderRadius: radius.md, backgroundColor: colors.fill },
  captionLine: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  caption: { flex: 1 },
}));
