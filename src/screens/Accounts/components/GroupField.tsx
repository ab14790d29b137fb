import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerSheet } from '../../../components/PickerSheet';
import { SelectField } from '../../../components/SelectField';
import { useAccountsAndGroups } from '../../../hooks/accounts';
import { GroupSheet } from './GroupSheet';

const NEW_GROUP_OPTION = 'newGroup';

interface GroupFieldProps {
  groupId: string | null;
  onSelect(groupId: string | null): void;
}

export function GroupField({ groupId, onSelect }: GroupFieldProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'picker' | 'creation' | null>(null);
  const groups = useAccountsAndGroups().data?.groups ?? [];
  const group = groups.find(({ id }) => id === groupId);
  return (
    <>
      <SelectField
        label={t('accounts.form.group')}
        value={group?.name ?? t('accounts.noGroup')}
        onPress={() => setOpenSheet('picker')}
      />
      {openSheet === 'picker' && (
        <PickerSheet<string | null>
          title={t('accounts.form.group')}
          options={[
            { value: null, title: t('accounts.noGroup') },
            ...groups.map(({ id, name }) => ({ value: id, title: name })),
            {
              value: NEW_GROUP_OPTION,
              title: t('accounts.groups.add'),
              appearance: { icon: 'plus', accent: 'indigo' },
            },
          ]}
          selectedValue={group?.id ?? null}
          onSelect={value =>
            value === NEW_GROUP_OPTION ? setOpenSheet('creation') : onSelect(value)
          }
          onDismiss={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'creation' && (
        <GroupSheet onSaved={onSelect} onDismiss={() => setOpenSheet(null)} />
      )}
    </>
  );
}
