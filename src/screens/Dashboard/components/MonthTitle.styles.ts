import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ sizes, spacing }) => ({
  button: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
}));
