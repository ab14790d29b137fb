import { ListRow, type ListRowProps } from './ListRow';

/** The row of a `Card` that deletes the record on the screen. */
export function DeleteRow(
  props: Pick<ListRowProps, 'title' | 'subtitle' | 'isDisabled' | 'onPress'>,
) {
  return (
    <ListRow
      titleColor="negative"
      appearance={{ icon: 'trash-can-outline', accent: 'rose' }}
      isMultiline
      {...props}
    />
  );
}
