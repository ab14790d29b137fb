import { createStyles } from '../theme/createStyles';

export const useStyles = createStyles(({ radius, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
