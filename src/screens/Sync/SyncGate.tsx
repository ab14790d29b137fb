import { type PropsWithChildren, useState } from 'react';
import { ErrorState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useRestoreStatus } from '../../hooks/sync';
import { AccountDeletedScreen } from './AccountDeletedScreen';
import { RestoreScreen } from './RestoreScreen';

/** Shows `children` once the cloud data is on this phone, or the user has chosen not to wait. */
export function SyncGate({ hasProfile, children }: PropsWithChildren<{ hasProfile: boolean }>) {
  const { data: status, error, refetch } = useRestoreStatus();
  // Stays true, so that a restore in the background never replaces the app.
  const [isOpen, setIsOpen] = useState(false);
  const [isDeletionDismissed, setIsDeletionDismissed] = useState(false);

  if (!status) {
    return <Screen>{error && <ErrorState error={error} onRetry={refetch} />}</Screen>;
  }
  if (status.isAccountDeleted && !isDeletionDismissed) {
    return <AccountDeletedScreen onKeep={() => setIsDeletionDismissed(true)} />;
  }
  if (isOpen) {
    return children;
  }
  // Until the parent has read a restored profile, `children` is Onboarding.
  if (!status.needsRestore && (hasProfile || !status.hasProfile)) {
    setIsOpen(true);
    return null;
  }
  return <RestoreScreen onSkip={() => setIsOpen(true)} />;
}
