import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useConfirm } from '../../../components/ConfirmProvider';
import { ErrorNotice, Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { rotateInviteCodeContract } from '../../../domain/ledgers/contracts';
import { formatInviteCode } from '../../../domain/ledgers/inviteCode';
import type { Ledger } from '../../../domain/ledgers/ledger';
import { useSession } from '../../../hooks/appContext';
import { useLedgerCommand, useShareInvitation } from '../../../hooks/ledgers';

function Invitation({ ledger, inviteCode }: { ledger: Ledger; inviteCode: string }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const requestConfirmation = useConfirm();
  const sharing = useShareInvitation();
  const rotation = useLedgerCommand(rotateInviteCodeContract);
  const code = formatInviteCode(inviteCode);

  async function rotateCode(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('ledgers.invite.rotateTitle'),
      message: t('ledgers.invite.rotateMessage'),
      confirmLabel: t('ledgers.invite.rotate'),
    });
    if (isConfirmed) {
      rotation.mutate({ ledgerId: ledger.id, inviteCode });
    }
  }

  return (
    <>
      <Text color="muted">{t('ledgers.invite.explanation')}</Text>
      <Card isPadded>
        <Text selectable variant="title" align="center">
          {code}
        </Text>
      </Card>
      <ErrorNotice error={rotation.error ?? sharing.error} />
      <Button
        icon="share-variant-outline"
        label={t('ledgers.invite.share')}
        isDisabled={rotation.isPending}
        onPress={() => sharing.mutate(t('ledgers.invite.message', { name: ledger.name, code }))}
      />
      {ledger.ownerId === userId && (
        <Button
          variant="text"
          label={t('ledgers.invite.rotate')}
          isLoading={rotation.isPending}
          onPress={rotateCode}
        />
      )}
    </>
  );
}

export function InviteSheet({ ledger, onDismiss }: { ledger: Ledger; onDismiss(): void }) {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('ledgers.invite.title')} onDismiss={onDismiss}>
      {ledger.inviteCode === null ? (
        <Notice icon="cloud-upload-outline" message={t('ledgers.invite.pending')} />
      ) : (
        <Invitation ledger={ledger} inviteCode={ledger.inviteCode} />
      )}
    </BottomSheet>
  );
}
