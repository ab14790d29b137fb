import { readFileSync } from 'node:fs';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { HOST, PORTS } from '../../dev/settings';
import type { CloudDocument, DocumentData } from '../../src/cloud/CloudStore';
import { createRandomId } from '../../src/domain/ids';
import { encodeDocument } from '../../src/sync/recordDocument';

export const EPOCH = createRandomId();

export type RulesClient = ReturnType<
  ReturnType<RulesTestEnvironment['unauthenticatedContext']>['firestore']
>;

/** Loads firestore.rules into a project of its own for the tests of the calling file. */
export function setUpRules(projectName: string) {
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${projectName}`,
      firestore: {
        host: HOST,
        port: PORTS.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
  });
  afterAll(() => environment.cleanup());

  return {
    /** A null `userId` is a signed-out client. */
    getClient: (userId: string | null): RulesClient =>
      (userId === null
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(userId)
      ).firestore(),
    writeAsServer: (path: string, data: DocumentData) =>
      environment.withSecurityRulesDisabled(context => context.firestore().doc(path).set(data)),
  };
}

/** Returns the document that the engine pushes for `fields`. */
export function createRecordDocument(entity: string, fields: object, sequence = 1): CloudDocument {
  return encodeDocument({
    id: createRandomId(),
    entity,
    version: 1,
    updatedAt: 1,
    deviceId: createRandomId(),
    deviceName: 'Test phone',
    changeId: createRandomId(),
    deleted: false,
    sequence,
    fields,
  });
}

/** A null `head` leaves the head document out of the commit. */
export function commitStream(
  client: RulesClient,
  streamPath: string,
  head: DocumentData | null,
  records: readonly CloudDocument[],
): Promise<void> {
  const batch = client.batch();
  if (head) {
    batch.set(client.doc(streamPath), head);
  }
  records.forEach(({ id, data }) => batch.set(client.doc(`${streamPath}/records/${id}`), data));
  return batch.commit();
}
