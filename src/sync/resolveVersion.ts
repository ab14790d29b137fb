import type { RecordMetadata } from '../domain/records/fields';

type EditStamp = Pick<RecordMetadata, 'updatedAt' | 'deviceId'>;
type RemoteVersion = EditStamp & Pick<RecordMetadata, 'sequence'>;
type LocalVersion = RemoteVersion & Pick<RecordMetadata, 'isDirty'>;

/**
 * `skip`: the remote version was merged before. `takeRemote`: store it as a clean row.
 * `keepLocal`: store only its `sequence`; the row stays dirty.
 */
export type Resolution = 'skip' | 'takeRemote' | 'keepLocal';

/** Orders edits by `(updatedAt, deviceId)`. */
function isLaterEdit(left: EditStamp, right: EditStamp): boolean {
  return left.updatedAt === right.updatedAt
    ? left.deviceId > right.deviceId
    : left.updatedAt > right.updatedAt;
}

/** A default record has `updatedAt` 0 until the user edits it. */
export function isSeeded({ updatedAt }: EditStamp): boolean {
  return updatedAt === 0;
}

/** A remote version with the stamp of the dirty local one is a push whose response was lost. */
export function resolveVersion(local: LocalVersion | undefined, remote: RemoteVersion): Resolution {
  if (local && remote.sequence <= local.sequence) {
    return 'skip';
  }
  return local?.isDirty && !isSeeded(local) && isLaterEdit(local, remote)
    ? 'keepLocal'
    : 'takeRemote';
}
