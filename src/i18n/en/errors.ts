import type { ErrorCode } from '../../domain/errors';
import type { FieldErrorCode } from '../../domain/formInputs';

export const errors = {
  unknown: 'Something went wrong. Your data is safe. Please try again.',
  offline: 'Crossrate can’t reach the internet. Check your connection and try again.',
  timeout: 'That took too long. Please try again.',
  invalidInput: 'That could not be accepted. Check what you entered and try again.',
  signInRequired: 'Sign in again to continue.',
  accountDeleted: 'This account has been deleted.',
  providerUnavailable: 'The service is not answering right now. Please try again later.',
  storageFull: 'Your phone is out of storage. Free up some space and try again.',
  storageFailed: 'Crossrate could not use your phone’s storage. Please try again.',
  appOutdated: 'Update the app to open this data.',
  recordNotFound: 'This item no longer exists. It may have been deleted on another device.',
  syncRefused: 'The cloud did not accept the request. Your data is safe on this phone.',

  wrongCredentials: 'That email and password don’t match.',
  emailInUse: 'There is already an account with this email. Sign in instead.',
  weakPassword: 'Choose a stronger password.',
  tooManyAttempts: 'Too many attempts. Wait a while and try again.',
  googleSignInFailed: 'Google sign-in did not finish. Please try again.',

  ledgerNotFound: 'This ledger was deleted, or you are no longer a member.',
  notLedgerOwner: 'Only the owner of the ledger can do that.',
  ledgerFull: 'This ledger already has 20 members, the most it can have.',
  inviteCodeNotFound: 'No ledger has this code. Check it, or ask for the current one.',
  memberNotFound: 'That person is no longer a member of this ledger.',
  newOwnerNeedsPlus: 'That member already owns a ledger and needs Crossrate Plus to own another.',

  plusRequired: 'This needs Crossrate Plus.',
  storeUnavailable: 'The app store is not answering right now. Please try again.',
  purchaseInUse:
    'This subscription belongs to another Crossrate account. Sign in to that account to use it.',
  purchaseInvalid: 'The app store could not confirm this purchase. Please try again in a moment.',

  aiKeyRejected: 'Your API key was not accepted. Check it under Settings → Security & Privacy.',
  aiQuotaExceeded:
    'Your API key is out of credit. Add credit with your provider, or remove the key.',
  aiRefused: 'The AI declined this request.',
  aiIncomplete: 'The AI’s answer was cut off. Please try again.',
  aiUnreadable: 'The AI’s answer could not be understood. Please try again.',
  aiDailyLimit: 'You have reached the limit of 200 AI requests a day. Try again tomorrow.',
  mediaTooLarge: 'That recording or photo is too large to send.',
  mediaMissing: 'The recording or photo is no longer on this phone.',
  recordingFailed: 'Recording did not work. Another app may be using the microphone.',
  cameraUnavailable: 'The camera is not available. Choose a photo from your library instead.',
  photoUnreadable: 'That photo could not be opened. Try another one.',

  fileTooLarge: 'This file is larger than 20 MB. Split it and import each part.',
  fileUnreadable: 'That file could not be opened. Save it to your phone and try again.',
  importNeedsAccount: 'Add an account first, then import your file into it.',
  exportFailed: 'The files could not be shared. Check your phone’s free space and try again.',
} satisfies Record<ErrorCode, string>;

export const fieldErrors = {
  required: 'Fill this in.',
  nameTooLong: 'Use 120 characters or fewer.',
  noteTooLong: 'Use 2,000 characters or fewer.',
  invalidNumber: 'Enter a number, without thousands separators.',
  notPositive: 'Enter an amount above zero.',
  negative: 'This can’t be below zero.',
  tooManyDecimals: 'That is too many decimals for this currency.',
  tooLarge: 'That number is too large.',
  tooLargeAfterConversion: 'That amount is too large once converted.',
  divisionByZero: 'You can’t divide by zero.',
  sameAccount: 'Choose two different accounts.',
  duplicateCategory: 'You already have this category. It may be archived.',
  invalidSymbol: 'Use up to 20 letters and digits, without spaces, like AAPL or BRK.B.',
  exceedsQuantity: 'That is more than you hold.',
  invalidEmail: 'Enter a valid email address.',
  passwordTooShort: 'Use at least 8 characters.',
  invalidInviteCode: 'An invite code has 8 letters and digits.',
  moreThanOwed: 'That is more than is owed.',
  invalidParticipantCount: 'Include between 1 and 20 people.',
  splitTotalMismatch: 'The amounts must add up to the total.',
  invalidApiKey: 'That doesn’t look like an API key. Paste it whole, without spaces.',
} satisfies Record<FieldErrorCode, string>;
