import { getFirestore } from 'firebase-admin/firestore';
import type { z } from 'zod';
import {
  computeBalances,
  type LedgerRecords,
  listRequiredRates,
} from '../../../src/domain/ledgers/balances';
import { settleUpContract } from '../../../src/domain/ledgers/contracts';
import { type LedgerWithMembers, listAuthorIds } from '../../../src/domain/ledgers/ledger';
import { envelopeSchema } from '../../../src/domain/records/envelope';
import { toCamelCaseKeys } from '../../../src/domain/records/fieldNames';
import { ledgerEntrySchema, settlementSchema } from '../../../src/domain/records/ledgerEntry';
import { suggestTransfers } from '../../../src/domain/settleUp';
import { getRateLookup } from '../rates';
import { defineCallable } from '../shared/callable';
import { requireQuota } from '../shared/quotas';
import { getStreamReference, readLedger, requireMember } from './ledgerStore';

/** Reads the records of every stream and their rates. As in the app, invalid ones are skipped. */
export async function loadBalanceInputs(ledger: LedgerWithMembers) {
  // firestore.indexes.json indexes only `sequence`, so the query cannot filter on `deleted`.
  const streams = await Promise.all(
    listAuthorIds(ledger).map(authorId =>
      getStreamReference(ledger.id, authorId).collection('records').get(),
    ),
  );
  const envelopes = streams
    .flatMap(stream => stream.docs)
    .map(document => toCamelCaseKeys({ ...document.data(), id: document.id }))
    .flatMap(document => envelopeSchema.safeParse(document).data ?? []);

  function parseRecords<Fields>(entity: string, schema: z.ZodType<Fields>): Fields[] {
    return envelopes
      .filter(envelope => envelope.entity === entity && !envelope.deleted)
      .flatMap(envelope => schema.safeParse(toCamelCaseKeys(envelope.fields)).data ?? []);
  }

  const records: LedgerRecords = {
    entries: parseRecords('ledger_entry', ledgerEntrySchema),
    settlements: parseRecords('settlement', settlementSchema).map(settlement => ({
      ...settlement,
      deleted: false,
    })),
  };
  const { currencies, dates } = listRequiredRates(records.entries, ledger.baseCurrency);
  return { records, findRate: await getRateLookup(currencies, dates) };
}

export const settleUp = defineCallable(settleUpContract, async ({ ledgerId }, { userId }) => {
  const ledger = requireMember(
    await getFirestore().runTransaction(transaction => readLedger(transaction, ledgerId), {
      readOnly: true,
    }),
    userId,
  );
  await requireQuota(userId, 'settleUpCalls');
  const { records, findRate } = await loadBalanceInputs(ledger);
  return { transfers: suggestTransfers(computeBalances(ledger, records, findRate).netByUserId) };
});
