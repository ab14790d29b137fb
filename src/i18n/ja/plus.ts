import type { TranslationWithoutSingular } from '../en';

export const plus: TranslationWithoutSingular['plus'] = {
  title: 'Crossrate Plus',
  tagline: '入力はもっと手軽に、答えはもっと明確に。どのグループとも共有できます。',
  activeTitle: 'Plusをご利用中です',
  benefits: {
    advisor: {
      title: 'AIアドバイザー',
      body: '支出について質問すると、あなたの合計をもとに回答します。',
    },
    capture: {
      title: '音声・レシート入力をもっと',
      body: '月20回の無料枠を超えて、1日200回までAIを利用できます。',
    },
    ledgers: {
      title: '共有帳簿をもっと',
      body: '家庭用にも旅行ごとにも、必要なだけ作成できます。',
    },
  },
  alwaysFree: '記録、同期、エクスポートはずっと無料です。自分のAPIキーがあれば、AI機能も無料です。',
  price: '月額 {{price}}',
  priceLoading: '価格を取得中…',
  renewalTerms: {
    appStore:
      'Apple Accountに請求されます。更新日の24時間前までに解約しない限り、毎月自動更新されます。',
    playStore:
      'Google Playアカウントに請求されます。Google Playで解約するまで、毎月自動更新されます。',
  },
  purchase: '購入',
  restore: '復元',
  terms: '利用規約',
  privacy: 'プライバシー',
  manage: 'サブスクリプションを管理',
  offline: 'オフラインです。Plusの購入や復元には接続が必要です。',
  outcomes: {
    cancelled: '購入はキャンセルされました。料金は請求されていません。',
    pending: '購入は承認または支払いを待っています。完了するとPlusが有効になります。',
    nothingToRestore: 'このストアアカウントに有効なサブスクリプションは見つかりませんでした。',
  },
  subscription: 'サブスクリプション',
  status: {
    free: '無料プラン',
    renews: 'Plusは{{date}}に更新されます',
    ends: 'Plusは{{date}}に終了します',
    ended: 'Plusは終了しました',
  },
};
