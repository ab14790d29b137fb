import type { TranslationWithoutSingular } from '../en';

export const baseCurrency: TranslationWithoutSingular['baseCurrency'] = {
  title: '本位币',
  introduction:
    '合计、预算和报表以本位币显示。更改后，每笔交易按其当日汇率换算，你输入的内容保持不变。',
  field: '合计显示币种',
  preview: '预览',
  rate: '最新汇率',
  recentPeriod: '近 {{dayCount}} 天',
  income: '收入',
  expenses: '支出',
  previously: '当前 {{amount}}',
  transactionCount_other: '将在你的所有设备上换算 {{formattedCount}} 笔交易。',
  noRate: '暂无 {{from}} 兑 {{to}} 的汇率。获取汇率前，其他币种的交易不计入合计。',
  offline: '当前离线。缺少当日汇率时将使用最新汇率，联网后自动更正。',
  change: '更改为 {{currency}}',
  changed: '合计现以 {{currency}} 显示。',
  converting: '正在换算为 {{currency}}',
  progress: '已完成 {{convertedCount}}/{{totalCount}}。其余部分暂不计入合计。',
};
