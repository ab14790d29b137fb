export const advisor = {
  title: 'AI Advisor',
  heading: 'Ask about your money',
  introduction:
    'The advisor sees your monthly totals by category, never merchants or notes. It can make mistakes and is not financial advice.',
  suggestions: {
    largest: 'Where did my money go this month?',
    comparison: 'How does this month compare with last month?',
    savings: 'Where could I save the most?',
  },
  question: 'Ask a question',
  send: 'Send',
  stop: 'Stop',
  thinking: 'Thinking…',
  stopped: 'Stopped.',
  offlineTitle: 'You’re offline',
  offlineMessage: 'The advisor needs an internet connection.',
  lockedTitle: 'The advisor is part of Plus',
  lockedMessage:
    'Ask about your spending and get answers from your own numbers. It also works with your own API key.',
  summary: {
    title: 'What the advisor sees',
    explanation:
      'Your questions, today’s date and the totals below, in {{currency}}. No merchants, notes, accounts or single transactions.',
    empty: 'There are no transactions in the last six months, so no totals are sent.',
    income: 'Income',
    expenses: 'Expenses',
    savings: 'Saved',
  },
};
