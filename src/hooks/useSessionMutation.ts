import { useMutation } from '@tanstack/react-query';
import type { Session } from '../services/session';
import { useSession } from './appContext';

/** Wraps a service function. Its writes invalidate the affected queries on their own. */
export function useSessionMutation<Result, Input = void>(
  service: (session: Session, input: Input) => Promise<Result>,
) {
  const session = useSession();
  return useMutation({ mutationFn: (input: Input) => service(session, input) });
}
