import type { TranslationWithoutSingular } from '../en';

export const privacy: TranslationWithoutSingular['privacy'] = {
  usageStats: '利用統計を共有',
  usageStatsHint: '匿名の利用回数とクラッシュレポートです。金額や名前は含みません。',
  notice: {
    records: {
      title: 'あなたの記録',
      body: 'この端末に保存され、アカウントにバックアップされます。他の人に見えるのは、共有帳簿に追加した内容だけです。',
    },
    marketData: {
      title: 'レートと価格',
      body: '取得のために通貨コード、日付、銘柄コードを送信します。金額は送信しません。',
    },
    ai: {
      title: 'AIは使うときだけ',
      body: '録音やレシートは、カテゴリ名とともにAIプロバイダーに送信されます。アドバイザーには質問とカテゴリ別の月間合計が送信されます。',
    },
    statistics: {
      title: '利用統計',
      body: '個人と結び付けずに画面や機能の利用回数を集計し、クラッシュレポートを受け取ります。いつでもオフにできます。',
    },
  },
};
