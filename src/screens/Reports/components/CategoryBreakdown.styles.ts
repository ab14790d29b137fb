import { createStyles } from '../../../theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  levelActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
}));
