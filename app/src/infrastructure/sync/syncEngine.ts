import { Refusal } from '@site-records/domain';
import { Unreachable } from '../api/serverApi';
import { Lane } from './lane';
import { pullChanges } from './pullChanges';
import { pushOutbox } from './pushOutbox';
import type { SyncParts } from './syncParts';
import { uploadFiles } from './uploadFiles';

const POLL_MS = 3000;

/** How the last try to reach the server went. */
export type ServerContact =
  'trying' | 'online' | 'offline' | 'failing' | 'signedOut';

function contactAfter(error: unknown): ServerContact {
  if (error instanceof Unreachable) {
    return 'offline';
  }
  return error instanceof Refusal && error.status === 401
    ? 'signedOut'
    : 'failing';
}

/** Keeps the device and the server in step. Records and files have separate queues, and records go first. */
export class SyncEngine {
  contact: ServerContact = 'trying';
  private readonly listeners = new Set<() => void>();
  private readonly records = new Lane(() => this.syncRecords());
  private readonly files = new Lane(() => uploadFiles(this.parts));
  private cleanUps: (() => void)[] = [];

  constructor(private readonly parts: SyncParts) {}

  /** Syncs now, after every save, when the connection changes, and every few seconds while in front. */
  start(): void {
    const { db, platform } = this.parts;
    this.records.start();
    this.files.start();
    const poll = setInterval(
      () => platform.isInFront() && this.records.nudge(),
      POLL_MS,
    );
    this.cleanUps = [
      () => clearInterval(poll),
      db.onChange(changed => changed.has('saved') && this.records.nudge()),
      platform.watchConnection(() => void this.syncNow()),
    ];
    this.records.nudge();
  }

  async stop(): Promise<void> {
    this.cleanUps.forEach(cleanUp => cleanUp());
    await Promise.all([this.records.stop(), this.files.stop()]);
  }

  /** One try at everything, whatever the back-off. `contact` says how it went. */
  async syncNow(): Promise<void> {
    await this.records.run();
    if (this.contact === 'online') {
      await this.files.run();
    }
  }

  onContact = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private async syncRecords(): Promise<void> {
    try {
      await pushOutbox(this.parts);
      await pullChanges(this.parts);
    } catch (error) {
      this.report(contactAfter(error));
      throw error;
    }
    this.report('online');
    this.files.nudge();
  }

  private report(contact: ServerContact): void {
    this.contact = contact;
    this.listeners.forEach(listener => listener());
  }
}
