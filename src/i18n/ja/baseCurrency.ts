import type { TranslationWithoutSingular } from '../en';

export const baseCurrency: TranslationWithoutSingular['baseCurrency'] = {
  title: '基準通貨',
  introduction:
    '合計、予算、レポートは基準通貨で表示されます。変更すると、各取引はその日付のレートで換算されます。入力した内容は変わりません。',
  field: '合計の表示通貨',
  preview: 'プレビュー',
  rate: '最新レート',
  recentPeriod: '過去{{dayCount}}日間',
  income: '収入',
  expenses: '支出',
  previously: '現在 {{amount}}',
  transactionCount_other: 'すべての端末で{{formattedCount}}件の取引が換算されます。',
  noRate:
    '{{from}}から{{to}}への為替レートがまだありません。取得するまで、他の通貨の取引は合計に含まれません。',
  offline:
    'オフラインです。レートがない日付には最新レートを使い、オンラインに戻ったときに修正します。',
  change: '{{currency}}に変更',
  changed: '合計を{{currency}}表示に変更しました。',
  converting: '{{currency}}に換算中',
  progress: '{{totalCount}}件中{{convertedCount}}件完了。残りは完了まで合計に含まれません。',
};
