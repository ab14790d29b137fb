import type { TranslationWithoutSingular } from '../en';

export const settings: TranslationWithoutSingular['settings'] = {
  general: '通用',
  baseCurrency: '本位币',
  theme: '主题',
  themes: { system: '跟随系统', light: '浅色', dark: '深色' },
  language: '语言',
  systemLanguage: '跟随系统',
  security: '安全与隐私',
  securityHint: '使用统计、隐私说明、自己的 API 密钥',
  privacyNotice: '隐私说明',
  version: 'Crossrate {{version}}',
  lock: {
    title: '面容 ID 锁',
    androidTitle: '生物识别锁',
    hint: '打开 Crossrate 时及离开 5 分钟后需要验证。',
    unavailable: '请先在手机设置中设置密码或生物识别。',
    prompt: '解锁 Crossrate',
    locked: 'Crossrate 已锁定',
    failed: '验证未成功，请重试。如果持续失败，请锁定手机后用密码解锁。',
    unlock: '解锁',
  },
};
