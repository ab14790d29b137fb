import type { TFunction } from 'i18next';
import { ACCOUNT_APPEARANCES } from '../../components/appearance';
import type { AccountFields } from '../../domain/records/account';

/** Returns the texts and the icon of an account's row. */
export function describeAccount(t: TFunction, { name, kind, currency }: AccountFields) {
  return {
    title: name,
    subtitle: `${t(`common.accountKinds.${kind}`)} · ${currency}`,
    appearance: ACCOUNT_APPEARANCES[kind],
  };
}
