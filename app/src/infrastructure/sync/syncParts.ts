import type { Actor } from '@site-records/domain';
import type { ServerApi } from '../api/serverApi';
import type { LocalDatabase } from '../database/localDatabase';
import type { FileShelf } from '../files/fileShelf';
import type { FileTransfers } from '../files/fileTransfers';
import type { FileVault, Platform } from '../platform';
import type { Notifier } from './notifier';

/** What syncing works with. */
export interface SyncParts {
  db: LocalDatabase;
  api: ServerApi;
  vault: FileVault;
  files: FileShelf;
  transfers: FileTransfers;
  platform: Platform;
  notifier: Notifier;
  actor: Actor;
  /** Made once for each device database. */
  deviceId: string;
}
