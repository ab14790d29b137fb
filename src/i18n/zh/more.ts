import type { TranslationWithoutSingular } from '../en';

export const more: TranslationWithoutSingular['more'] = {
  planning: '规划与回顾',
  budgets: '预算',
  bills: '账单',
  reports: '报表',
  advisor: 'AI 顾问',
  ledgers: '共享账本',
  categories: '分类',
  data: '你的数据',
  import: '导入',
  export: '导出',
  syncHistory: '同步记录',
  settings: '设置',
};
