/** The words that statements use in headers and cells. Each list is in order of preference. */
import { normalizeSearchText } from '../text';
import { listCurrenciesOfMark, normalizeCurrencyMark } from './amountCells';

const PUNCTUATION = /[\s_\-/\\.,:;#*'"()[\]]+/;

function splitWords(text: string): string[] {
  return text.split(PUNCTUATION).filter(Boolean);
}

function normalizeWords(text: string): string {
  return splitWords(normalizeSearchText(text)).join(' ') || text;
}

function defineWords(commaSeparatedWords: string): string[] {
  return commaSeparatedWords.split(/,\s+/).map(normalizeWords);
}

export const COLUMN_NAMES = {
  date: defineWords(`transaction date, trans date, txn date, date, started date, booking date,
    date time, datetime, timestamp, posting date, posted date, post date, completed date,
    value date, buchungstag, buchungsdatum, datum, date opération, date de l'opération, fecha,
    fecha operación, data, data operazione, transactiedatum, könyvelés dátuma, дата, 日期, 交易日期,
    日付, 取引日, 利用日`),
  amount: defineWords(`amount, transaction amount, billing amount, gross, net, net amount,
    value, sum, betrag, umsatz, montant, importe, monto, importo, valor, bedrag, belopp,
    beløb, kwota, částka, összeg, сумма, 金额, 金額, 利用金額`),
  debit: defineWords(`debit, debits, debit amount, debited, withdrawal, withdrawals,
    withdrawal amount, withdrawal amt, money out, paid out, amount out, out, outflow, spent,
    expense, expenses, dr, soll, ausgang, ausgaben, belastung, cargo, débito, debe, uscite,
    addebiti, 支出, 出金, 出金金額`),
  credit: defineWords(`credit, credits, credit amount, credited, deposit, deposits,
    deposit amount, deposit amt, money in, paid in, amount in, in, inflow, received, income,
    cr, haben, eingang, einnahmen, gutschrift, abono, crédito, haber, entrate, accrediti, 收入,
    入金, 入金金額`),
  fee: defineWords('fee'),
  currency: defineWords(`currency, currency code, ccy, curr, währung, waehrung, valuta,
    devise, moneda, divisa, moeda, munt, waluta, měna, devizanem, валюта, 币种, 货币, 通貨`),
  merchant: defineWords(`merchant, merchant name, payee, payee name, counterparty,
    counter party, partner name, name, beneficiary, vendor, description,
    transaction description, transaction details, details, narrative, narration, particulars,
    zahlungsempfänger, auftraggeber/empfänger, begünstigter/zahlungspflichtiger,
    beguenstigter/zahlungspflichtiger, name zahlungsbeteiligter, empfänger, beschreibung,
    buchungstext, libellé, concepto, descripción, descrizione, descrição, naam/omschrijving,
    omschrijving, partner név, описание, 交易对方, 商户, 摘要, 内容, 利用店名`),
  note: defineWords(`note, notes, memo, comment, comments, payment reference, reference,
    remarks, description, verwendungszweck, vwz1, notiz, notas, mededelingen, közlemény, 备注,
    メモ`),
  account: defineWords('account name, account, kontoname, konto, compte, cuenta, 账户, 口座'),
  category: defineWords(`category, category name, kategorie, catégorie, categoría, kategória,
    категория, 分类, カテゴリ`),
  status: defineWords('status, state, transaction status, statut, estado, stato, info, 状态'),
  /** Numeric columns that are never the amount. */
  otherNumber: defineWords(`balance, running balance, available balance, saldo, kontostand,
    solde, id, transaction id, reference, account, account number, card no, card number,
    check number, cheque number, exchange rate, original amount, kontonummer, 余额, 残高`),
};

const CELL_WORDS = {
  debit: defineWords(`debit, dr, d, db, dbit, expense, expenses, withdrawal, out, outflow,
    outgoing, purchase, soll, s, af, ausgabe, cargo, débito, -, 支出, 出金`),
  credit: defineWords(`credit, cr, c, crdt, income, deposit, in, inflow, incoming, haben, h,
    bij, einnahme, abono, crédito, +, 收入, 収入, 入金`),
  refund: defineWords('refund'),
  pending: defineWords(`pending, processing, authorized, authorised, on hold, scheduled,
    vorgemerkt, umsatz vorgemerkt, ausstehend, en attente, pendiente`),
  reverted: defineWords(`reverted, reversed, declined, denied, failed, cancelled, canceled,
    rejected, void, voided, storniert, abgelehnt, annulé, cancelado`),
  balance: defineWords(`opening balance, closing balance, beginning balance, ending balance,
    balance brought forward, balance carried forward, balance b/f, balance c/f, anfangssaldo,
    endsaldo`),
};

export type CellMeaning = keyof typeof CELL_WORDS;

const MEANING_BY_WORD = new Map(
  (Object.keys(CELL_WORDS) as CellMeaning[]).flatMap(meaning =>
    CELL_WORDS[meaning].map(word => [word, meaning] as const),
  ),
);

export function findCellMeaning(cell: string): CellMeaning | undefined {
  return cell === '' ? undefined : MEANING_BY_WORD.get(normalizeWords(cell));
}

/** Matched inside longer words too, because some languages have no spaces or join their nouns. */
const TRANSFER_WORDS = {
  /** How a card's statement describes a repayment. */
  repayment: defineWords(`payment, pymt, pmt, autopay, thank you, direct debit, giro, zahlung,
    lastschrift, ausgleich, paiement, prélèvement, règlement, pago, pagamento, betaling, 支払, 入金,
    还款`),
  /** How a bank's statement describes one. */
  card: defineWords(`credit card, credit crd, card repayment, card bill, card autopay, kreditkarte,
    carte de crédit, tarjeta de crédito, carta di credito, cartão de crédito, creditcard, クレジット,
    信用卡`),
  transfer: defineWords(`transfer, xfer, trf, umbuchung, übertrag, überweisung, virement, traspaso,
    giroconto, bonifico, overboeking, перевод, 振替, 振込, 转账`),
};

export type TransferWordKind = keyof typeof TRANSFER_WORDS;

export function containsTransferWord(text: string, kinds: readonly TransferWordKind[]): boolean {
  const normalizedText = normalizeWords(text);
  return kinds.some(kind => TRANSFER_WORDS[kind].some(word => normalizedText.includes(word)));
}

export function isDirection(meaning: CellMeaning | undefined): boolean {
  return meaning === 'debit' || meaning === 'credit' || meaning === 'refund';
}

function isCurrencyMark(word: string): boolean {
  return listCurrenciesOfMark(normalizeCurrencyMark(word)).length > 0;
}

/** Returns the code or symbol in a name such as `Amount (EUR)`, or an empty string. */
export function findHeaderCurrencyMark(columnName: string): string {
  return normalizeCurrencyMark(splitWords(columnName.normalize('NFKC')).find(isCurrencyMark) ?? '');
}

/** Returns `columnName` in the form of `COLUMN_NAMES`, without its unit or currency. */
export function normalizeColumnName(columnName: string): string {
  const nameWithoutUnit = columnName.normalize('NFKC').replace(/[([].*/, '');
  const words = splitWords(nameWithoutUnit).filter(word => !isCurrencyMark(word));
  return normalizeWords(words.join(' ')).replace(/^(betrag|umsatz|montant|importe) (in|en)$/, '$1');
}
