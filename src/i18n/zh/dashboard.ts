import type { TranslationWithoutSingular } from '../en';

export const dashboard: TranslationWithoutSingular['dashboard'] = {
  savedThisMonth: '本月结余',
  saved: '结余',
  overspent: '支出超过收入',
  spendingByCategory: '分类支出',
  reports: '报表',
  addMenu: '记一笔',
  entryMethods: {
    manual: { title: '手动', hint: '输入金额' },
    voice: { title: '语音', hint: '说出花了多少' },
    scan: { title: '扫描', hint: '拍摄小票' },
  },
};
