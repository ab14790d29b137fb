import { z } from 'zod';
import {
  optionalNameInput,
  parseTypedDecimal,
  reportFieldError,
  unwrapField,
  type ParseResult,
} from './formInputs';
import { SYMBOL_PATTERN } from './quotes';
import { applyTrade, findFiguresError, type HoldingFigures, type Trade } from './trades';

/** Reports an error of the figures as a whole on `field`, unless a field has its own error. */
function checkFigures(getFigures: () => HoldingFigures, field: string, context: z.RefinementCtx) {
  const error = context.issues.length === 0 && findFiguresError(getFigures());
  if (error) {
    reportFieldError(error, field, context);
  }
}

/** A null `accountId` stands for a new investment account. */
export function createHoldingFormSchema(decimalSeparator: string) {
  return z
    .object({
      symbol: z.string(),
      name: optionalNameInput,
      exchange: z.string(),
      currency: z.string(),
      accountId: z.string().nullable(),
      quantity: z.string(),
      avgCost: z.string(),
      manualPrice: z.string(),
    })
    .transform((values, context) => {
      const parseField = (field: 'quantity' | 'avgCost' | 'manualPrice', allowsZero = false) =>
        unwrapField(
          parseTypedDecimal(
            values[field],
            decimalSeparator,
            allowsZero ? 'nonNegative' : 'positive',
          ),
          field,
          context,
        );
      const avgCost = parseField('avgCost', true);
      // Without a quote, a holding with no cost and no typed price would be worth 0.
      const hasManualPrice = avgCost === '0' || values.manualPrice.trim() !== '';
      const holding = {
        ...values,
        symbol: unwrapField(parseSymbol(values.symbol), 'symbol', context),
        quantity: parseField('quantity'),
        avgCost,
        manualPrice: hasManualPrice ? parseField('manualPrice') : null,
      };
      checkFigures(() => holding, 'quantity', context);
      return holding;
    });
}

function parseSymbol(text: string): ParseResult {
  const symbol = text.trim().toUpperCase();
  if (symbol === '') {
    return { error: 'required' };
  }
  return SYMBOL_PATTERN.test(symbol) ? { value: symbol } : { error: 'invalidSymbol' };
}

export type HoldingFormValues = z.input<ReturnType<typeof createHoldingFormSchema>>;
export type HoldingFormOutput = z.output<ReturnType<typeof createHoldingFormSchema>>;

const tradeValuesSchema = z.object({
  quantity: z.string(),
  price: z.string(),
  newShareCount: z.string(),
  oldShareCount: z.string(),
});

type TradeFormValues = z.infer<typeof tradeValuesSchema>;

/** Reads only the fields that a trade of `kind` has. */
export function createTradeFormSchema(
  kind: Trade['kind'],
  holding: HoldingFigures,
  decimalSeparator: string,
) {
  return tradeValuesSchema.transform((values, context) => {
    const parseField = (field: keyof TradeFormValues) =>
      unwrapField(
        parseTypedDecimal(
          values[field],
          decimalSeparator,
          field === 'price' ? 'nonNegative' : 'positive',
        ),
        field,
        context,
      );

    function parseTrade(): Trade {
      switch (kind) {
        case 'buy':
          return { kind, quantity: parseField('quantity'), price: parseField('price') };
        case 'sell':
          return { kind, quantity: parseField('quantity') };
        case 'split':
          return {
            kind,
            newShareCount: parseField('newShareCount'),
            oldShareCount: parseField('oldShareCount'),
          };
      }
    }

    const trade = parseTrade();
    checkFigures(
      () => applyTrade(holding, trade),
      kind === 'split' ? 'newShareCount' : 'quantity',
      context,
    );
    return trade;
  });
}
