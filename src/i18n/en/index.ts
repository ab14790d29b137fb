import { accounts } from './accounts';
import { advisor } from './advisor';
import { auth } from './auth';
import { baseCurrency } from './baseCurrency';
import { bills } from './bills';
import { budgets } from './budgets';
import { capture } from './capture';
import { categories } from './categories';
import { common } from './common';
import { dashboard } from './dashboard';
import { dataTransfer } from './dataTransfer';
import { editor } from './editor';
import { errors, fieldErrors } from './errors';
import { invest } from './invest';
import { ledgers } from './ledgers';
import { more } from './more';
import { plus } from './plus';
import { privacy } from './privacy';
import { reports } from './reports';
import { settings } from './settings';
import { sync } from './sync';
import { transactions } from './transactions';

export const en = {
  accounts,
  advisor,
  auth,
  baseCurrency,
  bills,
  budgets,
  capture,
  categories,
  common,
  dashboard,
  dataTransfer,
  editor,
  errors,
  fieldErrors,
  invest,
  ledgers,
  more,
  plus,
  privacy,
  reports,
  settings,
  sync,
  transactions,
};

export type Translation = typeof en;

/** A `Translation` without the `_one` keys, for languages whose only plural category is `other`. */
export type TranslationWithoutSingular<Texts = Translation> = {
  [Key in keyof Texts as Exclude<Key, `${string}_one`>]: Texts[Key] extends string
    ? string
    : TranslationWithoutSingular<Texts[Key]>;
};
