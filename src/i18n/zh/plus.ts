import type { TranslationWithoutSingular } from '../en';

export const plus: TranslationWithoutSingular['plus'] = {
  title: 'Crossrate Plus',
  tagline: '输入更少，答案更清晰，和每个圈子都能共享账本。',
  activeTitle: '你已开通 Plus',
  benefits: {
    advisor: { title: 'AI 顾问', body: '询问支出情况，获得基于你自己数据的回答。' },
    capture: {
      title: '更多语音和小票记账',
      body: '不再受每月 20 次免费额度限制，每天最多 200 次 AI 请求。',
    },
    ledgers: { title: '更多共享账本', body: '家里一本，每次旅行一本，想建多少都可以。' },
  },
  alwaysFree: '记账、同步和导出始终免费。使用自己的 API 密钥时，AI 功能也免费。',
  price: '每月 {{price}}',
  priceLoading: '正在获取价格…',
  renewalTerms: {
    appStore: '费用从你的 Apple 账户扣除。除非在续订日前至少 24 小时取消，否则每月自动续订。',
    playStore: '费用从你的 Google Play 账号扣除。每月自动续订，直到你在 Google Play 中取消。',
  },
  purchase: '购买',
  restore: '恢复购买',
  terms: '条款',
  privacy: '隐私',
  manage: '管理订阅',
  offline: '当前离线。请联网后购买或恢复 Plus。',
  outcomes: {
    cancelled: '购买已取消，未产生费用。',
    pending: '你的购买正在等待批准或付款，完成后 Plus 即会生效。',
    nothingToRestore: '此商店账号下没有有效的订阅。',
  },
  subscription: '订阅',
  status: {
    free: '免费版',
    renews: 'Plus 将于{{date}}续订',
    ends: 'Plus 将于{{date}}到期',
    ended: 'Plus 已到期',
  },
};
