import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Cloud } from '../../src/cloud/Cloud';
import type { CloudStore } from '../../src/cloud/CloudStore';
import { AppError } from '../../src/domain/errors';
import type { User } from '../../src/domain/user';
import { openSession, type Session } from '../../src/services/session';
import type { FakePlatform } from '../fakes/fakePlatform';
import { connectSession } from './syncPhones';

export interface DeviceConnection {
  user: User;
  cloud: Cloud;
  store: CloudStore;
}

/** Returns `target` with `beforeCall` awaited before each call of one of `methodNames`. */
function interceptCalls<Target extends object>(
  target: Target,
  methodNames: readonly (keyof Target)[],
  beforeCall: () => unknown,
): Target {
  const methods = methodNames.map(name => [
    name,
    async (...parameters: unknown[]) => {
      await beforeCall();
      return (target[name] as (...values: unknown[]) => unknown)(...parameters);
    },
  ]);
  return { ...target, ...Object.fromEntries(methods) };
}

export type FaultyDevice = Awaited<ReturnType<typeof startFaultyDevice>>;

/**
 * Runs the app's data layer as a process that can crash before any step: an SQL statement, an
 * AsyncStorage call or a request. After a crash every step fails until `restart`.
 */
export async function startFaultyDevice(platform: FakePlatform, connection: DeviceConnection) {
  const operations: Promise<unknown>[] = [];
  let remainingStepCount = Infinity;
  let losesNextResponse = false;

  function countStep(): void {
    if (--remainingStepCount < 0) {
      throw new Error('The process has crashed');
    }
  }

  async function sendRequest(): Promise<void> {
    await yieldToEventLoop();
    countStep();
    if (!platform.isOnline.getValue()) {
      throw new AppError('offline', 'The connection was lost');
    }
  }

  async function commitRecords(...parameters: Parameters<CloudStore['commitRecords']>) {
    await connection.store.commitRecords(...parameters);
    await yieldToEventLoop();
    if (losesNextResponse) {
      losesNextResponse = false;
      throw new AppError('timeout', 'The response was lost');
    }
  }

  async function openProcess(): Promise<Session> {
    const { storage, databaseFiles } = platform;
    const faultyPlatform = {
      ...platform,
      storage: interceptCalls(storage, ['getItem', 'setItem', 'removeMany'], countStep),
      databaseFiles: {
        ...databaseFiles,
        open: async (fileName: string) =>
          interceptCalls(await databaseFiles.open(fileName), ['execute'], countStep),
      },
    };
    const { cloud, user, store } = connection;
    return connectSession(
      await openSession({ platform: faultyPlatform, cloud }, user),
      interceptCalls(
        { ...store, commitRecords },
        ['readDocument', 'readRecords', 'commitRecords'],
        sendRequest,
      ),
    );
  }

  const device = {
    platform,
    session: await openProcess(),
    hasCrashed: () => remainingStepCount < 0,
    crashAfter(stepCount: number): void {
      remainingStepCount = Math.min(remainingStepCount, stepCount);
    },
    loseNextResponse(): void {
      losesNextResponse = true;
    },
    /** Runs concurrently with what follows. The returned promise never rejects. */
    runInBackground(operation: Promise<unknown>): Promise<unknown> {
      const settledOperation = operation.catch(() => undefined);
      operations.push(settledOperation);
      return settledOperation;
    },
    /** Ends the process wherever it is, and starts one without faults. */
    async restart(): Promise<void> {
      remainingStepCount = -1;
      await Promise.all(operations.splice(0));
      remainingStepCount = Infinity;
      losesNextResponse = false;
      device.session = await openProcess();
    },
  };
  return device;
}
