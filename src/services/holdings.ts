import { Decimal } from '../domain/decimal';
import { AppError } from '../domain/errors';
import type { HoldingFormOutput } from '../domain/holdingForm';
import { createRandomId } from '../domain/ids';
import { roundAmount } from '../domain/money';
import type { WithId } from '../domain/records/fields';
import type { Holding, HoldingFields } from '../domain/records/holding';
import { getNextSort } from '../domain/sortOrder';
import { applyTrade, findFiguresError, type Trade } from '../domain/trades';
import { accountTable, listAccounts } from '../repositories/accountRepository';
import { holdingTable } from '../repositories/holdingRepository';
import type { RecordBatch } from '../repositories/recordBatch';
import { getRecord } from '../repositories/recordTable';
import { getProfile, type Session } from './session';

interface HoldingInput {
  id: string;
  fields: HoldingFormOutput;
  /** The name of the account that is created when `fields.accountId` is null. */
  newAccountName: string;
}

async function createInvestmentAccount(batch: RecordBatch, name: string, currency: string) {
  const id = createRandomId();
  const accounts = await listAccounts(batch.sql);
  await batch.save(accountTable, [
    {
      id,
      groupId: null,
      name,
      kind: 'investment',
      currency,
      openingBalance: roundAmount(0, currency),
      sort: getNextSort(accounts),
      archived: false,
    },
  ]);
  return id;
}

export async function saveHolding(session: Session, input: HoldingInput): Promise<void> {
  const { id, fields, newAccountName } = input;
  const { baseCurrency } = await getProfile(session);
  await session.records.write(async batch => {
    const accountId =
      fields.accountId ?? (await createInvestmentAccount(batch, newAccountName, baseCurrency));
    await batch.save(holdingTable, [{ ...fields, id, accountId }]);
  });
}

export function deleteHolding({ records }: Session, holdingId: string): Promise<void> {
  return records.write(batch => batch.remove(holdingTable, [holdingId]));
}

/** Undoes a deletion or a trade; `holding` is the record as it was before. */
export function restoreHolding(
  { records }: Session,
  holding: WithId<HoldingFields>,
): Promise<void> {
  return records.write(batch => batch.save(holdingTable, [holding]));
}

/** Applies `trade` to the stored holding and returns its previous state. Selling all deletes it. */
export function recordTrade(
  { records }: Session,
  { holdingId, trade }: { holdingId: string; trade: Trade },
): Promise<Holding> {
  return records.write(async batch => {
    const holding = await getRecord(batch.sql, holdingTable, holdingId);
    const tradedHolding = applyTrade(holding, trade);
    const error = findFiguresError(tradedHolding);
    if (error) {
      throw new AppError(
        'invalidInput',
        `The ${trade.kind} of holding ${holdingId} fails with ${error}`,
      );
    }
    if (new Decimal(tradedHolding.quantity).isZero()) {
      await batch.remove(holdingTable, [holdingId]);
    } else {
      await batch.save(holdingTable, [tradedHolding]);
    }
    return holding;
  });
}
