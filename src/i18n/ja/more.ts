import type { TranslationWithoutSingular } from '../en';

export const more: TranslationWithoutSingular['more'] = {
  planning: '計画と振り返り',
  budgets: '予算',
  bills: '定期収支',
  reports: 'レポート',
  advisor: 'AIアドバイザー',
  ledgers: '共有帳簿',
  categories: 'カテゴリ',
  data: 'データ',
  import: 'インポート',
  export: 'エクスポート',
  syncHistory: '同期履歴',
  settings: '設定',
};
