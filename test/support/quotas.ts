import { doc, setDoc } from 'firebase/firestore/lite';
import { serverFirestore } from './serverFirestore';

/** Sets the user's count of a quota of functions/src/shared/quotas.ts. */
export function setQuotaCount(
  { userId }: { userId: string },
  quotaName: string,
  count: number,
  resetsAt = Date.now() + 3_600_000,
): Promise<void> {
  return setDoc(doc(serverFirestore, 'quotas', userId, 'counters', quotaName), {
    count,
    resets_at: resetsAt,
  });
}
