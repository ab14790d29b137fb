import { type CloudStore, isDocumentPath } from '../cloud/CloudStore';
import type { Unsubscribe } from '../domain/emitter';

interface Subscription {
  status: 'connecting' | 'connected' | 'failed';
  unsubscribe: Unsubscribe;
}

interface WatcherListener {
  onChange(): void;
  /** `isLive` is true while every watched path has a connected listener. */
  onLiveChange(isLive: boolean): void;
}

/** A listener on a collection covers its documents; one on a document covers nothing below it. */
function listCoveringPaths(path: string): string[] {
  return isDocumentPath(path) ? [path, path.slice(0, path.lastIndexOf('/'))] : [path];
}

/** Keeps one listener for each watched path and collects the paths that have changed. */
export function createPathWatcher({ onChange, onLiveChange }: WatcherListener) {
  const subscriptionByPath = new Map<string, Subscription>();
  let changedPaths = new Set<string>();

  function reportLiveStatus(): void {
    const subscriptions = [...subscriptionByPath.values()];
    onLiveChange(
      subscriptions.length > 0 && subscriptions.every(({ status }) => status === 'connected'),
    );
  }

  function addSubscription(store: CloudStore, path: string): void {
    function setStatus(status: Subscription['status']): void {
      subscription.status = status;
      reportLiveStatus();
    }
    function reportChange(): void {
      changedPaths.add(path);
      onChange();
    }
    const subscription: Subscription = {
      status: 'connecting',
      unsubscribe: store.watchPath(path, {
        onChange: reportChange,
        onConnectionChange: isConnected => setStatus(isConnected ? 'connected' : 'connecting'),
        onError() {
          setStatus('failed');
          // The usual cause is lost access, which a cycle must notice.
          reportChange();
        },
      }),
    };
    subscriptionByPath.set(path, subscription);
  }

  function removeSubscriptions(isObsolete: (path: string, entry: Subscription) => boolean): void {
    for (const [path, subscription] of subscriptionByPath) {
      if (isObsolete(path, subscription)) {
        subscription.unsubscribe();
        subscriptionByPath.delete(path);
      }
    }
  }

  return {
    /** A failed listener is replaced only with `retriesFailed`, so a denial cannot cause a loop. */
    watchPaths(store: CloudStore, paths: readonly string[], retriesFailed: boolean): void {
      removeSubscriptions(
        (path, { status }) => !paths.includes(path) || (retriesFailed && status === 'failed'),
      );
      for (const path of paths) {
        if (!subscriptionByPath.has(path)) {
          addSubscription(store, path);
        }
      }
      reportLiveStatus();
    },

    unwatchAll(): void {
      removeSubscriptions(() => true);
      reportLiveStatus();
    },

    /** Returns a predicate for the changes since the previous call. An unwatched path matches. */
    takeChanges(): (path: string) => boolean {
      const unchangedPaths = new Set(
        [...subscriptionByPath]
          .filter(([path, { status }]) => status === 'connected' && !changedPaths.has(path))
          .map(([path]) => path),
      );
      changedPaths = new Set();
      return path => !listCoveringPaths(path).some(candidate => unchangedPaths.has(candidate));
    },
  };
}
