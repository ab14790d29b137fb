import type { MediaStore } from '../../src/platform/MediaStore';

interface FakeMediaStore extends MediaStore {
  listPaths(): string[];
  /** Makes every operation fail with `error`; null ends the failure. */
  failOperations(error: Error | null): void;
}

export function createFakeMediaStore(): FakeMediaStore {
  const bytesByPath = new Map<string, Uint8Array>();
  let failure: Error | null = null;

  async function runOperation<Result>(operation: () => Result): Promise<Result> {
    if (failure) {
      throw failure;
    }
    return operation();
  }

  return {
    put: (path, bytes) =>
      runOperation(() => {
        bytesByPath.set(path, bytes);
      }),
    get: path => runOperation(() => bytesByPath.get(path) ?? null),
    remove: path =>
      runOperation(() =>
        [...bytesByPath.keys()]
          .filter(storedPath => storedPath === path || storedPath.startsWith(`${path}/`))
          .forEach(storedPath => bytesByPath.delete(storedPath)),
      ),
    listPaths: () => [...bytesByPath.keys()],
    failOperations(error) {
      failure = error;
    },
  };
}
