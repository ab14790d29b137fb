import { createStyles } from '../../theme/createStyles';

/** gifted-charts draws up to this distance above its own box. */
export const TOP_PADDING = 11;

export const useStyles = createStyles(() => ({
  drawing: { flex: 1, paddingTop: TOP_PADDING, pointerEvents: 'none' },
}));
