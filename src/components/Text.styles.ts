import { createStyles } from '../theme/createStyles';

export const useStyles = createStyles(() => ({
  text: { fontVariant: ['tabular-nums'] },
}));
