import { createStyles } from '../../theme/createStyles';

export const useStyles = createStyles(({ colors, spacing }) => ({
  selection: {
    position: 'absolute',
    top: 0,
    bottom: spacing.lg + spacing.xxs,
    borderRadius: spacing.xs,
    backgroundColor: colors.fill,
  },
  label: { position: 'absolute', bottom: 0 },
}));
