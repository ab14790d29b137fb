import type { BillFields } from '../../src/domain/records/bill';
import { addBill } from './planning';
import { createTestSession } from './sessions';

/** The bill is monthly and first due on 2024-01-31; today is 2024-01-20. */
export async function setUpBill(fields: Partial<BillFields> = {}) {
  const session = await createTestSession({ today: '2024-01-20' });
  const { id: billId, firstDue } = await addBill(session, { firstDue: '2024-01-31', ...fields });
  return { session, billId, occurrence: { billId, dueDate: firstDue } };
}
