import type { Actor } from '@site-records/domain';
import type { Link } from '../api/link';
import type { ServerApi } from '../api/serverApi';
import type { LocalDatabase } from '../database/localDatabase';
import type { FileService } from '../files/fileService';
import type { FileTransfers } from '../files/fileTransfers';
import type { FileStorage, Platform } from '../platform';
import type { Notifier } from './notifier';

/** What syncing works with. */
export interface SyncParts {
  db: LocalDatabase;
  api: ServerApi;
  link: Link;
  storage: FileStorage;
  files: FileService;
  transfers: FileTransfers;
  platform: Platform;
  notifier: Notifier;
  actor: Actor;
  installId: string;
}
