import { ListRow, type ListRowProps } from './ListRow';

interface FactRowProps extends Omit<ListRowProps, 'value'> {
  value: string | null | undefined;
}

/** A muted label and its value. Renders nothing without a `value`. */
export function FactRow({ value, ...props }: FactRowProps) {
  return value ? <ListRow titleColor="muted" isMultiline value={value} {...props} /> : null;
}
