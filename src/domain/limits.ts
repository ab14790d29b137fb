export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_LEDGER_MEMBER_COUNT = 20;

/** An amount is below 10^15 minor units, so its minor units are exact in a JavaScript number. */
export const MAX_AMOUNT_DIGIT_COUNT = 15;

/** The timeout of every request to Firebase, and of a function's request to a provider. */
export const REQUEST_TIMEOUT_MS = 30_000;
