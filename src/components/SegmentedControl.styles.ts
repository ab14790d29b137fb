import { createStyles } from '../theme/createStyles';

export const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  touchTarget: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.sm,
  },
  selected: { backgroundColor: colors.raised },
}));
