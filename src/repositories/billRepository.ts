import { billPaymentSchema, billSchema } from '../domain/records/bill';
import { defineRecordTable } from './recordTable';

export const billTable = defineRecordTable({
  entity: 'bill',
  tableName: 'bills',
  schema: billSchema,
});

export const billPaymentTable = defineRecordTable({
  entity: 'bill_payment',
  tableName: 'bill_payments',
  schema: billPaymentSchema,
});
