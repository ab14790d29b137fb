import type { TranslationWithoutSingular } from '../en';

export const dashboard: TranslationWithoutSingular['dashboard'] = {
  savedThisMonth: '今月の貯蓄',
  saved: '貯蓄',
  overspent: '支出が収入を超過',
  spendingByCategory: 'カテゴリ別の支出',
  reports: 'レポート',
  addMenu: '取引を追加',
  entryMethods: {
    manual: { title: '手入力', hint: '金額を入力' },
    voice: { title: '音声', hint: '使った金額を話す' },
    scan: { title: '読み取り', hint: 'レシートを撮影' },
  },
};
