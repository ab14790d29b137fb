import { streamFunction, type StreamOptions } from '../cloud/streamFunction';
import {
  advisorContract,
  type AdvisorRequest,
  type MonthSummary,
  type SpendingSummary,
} from '../domain/ai/advisor';
import {
  ADVISOR_MONTH_COUNT,
  MAX_AI_CATEGORY_COUNT,
  MAX_ANSWER_LENGTH,
  MAX_HISTORY_LENGTH,
} from '../domain/ai/limits';
import { getPeriodMonth, getPeriodOfMonth } from '../domain/budgetPeriod';
import { indexById } from '../domain/collections';
import { addMonthsToMonth } from '../domain/dates';
import { type Category, CATEGORY_KINDS } from '../domain/records/category';
import { type CategoryTotal, computeCashFlow, rollUpTotals } from '../domain/totals';
import { listCategories } from '../repositories/categoryRepository';
import { getCategoryTotals } from '../repositories/totalsRepository';
import { findOwnKey } from './aiData';
import { getProfile, getToday, type Session } from './session';

function summarizeTotals(totals: CategoryTotal[], categories: Category[], baseCurrency: string) {
  const categoryById = indexById(categories);
  const { income, expenses, savings, unconvertedCount } = computeCashFlow(totals, baseCurrency);
  const parentTotals = CATEGORY_KINDS.flatMap(kind =>
    rollUpTotals(totals, kind, categories, baseCurrency),
  );
  return {
    income,
    expenses,
    savings,
    unconvertedCount,
    categories: parentTotals
      .slice(0, MAX_AI_CATEGORY_COUNT)
      .map(({ categoryId, type, amount }) => ({
        name: categoryById.get(categoryId ?? '')?.name ?? null,
        kind: type,
        total: amount,
      })),
  };
}

/** Reads only SQL sums and category names, so no merchant or note can reach the advisor. */
export async function getSpendingSummary(session: Session): Promise<SpendingSummary> {
  const { baseCurrency, monthStartDay } = await getProfile(session);
  const categories = await listCategories(session.database);
  const today = getToday(session);
  const currentMonth = getPeriodMonth(today, monthStartDay);
  const months: MonthSummary[] = [];
  for (let monthOffset = 0; monthOffset < ADVISOR_MONTH_COUNT; monthOffset++) {
    const period = getPeriodOfMonth(addMonthsToMonth(currentMonth, -monthOffset), monthStartDay);
    const totals = await getCategoryTotals(session.database, period, baseCurrency);
    if (totals.length > 0) {
      months.push({ ...period, ...summarizeTotals(totals, categories, baseCurrency) });
    }
  }
  return { currency: baseCurrency, today, months };
}

/** Resolves to the whole answer. */
export async function askAdvisor(
  session: Session,
  { history, question }: Pick<AdvisorRequest, 'history' | 'question'>,
  options: Omit<StreamOptions, 'clock'>,
): Promise<string> {
  const request = {
    summary: await getSpendingSummary(session),
    history: history.slice(-MAX_HISTORY_LENGTH).map(exchange => ({
      question: exchange.question,
      answer: exchange.answer.slice(0, MAX_ANSWER_LENGTH),
    })),
    question,
    ownKey: await findOwnKey(session),
  };
  const { answer } = await streamFunction(session.cloud, advisorContract, request, {
    ...options,
    clock: session.platform.clock,
  });
  return answer;
}
