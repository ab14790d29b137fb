import { type QueryKey, useQuery } from '@tanstack/react-query';
import type { Session } from '../services/session';
import { useSession } from './appContext';

/** Reads a form's initial values once per mount; later writes do not change the data. */
export function useSnapshotQuery<Data>(
  queryKey: QueryKey,
  load: (session: Session) => Promise<Data>,
) {
  const session = useSession();
  return useQuery({ queryKey, queryFn: () => load(session), gcTime: 0 });
}
