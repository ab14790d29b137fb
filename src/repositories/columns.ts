/** Maps record properties to SQLite columns and back, from the record's zod schema. */
import { z } from 'zod';
import { toSnakeCase } from '../domain/records/fieldNames';
import type { SqlRow, SqlValue } from '../platform/SqlDatabase';

export interface Column {
  propertyName: string;
  columnName: string;
  encoding: 'plain' | 'boolean' | 'json';
}

function getEncoding(schema: z.core.$ZodType): Column['encoding'] {
  if (schema instanceof z.ZodNullable) {
    return getEncoding(schema.unwrap());
  }
  if (schema instanceof z.ZodBoolean) {
    return 'boolean';
  }
  const isStructured = [z.ZodRecord, z.ZodObject, z.ZodArray].some(type => schema instanceof type);
  return isStructured ? 'json' : 'plain';
}

export function listColumns(shape: z.ZodRawShape): Column[] {
  return Object.entries(shape).map(([propertyName, schema]) => ({
    propertyName,
    columnName: toSnakeCase(propertyName),
    encoding: getEncoding(schema),
  }));
}

/** Returns the values of `record` in the order of `columns`. */
export function encodeRecord(columns: readonly Column[], record: object): SqlValue[] {
  return columns.map(({ propertyName, encoding }) => {
    const value = (record as Record<string, unknown>)[propertyName];
    if (value === null || encoding === 'plain') {
      return value as SqlValue;
    }
    return encoding === 'boolean' ? Number(value) : JSON.stringify(value);
  });
}

export function decodeRow<Result>(columns: readonly Column[], row: SqlRow): Result {
  const record: Record<string, unknown> = {};
  for (const { propertyName, columnName, encoding } of columns) {
    const value = row[columnName];
    if (value === null || encoding === 'plain') {
      record[propertyName] = value;
    } else {
      record[propertyName] = encoding === 'boolean' ? value === 1 : JSON.parse(String(value));
    }
  }
  return record as Result;
}
