/** Has no 0, 1, I, L or O, which look alike. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;

/** Accepts any case, spacing and hyphenation. */
export function normalizeInviteCode(text: string): string {
  return text.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase();
}

export function isInviteCode(text: string): boolean {
  return new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`).test(text);
}

/** Returns the code in two groups, for reading aloud. */
export function formatInviteCode(inviteCode: string): string {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${inviteCode.slice(0, groupLength)} ${inviteCode.slice(groupLength)}`;
}
