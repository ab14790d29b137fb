import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ sizes }) => ({
  photo: { flex: 1, minHeight: sizes.fab * 3 },
}));
