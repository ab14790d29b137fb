import { useTranslation } from 'react-i18next';
import type { LedgerWithMembers } from '../../domain/ledgers/ledger';
import type { AccentColor } from '../../domain/records/category';
import { useSession } from '../../hooks/appContext';

export interface MemberLabel {
  name: string;
  initial: string;
  accent: AccentColor;
}

const MEMBER_ACCENTS: readonly AccentColor[] = [
  'indigo',
  'amber',
  'cyan',
  'pink',
  'emerald',
  'violet',
  'orange',
  'blue',
];

/** Returns a function that names a member of `ledger`; the signed-in user is "You". */
export function useMemberLabels({ members }: LedgerWithMembers): (userId: string) => MemberLabel {
  const { t } = useTranslation();
  const session = useSession();
  return userId => {
    const index = members.findIndex(member => member.userId === userId);
    const displayName = members[index]?.displayName;
    if (!displayName) {
      return { name: t('ledgers.formerMember'), initial: '?', accent: 'slate' };
    }
    const [initial = ''] = [...displayName];
    return {
      name: userId === session.userId ? t('ledgers.you') : displayName,
      initial: initial.toUpperCase(),
      accent: MEMBER_ACCENTS[index % MEMBER_ACCENTS.length] ?? 'slate',
    };
  };
}
