/** Derives its cases from the zod schemas, so a schema cannot change without firestore.rules. */
import { assertSucceeds } from '@firebase/rules-unit-testing';
import { z } from 'zod';
import { splitIntoChunks } from '../../src/domain/collections';
import { createRandomId } from '../../src/domain/ids';
import { MAX_LEDGER_MEMBER_COUNT } from '../../src/domain/limits';
import { PERSONAL_TABLES } from '../../src/repositories/recordTables';
import { PUSH_CHUNK_SIZE } from '../../src/sync/pushStream';
import { commitStream, createRecordDocument, EPOCH, setUpRules } from '../support/rulesEnvironment';

const { getClient } = setUpRules('schemas');

function createWeights(participantCount: number) {
  const userIds = Array.from({ length: participantCount }, (_, index) =>
    `${index}`.padEnd(128, 'u'),
  );
  return Object.fromEntries(userIds.map(userId => [userId, '1'.repeat(40)]));
}

const SAMPLE_VALUES = [
  ...[createRandomId(), 'SGD', '2024-07-10', '2024-07', '12.50', '-12.50', '1'.repeat(40)],
  ...['x'.repeat(60), 0, 1, 31, true, false, createWeights(MAX_LEDGER_MEMBER_COUNT), null],
];

function unwrapNullable(schema: z.core.$ZodType): z.core.$ZodType {
  return schema instanceof z.ZodNullable ? schema.unwrap() : schema;
}

/** The characters have three bytes each, because the limits count characters. */
function createLongestText(schema: z.core.$ZodType): string {
  const baseSchema = unwrapNullable(schema);
  return '語'.repeat((baseSchema instanceof z.ZodString && baseSchema.maxLength) || 1);
}

function listValidValues(schema: z.core.$ZodType): unknown[] {
  const baseSchema = unwrapNullable(schema);
  const options = baseSchema instanceof z.ZodEnum ? baseSchema.options : [];
  return [...options, ...SAMPLE_VALUES, createLongestText(schema)].filter(
    value => z.safeParse(schema, value).success,
  );
}

function listInvalidValues(schema: z.core.$ZodType): [string, unknown][] {
  return Object.entries({
    null: null,
    'a list': ['x'],
    'too many characters': `${createLongestText(schema)}x`,
    'too many digits': '1'.repeat(20_001),
    'too many keys': createWeights(MAX_LEDGER_MEMBER_COUNT + 1),
  }).filter(([, value]) => !z.safeParse(schema, value).success);
}

function commitRecords(
  entity: string,
  fieldSets: readonly object[],
  userId = createRandomId(),
  client = getClient(userId),
): Promise<void> {
  const records = fieldSets.map(fields => createRecordDocument(entity, fields));
  return commitStream(client, `users/${userId}`, { epoch: EPOCH, sequence: 1 }, records);
}

describe.each(PERSONAL_TABLES)('the rules for $entity', ({ entity, schema }) => {
  const fieldSchemas = Object.entries(schema.shape);
  const validFields = Object.fromEntries(
    fieldSchemas.map(([name, fieldSchema]) => [name, listValidValues(fieldSchema)[0]]),
  );

  test('allow the values that the schema allows', async () => {
    const fieldSets = fieldSchemas.flatMap(([name, fieldSchema]) =>
      listValidValues(fieldSchema).map(value => ({ ...validFields, [name]: value })),
    );

    for (const chunk of splitIntoChunks(fieldSets, PUSH_CHUNK_SIZE)) {
      await assertSucceeds(commitRecords(entity, chunk));
    }
  });

  test('deny unknown, missing, mistyped and oversized fields', async () => {
    const cases: [string, object][] = [['an unknown field', { ...validFields, unknown: 1 }]];
    for (const [name, fieldSchema] of fieldSchemas) {
      const { [name]: validValue, ...otherFields } = validFields;
      cases.push([`${name} renamed`, { ...otherFields, unknown: validValue }]);
      for (const [description, value] of listInvalidValues(fieldSchema)) {
        cases.push([`${name}: ${description}`, { ...validFields, [name]: value }]);
      }
    }
    const userId = createRandomId();
    const client = getClient(userId);

    // A denied commit leaves the stream empty, so the cases share one until a case is allowed.
    for (const [description, fields] of cases) {
      const outcome = await commitRecords(entity, [fields], userId, client).catch(
        error => error.code,
      );
      expect({ description, outcome }).toEqual({ description, outcome: 'permission-denied' });
    }
  });
});
