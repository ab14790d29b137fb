/** ECB reference rates of two dates, for tests of transaction conversion. */
import type { ConversionColumns } from '../../src/repositories/transactionDerivation';
import { convertPendingTransactions } from '../../src/services/conversion';
import type { Session } from '../../src/services/session';
import { addRates } from './records';
import { createTestSession } from './sessions';

export const JANUARY_RATES = { USD: '1.0956', SGD: '1.4533' };
const JULY_RATES = { USD: '1.0825', SGD: '1.4605', JPY: '174.79' };
export const USD_100_IN_JANUARY = { amount: '100.00', currency: 'USD', date: '2024-01-02' };
export const YEAR_2024 = { startDate: '2024-01-01', endDate: '2024-12-31' };

export async function getConversion({ database }: Session, { id }: { id: string }) {
  const [row] = await database.query<ConversionColumns>('SELECT * FROM transactions WHERE id = ?', [
    id,
  ]);
  return row;
}

export async function createSessionWithJulyRates() {
  const session = await createTestSession({ today: '2024-07-10' });
  await addRates(session, '2024-07-10', JULY_RATES);
  return session;
}

export async function receiveJanuaryRates(session: Session) {
  await addRates(session, '2024-01-02', JANUARY_RATES);
  await convertPendingTransactions(session);
}
