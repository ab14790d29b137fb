import { createStyles } from '../../theme/createStyles';

export const useStyles = createStyles(({ radius, sizes }) => ({
  avatar: {
    width: sizes.badge,
    height: sizes.badge,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
