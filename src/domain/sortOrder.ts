/** Returns the `sort` value that orders a new record after all of `records`. */
export function getNextSort(records: readonly { sort: number }[]): number {
  return Math.max(-1, ...records.map(record => record.sort)) + 1;
}

/** Returns `items` with the item at `index` moved by `offset`, which stops at both ends. */
export function moveItem<Item>(items: readonly Item[], index: number, offset: number): Item[] {
  const movedItems = [...items];
  const removedItems = movedItems.splice(index, 1);
  movedItems.splice(Math.max(0, index + offset), 0, ...removedItems);
  return movedItems;
}
