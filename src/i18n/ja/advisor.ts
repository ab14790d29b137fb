import type { TranslationWithoutSingular } from '../en';

export const advisor: TranslationWithoutSingular['advisor'] = {
  title: 'AIアドバイザー',
  heading: 'お金について質問',
  introduction:
    'アドバイザーが参照するのはカテゴリ別の月間合計のみで、お店やメモは参照しません。回答は誤ることがあり、金融に関する助言ではありません。',
  suggestions: {
    largest: '今月は何にお金を使った？',
    comparison: '今月は先月と比べてどう？',
    savings: 'いちばん節約できそうなのは？',
  },
  question: '質問を入力',
  send: '送信',
  stop: '停止',
  thinking: '考えています…',
  stopped: '停止しました。',
  offlineTitle: 'オフラインです',
  offlineMessage: 'アドバイザーの利用にはインターネット接続が必要です。',
  lockedTitle: 'アドバイザーはPlusの機能です',
  lockedMessage:
    '支出について質問すると、あなたの数字をもとに回答します。自分のAPIキーでも利用できます。',
  summary: {
    title: 'アドバイザーが参照する情報',
    explanation:
      '質問、今日の日付、以下の合計（{{currency}}）です。お店、メモ、口座、個々の取引は含まれません。',
    empty: '過去6か月に取引がないため、合計は送信されません。',
    income: '収入',
    expenses: '支出',
    savings: '貯蓄',
  },
};
