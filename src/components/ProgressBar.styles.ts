import { createStyles } from '../theme/createStyles';

export const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  track: { height: sizes.bar, borderRadius: radius.full, backgroundColor: colors.fill },
  bar: { height: sizes.bar, borderRadius: radius.full },
  marker: {
    position: 'absolute',
    top: -spacing.xs,
    bottom: -spacing.xs,
    width: spacing.xxs,
    borderRadius: radius.full,
    backgroundColor: colors.text,
  },
}));
