import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components/Icon';
import { useErrorToast } from '../../../components/ToastProvider';
import type { SyncState } from '../../../domain/syncState';
import { useIsOnline } from '../../../hooks/appContext';
import { useSignOut, useSyncState, useUnsentChangeCounts } from '../../../hooks/sync';

const APPEARANCE_BY_KIND = {
  synced: { icon: 'cloud-check-outline', tone: 'muted' },
  syncing: { icon: 'cloud-sync-outline', tone: 'muted' },
  offline: { icon: 'cloud-off-outline', tone: 'muted' },
  unreachable: { icon: 'cloud-alert-outline', tone: 'muted' },
  failed: { icon: 'cloud-alert-outline', tone: 'warning' },
  signInRequired: { icon: 'cloud-lock-outline', tone: 'warning' },
  appOutdated: { icon: 'cloud-download-outline', tone: 'warning' },
  accountDeleted: { icon: 'cloud-cancel-outline', tone: 'warning' },
} as const satisfies Record<string, { icon: IconName; tone: string }>;

type SummaryKind = keyof typeof APPEARANCE_BY_KIND;

function getSummaryKind(
  status: SyncState['status'],
  { unsentCount, failedCount } = { unsentCount: 0, failedCount: 0 },
): SummaryKind {
  switch (status) {
    case 'signInRequired':
    case 'appOutdated':
    case 'accountDeleted':
      return status;
    case 'starting':
      return 'syncing';
    case 'synced':
      return failedCount > 0 ? 'failed' : unsentCount > 0 ? 'syncing' : 'synced';
    default:
      return 'unreachable';
  }
}

/** The state of sync in the user's words. */
export function useSyncSummary() {
  const { t } = useTranslation();
  const { status, isSyncing } = useSyncState();
  const { data: counts } = useUnsentChangeCounts();
  const signOut = useSignOut();
  const showError = useErrorToast();
  // The first cycle after a reconnection is in progress, and has not failed.
  const currentStatus = status === 'offline' && isSyncing ? 'starting' : status;
  const kind = useIsOnline() ? getSummaryKind(currentStatus, counts) : 'offline';
  return {
    kind,
    ...APPEARANCE_BY_KIND[kind],
    title: t(`sync.summaries.${kind}.title`),
    message:
      kind === 'unreachable' && status === 'storageFull'
        ? t('errors.storageFull')
        : t(`sync.summaries.${kind}.message`),
    // Signing out keeps the local data and opens Sign-in.
    action:
      kind === 'signInRequired'
        ? {
            label: t('sync.signInAgain'),
            onPress: () => signOut.mutate(undefined, { onError: showError }),
          }
        : undefined,
  };
}
