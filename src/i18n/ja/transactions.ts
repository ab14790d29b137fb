import type { TranslationWithoutSingular } from '../en';

export const transactions: TranslationWithoutSingular['transactions'] = {
  add: '取引を追加',
  searchLabel: 'お店やメモを検索',
  allMonths: 'すべての月',
  allAccounts: 'すべての口座',
  allCategories: 'すべてのカテゴリ',
  showCalendar: 'カレンダーを表示',
  showList: 'リストを表示',
  types: { expense: '支出', income: '収入', transfer: '振替' },
  refund: '返金',
  deleted: '取引を削除しました',
  empty: '最初の取引を追加しましょう。',
  emptyPeriod: 'この期間の取引はありません。',
  emptyFilter: '一致する取引はありません。',
  clearFilters: '絞り込みを解除',
};
