import { createStyles } from '../theme/createStyles';

export const useStyles = createStyles(() => ({
  fill: { flex: 1 },
}));
