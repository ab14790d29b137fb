import { Notice } from '../../../components/Notice';
import { useSyncSummary } from '../viewmodel/useSyncSummary';

/** Without `isAlwaysShown` it appears only while sync needs the user's attention. */
export function SyncNotice({ isAlwaysShown }: { isAlwaysShown?: boolean }) {
  const { kind, tone, ...notice } = useSyncSummary();
  return isAlwaysShown || tone === 'warning' ? (
    <Notice {...notice} tone={kind === 'synced' ? 'positive' : tone} />
  ) : null;
}
