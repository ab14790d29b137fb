import type { TranslationWithoutSingular } from '../en';

export const advisor: TranslationWithoutSingular['advisor'] = {
  title: 'AI 顾问',
  heading: '问问你的收支',
  introduction: '顾问只能看到各分类的月度合计，看不到商家或备注。回答可能有误，不构成理财建议。',
  suggestions: {
    largest: '这个月的钱都花在哪了？',
    comparison: '这个月和上个月比怎么样？',
    savings: '哪方面最能省钱？',
  },
  question: '输入问题',
  send: '发送',
  stop: '停止',
  thinking: '思考中…',
  stopped: '已停止。',
  offlineTitle: '当前离线',
  offlineMessage: '使用顾问需要联网。',
  lockedTitle: '顾问是 Plus 功能',
  lockedMessage: '询问支出情况，获得基于你自己数据的回答。也可以使用自己的 API 密钥。',
  summary: {
    title: '顾问能看到什么',
    explanation: '你的问题、今天的日期和以下合计（{{currency}}）。不含商家、备注、账户或单笔交易。',
    empty: '近六个月没有交易，因此不会发送合计。',
    income: '收入',
    expenses: '支出',
    savings: '结余',
  },
};
