import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ACCOUNT_APPEARANCES } from '../../components/appearance';
import type { FieldFrameProps } from '../../components/FieldFrame';
import { type PickerOption, PickerSheet } from '../../components/PickerSheet';
import { SelectField } from '../../components/SelectField';
import { moveToFront } from '../../domain/collections';
import type { Account } from '../../domain/records/account';
import { useAccounts } from '../../hooks/accounts';
import { useRecentChoices } from '../../hooks/recentChoices';
import { describeAccount } from './describeAccount';

interface AccountPickerProps {
  accountId: string | null;
  /** Restricts the choices; archived accounts are never offered. */
  isOffered?(account: Account): boolean;
  onSelect(account: Account): void;
}

interface AccountPickerSheetProps extends AccountPickerProps {
  title?: string;
  /** Adds a first option that selects no account. */
  emptyOption?: { title: string; onSelect(): void };
  onDismiss(): void;
}

export function AccountPickerSheet(props: AccountPickerSheetProps) {
  const { accountId, isOffered = () => true, emptyOption } = props;
  const { t } = useTranslation();
  const { data: accounts } = useAccounts();
  const { recentChoices, recordChoice } = useRecentChoices('account');
  if (!accounts) {
    return null;
  }

  const offeredAccounts = accounts.filter(account => !account.archived && isOffered(account));
  const options: PickerOption<string | null>[] = moveToFront(
    offeredAccounts,
    recentChoices,
    account => account.id,
  ).map(account => ({ value: account.id, ...describeAccount(t, account) }));
  if (emptyOption) {
    options.unshift({
      value: null,
      title: emptyOption.title,
      appearance: { icon: 'wallet-outline', accent: 'slate' },
    });
  }

  function selectAccount(id: string | null): void {
    const account = offeredAccounts.find(candidate => candidate.id === id);
    if (account) {
      recordChoice(account.id);
      props.onSelect(account);
    } else {
      emptyOption?.onSelect();
    }
  }

  return (
    <PickerSheet
      title={props.title ?? t('common.account')}
      options={options}
      selectedValue={accountId}
      onSelect={selectAccount}
      onDismiss={props.onDismiss}
    />
  );
}

export function AccountField({
  accountId,
  isOffered,
  onSelect,
  hasIcon = true,
  ...fieldProps
}: AccountPickerProps & Partial<FieldFrameProps> & { hasIcon?: boolean }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const account = useAccounts().data?.find(({ id }) => id === accountId);
  return (
    <>
      <SelectField
        label={t('common.account')}
        value={account?.name}
        appearance={hasIcon ? account && ACCOUNT_APPEARANCES[account.kind] : undefined}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <AccountPickerSheet
          accountId={accountId}
          isOffered={isOffered}
          onSelect={onSelect}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
