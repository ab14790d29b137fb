import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { DECIMAL_SEPARATORS, listCurrenciesOfMark } from '../../../domain/csv/amountCells';
import { DATE_ORDERS, parseDateCell } from '../../../domain/csv/dateCells';
import type { StatementProblem } from '../../../domain/csv/problems';
import { getCurrencyName } from '../../../i18n/currencyNames';
import { getSeparatorLabel } from '../../../i18n/importMessages';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import type { ImportChoices } from '../../../services/importPreview';

interface AnswerListProps {
  problem: StatementProblem;
  onChange(changes: ImportChoices): void;
}

/** The answers to an ambiguous file, each with what it makes of the value in question. */
export function AnswerList({ problem, onChange }: AnswerListProps) {
  const { t, formatter, language } = useTranslator();

  function listDateAnswers(cell: string) {
    const readings = parseDateCell(cell);
    return DATE_ORDERS.flatMap(dateOrder => {
      const date = readings?.[dateOrder];
      return date
        ? {
            title: t(`dataTransfer.import.dateOrders.${dateOrder}`),
            value: formatter.formatDate(date, 'dayMonthYear'),
            changes: { dateOrder },
          }
        : [];
    });
  }

  function listAnswers(): { title: string; value: string; changes: ImportChoices }[] {
    switch (problem.code) {
      case 'ambiguousDate':
        return listDateAnswers(problem.value);
      case 'ambiguousNumber':
        return DECIMAL_SEPARATORS.map(decimalSeparator => ({
          title: getSeparatorLabel(t, decimalSeparator),
          value: decimalSeparator === '.' ? '1,234.56' : '1.234,56',
          changes: { decimalSeparator },
        }));
      case 'ambiguousCurrency':
        return listCurrenciesOfMark(problem.value).map(currency => ({
          title: getCurrencyName(language, currency),
          value: currency,
          changes: { currency },
        }));
      default:
        return [];
    }
  }

  const answers = listAnswers();
  return answers.length === 0 ? null : (
    <Card>
      {answers.map(({ title, value, changes }) => (
        <ListRow
          key={title}
          title={title}
          value={value}
          valueColor="primary"
          hasChevron
          onPress={() => onChange(changes)}
        />
      ))}
    </Card>
  );
}
