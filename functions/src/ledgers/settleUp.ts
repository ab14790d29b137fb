import { getFirestore } from 'firebase-admin/firestore';
import type { z } from 'zod';
import {
  computeBalances,
  type LedgerRecords,
  listRequiredRates,
} from '../../../src/domain/ledgers/balances';
import { settleUpContract } from '../../../src/domain/ledgers/contracts';
import { type LedgerWithMembers, listAuthorIds } from '../../../src/domain/ledgers/ledger';
import { toCamelCaseKeys } from '../../../src/domain/records/fieldNames';
import { ledgerEntrySchema, settlementSchema } from '../../../src/domain/records/ledgerEntry';
import { suggestTransfers } from '../../../src/domain/settleUp';
import { getRateLookup } from '../rates';
import { defineCallable } from '../shared/callable';
import { getStreamReference, readLedger, requireMember } from './ledgerStore';

/** Reads the records of every stream and their rates. As in the app, invalid ones are skipped. */
export async function loadBalanceInputs(ledger: LedgerWithMembers) {
  const streams = await Promise.all(
    listAuthorIds(ledger).map(authorId =>
      getStreamReference(ledger.id, authorId)
        .collection('records')
        .where('deleted', '==', false)
        .get(),
    ),
  );
  const documents = streams.flatMap(stream => stream.docs.map(document => document.data()));

  function parseRecords<Fields>(entity: string, schema: z.ZodType<Fields>): Fields[] {
    return documents
      .filter(document => document.entity === entity)
      .flatMap(document => schema.safeParse(toCamelCaseKeys(document.fields)).data ?? []);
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
  const { records, findRate } = await loadBalanceInputs(ledger);
  return { transfers: suggestTransfers(computeBalances(ledger, records, findRate).netByUserId) };
});
