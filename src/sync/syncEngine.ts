/** Decides when a cycle runs. docs/sync.md describes the protocol. */
import type { CloudStore } from '../cloud/CloudStore';
import { createObservable, type Observable, type Unsubscribe } from '../domain/emitter';
import { getErrorCode, type ErrorCode } from '../domain/errors';
import type { SyncState } from '../domain/syncState';
import { requireConnection } from '../platform/connectivity';
import { createPathWatcher } from './pathWatcher';
import { getPersonalStreamPath } from './personalSource';
import { createPollTimer } from './pollTimer';
import { createRefusals } from './refusals';
import { runCycle } from './runCycle';
import { throwIfStopped } from './streamContext';
import type { SyncSession, SyncSource } from './syncSource';
import { SYNC_SOURCES } from './syncSources';

export interface SyncEngine {
  state: Observable<SyncState>;
  /** Syncs now, and after every edit, return to the foreground, reconnection and remote change. */
  start(): void;
  /** Also ends the cycle in progress at its next step. */
  stop(): void;
  /** Schedules a cycle if the engine is started. */
  requestSync(): void;
  /** Runs a cycle that checks every stream, also when the engine is not started. */
  syncNow(): Promise<void>;
  /** Like `syncNow`, and sends refused records without waiting for their backoff. */
  retryNow(): Promise<void>;
}

interface EngineOptions {
  sources?: readonly SyncSource[];
  loadStore?(): Promise<CloudStore>;
}

/** Failures that are a state of the network or of the account, and not a defect to report. */
const EXPECTED_ERROR_CODES: readonly ErrorCode[] = [
  'offline',
  'timeout',
  'providerUnavailable',
  'signInRequired',
  'accountDeleted',
  'appOutdated',
  'storageFull',
];

async function loadFirestoreStore({ cloud }: SyncSession): Promise<CloudStore> {
  const { createFirestoreStore } = await import('../cloud/firestoreStore');
  return createFirestoreStore(cloud);
}

export function createSyncEngine(session: SyncSession, options: EngineOptions = {}): SyncEngine {
  const { sources = SYNC_SOURCES, loadStore = () => loadFirestoreStore(session) } = options;
  const { clock, isOnline, appStatus, crashReporter } = session.platform;
  const state = createObservable<SyncState>({
    status: 'starting',
    isSyncing: false,
    isLive: false,
    restoreProgress: null,
  });
  const refusals = createRefusals(clock);
  const pollTimer = createPollTimer(clock, requestFullSync);
  const watcher = createPathWatcher({
    onChange: requestSync,
    onLiveChange: isLive => updateState({ isLive }),
  });

  /** Is null while the engine is stopped. */
  let triggerSubscriptions: Unsubscribe[] | null = null;
  let abortController = new AbortController();
  let lastCycle: Promise<unknown> = Promise.resolve();
  let waitingCycle: Promise<void> | null = null;
  let isFullCheckRequested = true;
  let isReconnectRequested = false;

  function isWatching(): boolean {
    return (
      triggerSubscriptions !== null && isOnline.getValue() && appStatus.getValue() !== 'background'
    );
  }

  function updateState(changes: Partial<SyncState>): void {
    const nextState = { ...state.getValue(), ...changes };
    state.setValue(nextState);
    if (isWatching()) {
      pollTimer.setConnected(nextState.isLive && nextState.status === 'synced');
    } else {
      pollTimer.stop();
    }
  }

  async function updateListeners(store: CloudStore, isFullCheck: boolean): Promise<void> {
    if (isWatching() && isReconnectRequested) {
      isReconnectRequested = false;
      await store.reconnectListeners();
    }
    const pathLists = await Promise.all(sources.map(source => source.listWatchedPaths(session)));
    if (isWatching()) {
      watcher.watchPaths(store, pathLists.flat(), isFullCheck);
    }
  }

  async function syncSources(signal: AbortSignal): Promise<void> {
    requireConnection(session.platform, 'A sync cycle');
    const isFullCheck = isFullCheckRequested;
    isFullCheckRequested = false;
    const hasChanged = watcher.takeChanges();
    updateState({ isSyncing: true });
    const store = await loadStore();
    await runCycle({
      session,
      store,
      sources,
      refusals,
      signal,
      mayHaveChanged: path => isFullCheck || hasChanged(path),
      onRestoreProgress(streamPath, restoreProgress) {
        if (streamPath === getPersonalStreamPath(session.userId)) {
          updateState({ restoreProgress });
        }
      },
    });
    await updateListeners(store, isFullCheck);
  }

  async function runTrackedCycle(signal: AbortSignal): Promise<void> {
    try {
      await syncSources(signal);
      updateState({ status: 'synced', isSyncing: false });
    } catch (error) {
      const code = getErrorCode(error);
      isFullCheckRequested = true;
      isReconnectRequested ||= code === 'offline' || code === 'timeout';
      updateState({ status: signal.aborted ? state.getValue().status : code, isSyncing: false });
      if (!signal.aborted && !EXPECTED_ERROR_CODES.includes(code)) {
        crashReporter.reportError(error);
      }
      throw error;
    }
  }

  /** One cycle runs at a time. All requests that arrive during it share the next one. */
  function enqueueCycle(): Promise<void> {
    const { signal } = abortController;
    waitingCycle ??= lastCycle.then(async () => {
      // The screens' queries for the same edit run first.
      await clock.yieldToUi();
      throwIfStopped(signal);
      waitingCycle = null;
      await runTrackedCycle(signal);
    });
    // `state` reports the failure of a cycle that no caller waits for.
    lastCycle = waitingCycle.catch(() => undefined);
    return waitingCycle;
  }

  function requestSync(): void {
    if (triggerSubscriptions) {
      void enqueueCycle();
    }
  }

  function requestFullSync(): void {
    isFullCheckRequested = true;
    requestSync();
  }

  function syncNow(): Promise<void> {
    isFullCheckRequested = true;
    return enqueueCycle();
  }

  function handleConnectivityChange(): void {
    if (!isWatching()) {
      watcher.unwatchAll();
      isReconnectRequested = true;
    }
    requestFullSync();
  }

  return {
    state,
    requestSync,
    syncNow,
    retryNow() {
      refusals.endBackoff();
      return syncNow();
    },
    start() {
      triggerSubscriptions ??= [
        session.records.onEdit(requestSync),
        isOnline.subscribe(handleConnectivityChange),
        appStatus.subscribe(status => status !== 'inactive' && handleConnectivityChange()),
      ];
      requestFullSync();
    },
    stop() {
      triggerSubscriptions?.forEach(unsubscribe => unsubscribe());
      triggerSubscriptions = null;
      abortController.abort();
      abortController = new AbortController();
      waitingCycle = null;
      watcher.unwatchAll();
    },
  };
}
