import { z } from 'zod';
import { defineFunctionContract } from '../functionContract';
import {
  currencySchema,
  decimalSchema,
  idSchema,
  nameSchema,
  userIdSchema,
} from '../records/fields';

const ledgerRequestSchema = z.object({ ledgerId: idSchema });
const memberRequestSchema = ledgerRequestSchema.extend({ memberId: userIdSchema });
const typedCodeSchema = z.string().min(1).max(64);

/** The app reads the result of a command from Firestore, so the response is empty. */
function defineCommand<Request>(name: string, requestSchema: z.ZodType<Request>) {
  return defineFunctionContract({ name, requestSchema, responseSchema: z.null() });
}

export const createLedgerContract = defineCommand(
  'createLedger',
  ledgerRequestSchema.extend({
    name: nameSchema,
    baseCurrency: currencySchema,
    displayName: nameSchema,
  }),
);

export const renameLedgerContract = defineCommand(
  'renameLedger',
  ledgerRequestSchema.extend({ name: nameSchema }),
);

export const deleteLedgerContract = defineCommand('deleteLedger', ledgerRequestSchema);

/** `inviteCode` is the code to replace, so a repeated call does not replace its successor. */
export const rotateInviteCodeContract = defineCommand(
  'rotateInviteCode',
  ledgerRequestSchema.extend({ inviteCode: typedCodeSchema }),
);

export const removeMemberContract = defineCommand('removeLedgerMember', memberRequestSchema);
export const leaveLedgerContract = defineCommand('leaveLedger', ledgerRequestSchema);
export const transferOwnershipContract = defineCommand(
  'transferLedgerOwnership',
  memberRequestSchema,
);

export const setDisplayNameContract = defineCommand(
  'setDisplayName',
  z.object({ displayName: nameSchema }),
);

export const joinLedgerContract = defineFunctionContract({
  name: 'joinLedger',
  requestSchema: z.object({ inviteCode: typedCodeSchema, displayName: nameSchema }),
  responseSchema: ledgerRequestSchema,
});

export const settleUpContract = defineFunctionContract({
  name: 'settleUp',
  requestSchema: ledgerRequestSchema,
  responseSchema: z.object({
    transfers: z.array(
      z.object({ fromUserId: userIdSchema, toUserId: userIdSchema, amount: decimalSchema }),
    ),
  }),
});
