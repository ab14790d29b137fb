import { createStyles } from '../theme/createStyles';

export const useStyles = createStyles(({ colors, sizes, spacing, typography }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
}));
