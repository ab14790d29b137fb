import type { TranslationWithoutSingular } from '../en';

export const settings: TranslationWithoutSingular['settings'] = {
  general: '一般',
  baseCurrency: '基準通貨',
  theme: 'テーマ',
  themes: { system: 'システム', light: 'ライト', dark: 'ダーク' },
  language: '言語',
  systemLanguage: 'システム',
  security: 'セキュリティとプライバシー',
  securityHint: '利用統計、プライバシーについて、自分のAPIキー',
  privacyNotice: 'プライバシーについて',
  version: 'Crossrate {{version}}',
  lock: {
    title: 'Face IDロック',
    androidTitle: '生体認証ロック',
    hint: '起動時と、5分以上離れた後に認証します。',
    unavailable: '先に端末の設定でパスコードまたは生体認証を設定してください。',
    prompt: 'Crossrateのロックを解除',
    locked: 'Crossrateはロック中です',
    failed:
      '認証できませんでした。もう一度お試しください。失敗が続く場合は、端末をロックしてパスコードで解除してください。',
    unlock: 'ロック解除',
  },
};
