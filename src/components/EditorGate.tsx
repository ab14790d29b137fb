import type { ReactNode } from 'react';
import { QueryView, type QueryState } from './QueryView';
import { Screen } from './Screen';

interface EditorGateProps<Data> {
  title: string | null;
  query: QueryState<Data>;
  /** Returns the whole editor screen. */
  children(data: Data): ReactNode;
}

/** Shows a modal loading or error screen until `query` has data. A later error keeps the editor. */
export function EditorGate<Data>({ title, query, children }: EditorGateProps<Data>) {
  return query.data === undefined ? (
    <Screen kind="modal" title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  ) : (
    children(query.data)
  );
}
