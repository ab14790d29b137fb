import type { TranslationWithoutSingular } from '../en';

export const transactions: TranslationWithoutSingular['transactions'] = {
  add: '记一笔',
  searchLabel: '搜索商家或备注',
  allMonths: '全部月份',
  allAccounts: '全部账户',
  allCategories: '全部分类',
  showCalendar: '显示日历',
  showList: '显示列表',
  types: { expense: '支出', income: '收入', transfer: '转账' },
  refund: '退款',
  deleted: '交易已删除',
  empty: '记下你的第一笔交易吧。',
  emptyPeriod: '此期间没有交易。',
  emptyFilter: '没有符合条件的交易。',
  clearFilters: '清除筛选',
};
