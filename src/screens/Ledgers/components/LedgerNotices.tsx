import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChipGroup } from '../../../components/Chip';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useErrorToast } from '../../../components/ToastProvider';
import type { LedgerNotice } from '../../../domain/ledgers/ledger';
import { useDismissLedgerNotice, useLedgerNotices } from '../../../hooks/ledgers';

function LedgerNoticeCard({ ledgerId, ledgerName, reason }: LedgerNotice) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate: dismissNotice } = useDismissLedgerNotice();
  const showError = useErrorToast();
  return (
    <Card isPadded>
      <Stack gap="xs">
        <Text variant="bodyStrong">
          {t(`ledgers.notices.${reason}Title`, { name: ledgerName })}
        </Text>
        <Text variant="detail" color="muted">
          {t(`ledgers.notices.${reason}`)}
        </Text>
      </Stack>
      <ChipGroup>
        {reason === 'plusRequired' && (
          <Button
            isCompact
            label={t('ledgers.notices.seePlus')}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
        <Button
          isCompact
          variant="secondary"
          label={t('ledgers.notices.dismiss')}
          onPress={() => dismissNotice(ledgerId, { onError: showError })}
        />
      </ChipGroup>
    </Card>
  );
}

/** Says why ledgers are gone, until the user dismisses each notice. */
export function LedgerNotices() {
  const { data: notices = [] } = useLedgerNotices();
  return notices.map(notice => <LedgerNoticeCard key={notice.ledgerId} {...notice} />);
}
