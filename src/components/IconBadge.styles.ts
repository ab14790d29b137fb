import { createStyles } from '../theme/createStyles';

export const useStyles = createStyles(({ radius, sizes }) => ({
  badge: {
    width: sizes.badge,
    height: sizes.badge,
    borderRadius: radius.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
