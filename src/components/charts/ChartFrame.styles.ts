import { createStyles } from '../../theme/createStyles';

export const useStyles = createStyles(() => ({
  drawing: { flex: 1, pointerEvents: 'none' },
}));
