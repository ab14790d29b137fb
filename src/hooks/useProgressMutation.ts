import { useState } from 'react';
import type { Session } from '../services/session';
import { useSessionMutation } from './useSessionMutation';

/** Wraps a service that reports its progress, as a fraction, through `onProgress`. */
export function useProgressMutation<Result, Input extends { onProgress?(fraction: number): void }>(
  service: (session: Session, input: Input) => Promise<Result>,
) {
  const [progress, setProgress] = useState(0);
  const mutation = useSessionMutation((session, input: Input) => {
    setProgress(0);
    return service(session, { ...input, onProgress: setProgress });
  });
  return { ...mutation, progress };
}
