import { Refusal } from '@site-records/domain';
import { Mutex } from 'async-mutex';
import { messageOf, Unreachable } from '../api/serverApi';
import { pause } from '../pause';
import { forgetCompany } from './forgetCompany';
import { backOffMs, Lane } from './lane';
import { pullChanges } from './pullChanges';
import { pushOutbox } from './pushOutbox';
import type { SyncParts } from './syncParts';
import { hasUntriedFiles, uploadFiles } from './uploadFiles';

const POLL_MS = 3000;

/** A long pull rests this long after each save, so that the user's next tap does not wait on it. */
const GIVE_WAY_MS = 1500;

/** How the last try to reach the server went. */
export type ServerContact =
  | 'trying'
  | 'online'
  | 'offline'
  | 'failing'
  | 'signedOut'
  | 'removed'
  | 'broughtBack'
  | 'teamUnconfirmed'
  | 'outdated';

const CONTACT_BY_CODE: Partial<Record<string, ServerContact>> = {
  signed_out: 'signedOut',
  removed: 'removed',
  brought_back: 'broughtBack',
  team_unconfirmed: 'teamUnconfirmed',
  app_too_old: 'outdated',
};

function contactAfter(error: unknown): ServerContact {
  if (error instanceof Unreachable) {
    return 'offline';
  }
  const code = error instanceof Refusal ? error.code : '';
  return CONTACT_BY_CODE[code] ?? 'failing';
}

export const needsSignIn = (contact: ServerContact) =>
  contact === 'signedOut' || contact === 'broughtBack';

/** Keeps the device and the server in step. Records and files have separate queues, and records go first. */
export class SyncEngine {
  contact: ServerContact = 'trying';
  /** Why the last try failed. */
  problem: string | null = null;
  private readonly listeners = new Set<() => void>();
  private readonly records = new Lane(progressed =>
    this.syncRecords(progressed),
  );
  private readonly uploads = new Lane(progressed =>
    uploadFiles(this.parts, progressed),
  );
  private readonly downloads = new Lane(() => this.parts.files.resume());
  private cleanUps: (() => void)[] = [];
  private readonly pulling = new Mutex();
  private pulled = false;
  private savedLately = false;
  /** A push that fails, or that leaves items waiting, backs off on its own while pulls go on. */
  private push = {
    setbacks: 0,
    pollsToRest: 0,
    due: true,
    error: null as unknown,
  };

  constructor(private readonly parts: SyncParts) {}

  /** Syncs now, after every save, when the connection changes, and every few seconds while in front. */
  start(): void {
    const { db, platform } = this.parts;
    this.lanes().forEach(lane => lane.start());
    const poll = setInterval(
      () => platform.isInFront() && this.records.nudge(),
      POLL_MS,
    );
    this.cleanUps = [
      () => clearInterval(poll),
      db.onChange(changed => {
        if (changed.has('saved')) {
          this.savedLately = true;
          this.wakeWaitingItems();
          // Typing goes with the next poll, by when several pauses have become one item.
          void (changed.has('typing') || this.records.nudge());
        }
      }),
      platform.watchConnection(() => void this.syncNow()),
    ];
    this.records.nudge(true);
  }

  async stop(): Promise<void> {
    this.cleanUps.forEach(cleanUp => cleanUp());
    await Promise.all(this.lanes().map(lane => lane.stop()));
  }

  /** One try at the records alone, whatever the back-off. `contact` says how it went. */
  syncRecordsNow(): Promise<void> {
    this.push.due = true;
    return this.records.run();
  }

  /** One try at the records and the uploads, whatever the back-off. */
  async syncNow(): Promise<void> {
    await this.syncRecordsNow();
    if (this.pulled) {
      await this.uploads.run();
    }
  }

  /** No pull lands while `work` runs, so it reads a steady set of records. */
  holdRecords<T>(work: () => Promise<T>): Promise<T> {
    return this.pulling.runExclusive(work);
  }

  onContact = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private lanes(): Lane[] {
    return [this.records, this.uploads, this.downloads];
  }

  private wakeWaitingItems(): void {
    this.push.due ||= !this.push.error;
  }

  private async pushIfDue(progressed: () => void): Promise<void> {
    const { push } = this;
    if (!push.due && push.pollsToRest-- > 0) {
      return;
    }
    push.due = false;
    const setBack = await pushOutbox(this.parts, () => {
      push.setbacks = 0;
      progressed();
    }).then(
      waiting => ({ waiting, error: null }),
      (error: unknown) => ({ waiting: true, error }),
    );
    push.error = setBack.error;
    push.setbacks = setBack.waiting ? push.setbacks + 1 : 0;
    push.pollsToRest = setBack.waiting
      ? Math.floor(backOffMs(push.setbacks - 1) / POLL_MS)
      : 0;
  }

  private async giveWay(): Promise<void> {
    while (this.savedLately) {
      this.savedLately = false;
      await pause(GIVE_WAY_MS);
    }
  }

  private async syncRecords(progressed: () => void): Promise<void> {
    try {
      for (let again = true; again;) {
        this.savedLately = false;
        await this.pushIfDue(progressed);
        const { moved, restored, more } = await this.pulling.runExclusive(() =>
          pullChanges(this.parts, () => this.savedLately, progressed),
        );
        this.push.error = restored ? null : this.push.error;
        if (moved) {
          this.wakeWaitingItems();
        }
        if (more) {
          await this.giveWay();
        }
        again = restored || more;
      }
    } catch (error) {
      // The lane backs off now, and each of its tries pushes too.
      this.push.due = true;
      this.pulled = false;
      this.report(error);
      if (this.contact === 'removed') {
        await forgetCompany(this.parts);
      }
      throw error;
    }
    this.pulled = true;
    this.report(this.push.error);
    // One file's back-off must not delay a new one.
    this.uploads.nudge(await hasUntriedFiles(this.parts));
    this.downloads.nudge();
  }

  private report(error: unknown): void {
    this.contact = error ? contactAfter(error) : 'online';
    this.problem = error ? messageOf(error) : null;
    this.listeners.forEach(listener => listener());
  }
}
