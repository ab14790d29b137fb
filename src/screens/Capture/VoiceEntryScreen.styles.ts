import { createStyles } from '../../theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  recorderStatus: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
}));
