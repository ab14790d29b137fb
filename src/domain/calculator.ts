/** The keypad's expression: digits, `.` and operators, such as `12.5+3×2`. */
import { Decimal } from './decimal';
import { type ParseResult, parseTypedAmount } from './formInputs';
import { MAX_AMOUNT_DIGIT_COUNT } from './limits';
import { roundAmount } from './money';

export type Operator = '÷' | '×' | '−' | '+';
export type KeypadKey =
  | `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}`
  | '000'
  | '.'
  | Operator
  | 'backspace'
  | 'clear';

const OPERATOR_PATTERN = /([÷×−+])/;
const TRAILING_OPERATOR_PATTERN = /[÷×−+]$/;

/** One digit over the limit can be typed, so that the user sees the error. */
const MAX_OPERAND_LENGTH = MAX_AMOUNT_DIGIT_COUNT + 2;
const MAX_EXPRESSION_LENGTH = 120;

export function isOperator(token: string): token is Operator {
  return OPERATOR_PATTERN.test(token);
}

/** Returns the operands and operators of `expression`, in order. */
export function splitExpression(expression: string): string[] {
  return expression.split(OPERATOR_PATTERN).filter(token => token !== '');
}

function extendOperand(operand: string, key: string): string {
  if (key === '.') {
    return operand.includes('.') ? operand : `${operand || '0'}.`;
  }
  return (operand + key).replace(/^0+(?=\d)/, '').slice(0, MAX_OPERAND_LENGTH);
}

export function applyKey(expression: string, key: KeypadKey): string {
  if (key === 'clear') {
    return '';
  }
  if (key === 'backspace') {
    return expression.slice(0, -1);
  }
  if (expression.length >= MAX_EXPRESSION_LENGTH) {
    return expression;
  }
  if (isOperator(key)) {
    return expression === '' ? '' : expression.replace(TRAILING_OPERATOR_PATTERN, '') + key;
  }
  return expression.replace(/[\d.]*$/, operand => extendOperand(operand, key));
}

/** Multiplication and division bind first. Returns null for a division by zero. */
function computeValue([firstOperand = '0', ...tokens]: string[]): Decimal | null {
  let total = new Decimal(0);
  let term = new Decimal(firstOperand);
  for (let index = 0; index < tokens.length; index += 2) {
    const operator = tokens[index];
    const operand = new Decimal(tokens[index + 1] ?? 0);
    if (operator === '×') {
      term = term.times(operand);
    } else if (operator === '÷') {
      if (operand.isZero()) {
        return null;
      }
      term = term.dividedBy(operand);
    } else {
      total = total.plus(term);
      term = operator === '−' ? operand.negated() : operand;
    }
  }
  return total.plus(term);
}

/** A calculated result is rounded to `currency`; a single typed number never is. */
export function evaluateExpression(expression: string, currency: string): ParseResult {
  const tokens = splitExpression(expression.replace(TRAILING_OPERATOR_PATTERN, ''));
  if (tokens.length <= 1) {
    return parseTypedAmount(tokens[0] ?? '0', currency, '.');
  }
  const value = computeValue(tokens);
  return value === null
    ? { error: 'divisionByZero' }
    : parseTypedAmount(roundAmount(value, currency), currency, '.');
}
