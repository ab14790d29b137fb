import type { TranslationWithoutSingular } from '../en';

export const privacy: TranslationWithoutSingular['privacy'] = {
  usageStats: '共享使用统计',
  usageStatsHint: '匿名计数和崩溃报告，不含金额或名称。',
  notice: {
    records: {
      title: '你的记录',
      body: '记录保存在本机，并备份到你的账号。其他人只能看到你添加到共享账本的内容。',
    },
    marketData: {
      title: '汇率和价格',
      body: '获取时我们会发送货币代码、日期和股票代码，绝不发送金额。',
    },
    ai: {
      title: 'AI 仅在你使用时运行',
      body: '录音或小票会连同你的分类名称发送给我们的 AI 服务商。顾问会收到你的问题和各分类的月度合计。',
    },
    statistics: {
      title: '使用统计',
      body: '我们会统计页面和功能的使用次数（不与你关联），并接收崩溃报告。你可以随时关闭。',
    },
  },
};
