import { createStyles } from '../../theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  yearLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexBasis: '30%', flexGrow: 1 },
}));
