import { buffer } from 'node:stream/consumers';
import { mailType, nextId, type Mail } from '@site-records/domain';
import { logFault } from '../logFault';
import type { BlobStore } from '../storage/blobStore';
import type { Database } from '../storage/database/schema';
import type { Ledger, LedgerTransaction } from '../storage/ledger';
import {
  amendMail,
  claimMail,
  DAY_MS,
  dropOldMail,
  fromNow,
  sentOutsideToday,
  type MailRow,
} from './mailRows';
import {
  isFinal,
  replyIn,
  type Attachment,
  type Message,
  type SendMail,
} from './smtp';

/** The most that a mail's files should add up to. Encoded, they stay under the 10 MB that mail servers commonly take. */
export const MAIL_FILE_BYTES = 7_000_000;

/** Text, or a stored file, which is read when the mail goes. */
export type QueuedAttachment = Omit<Attachment, 'content'> &
  ({ content: string } | { fileId: string });

interface QueuedMessage extends Omit<Message, 'attachments'> {
  attachments?: QueuedAttachment[];
}

export interface OutgoingMail extends Omit<QueuedMessage, 'id'> {
  /** Only staff who reach this project see how it went. With null, all staff do. */
  projectId: string | null;
  /** The record whose screen shows how it went. With null, no record of the mail is kept. */
  aboutId: string | null;
  /** The member on whose behalf it goes. */
  senderId: string;
  /** Mail to someone who has not joined the company counts against its daily limit. */
  toOutsider: boolean;
}

type Outcome = Pick<Mail, 'status' | 'reason'>;

const POLL_MS = 1000;
/** So that one slow address holds up no other. */
const AT_ONCE = 4;
const TRY_MS = 2 * 60_000;
/** How long stopping waits for the tries under way. One that is cut off may have arrived, and would go again. */
const STOP_MS = 10_000;
const GIVE_UP_DAYS = 3;
const REASON_LENGTH = 300;

/** A spam filter's reply can quote a link from the mail, and members read the reply. */
const PRIVATE_LINK = /[\w=-]{20,}/g;

const pauseAfter = ({ tries }: MailRow) =>
  Math.min(5000 * 3 ** (tries - 1), 30 * 60_000);

function outcomeOf(error: unknown, { queuedAt }: MailRow): Outcome {
  const reason = (replyIn(error) ?? 'The mail server did not answer.')
    .replace(PRIVATE_LINK, '…')
    .slice(0, REASON_LENGTH);
  if (isFinal(error)) {
    return { status: 'refused', reason };
  }
  logFault('Sending a mail', error);
  return queuedAt > fromNow(-GIVE_UP_DAYS * DAY_MS)
    ? { status: 'waiting', reason }
    : {
        status: 'refused',
        reason: `Tried for ${GIVE_UP_DAYS} days. ${reason}`,
      };
}

/** All outgoing mail but sign-in codes. It is kept in the database, and shared by every process there. */
export class MailQueue {
  /** The tries under way, each with what cuts it off. */
  private readonly sending = new Map<AbortController, Promise<void>>();
  private claiming: Promise<void> | undefined;
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly db: Database,
    private readonly ledger: Ledger,
    private readonly blobs: BlobStore,
    private readonly dailyLimit: number,
    /** Undefined where the server has no mail. */
    readonly send: SendMail | undefined,
  ) {}

  /** Queues a mail with the write that causes it. A `mail` record, whose id this returns, tells the sender how it goes. */
  async add(tx: LedgerTransaction, mail: OutgoingMail): Promise<string> {
    const { projectId, aboutId, senderId, toOutsider, ...message } = mail;
    const { companyId, trx } = tx;
    const [id, now] = [nextId(), fromNow(0)];
    const outcome = await this.admit(tx, toOutsider);
    const waits = outcome.status === 'waiting';
    if (aboutId) {
      tx.put(mailType, {
        ...outcome,
        id,
        companyId,
        createdBy: senderId,
        createdAt: now,
        projectId,
        to: message.to,
        subject: message.subject,
        aboutId,
        settledAt: waits ? null : now,
      });
    }
    if (waits) {
      await dropOldMail(trx, companyId);
      await trx
        .insertInto('mailQueue')
        .values({
          id,
          companyId,
          message: JSON.stringify({ ...message, id } satisfies QueuedMessage),
          toOutsider: Number(toOutsider),
          queuedAt: now,
          dueAt: now,
          tries: 0,
        })
        .execute();
      tx.afterCommit.push(this.nudge);
    }
    return id;
  }

  /** The company's mail that no mail server has taken or refused yet. */
  async unsent(tx: LedgerTransaction): Promise<Mail[]> {
    const rows = await tx.trx
      .selectFrom('mailQueue')
      .select('id')
      .where('companyId', '=', tx.companyId)
      .where('dueAt', 'is not', null)
      .execute();
    const mails = await Promise.all(rows.map(({ id }) => tx.get(mailType, id)));
    return mails.filter(mail => !!mail);
  }

  /** Stops an unsent mail. A try that is under way at this instant may still arrive. */
  async recall(tx: LedgerTransaction, mail: Mail, reason: string) {
    await tx.trx
      .updateTable('mailQueue')
      .set({ dueAt: null, message: '' })
      .where('id', '=', mail.id)
      .execute();
    const settledAt = fromNow(0);
    tx.put(mailType, { ...mail, status: 'refused', reason, settledAt });
  }

  start(): void {
    if (this.send) {
      this.timer = setInterval(this.nudge, POLL_MS);
    }
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    this.timer = undefined;
    await this.claiming;
    const cutOff = () => [...this.sending.keys()].forEach(one => one.abort());
    const patience = setTimeout(cutOff, STOP_MS);
    await Promise.all(this.sending.values());
    clearTimeout(patience);
  }

  private async admit(
    { trx, companyId }: LedgerTransaction,
    toOutsider: boolean,
  ): Promise<Outcome> {
    const { send, dailyLimit } = this;
    if (!send) {
      return { status: 'no_server', reason: 'This server sends no mail.' };
    }
    if (toOutsider && (await sentOutsideToday(trx, companyId)) >= dailyLimit) {
      const reason = `A company can mail ${dailyLimit} outsiders in a day. Send it again tomorrow.`;
      return { status: 'refused', reason };
    }
    return { status: 'waiting', reason: '' };
  }

  private readonly nudge = () => {
    this.claiming ??= this.claimAll()
      .catch(error => logFault('Reading the mail queue', error))
      .finally(() => (this.claiming = undefined));
  };

  private async claimAll(): Promise<void> {
    while (this.timer && this.sending.size < AT_ONCE) {
      const row = await claimMail(this.db, TRY_MS + STOP_MS);
      if (!row) {
        return;
      }
      const limit = new AbortController();
      const timer = setTimeout(() => limit.abort(), TRY_MS);
      const attempt = this.attempt(row, limit.signal)
        .then(outcome => this.record(row, outcome))
        .catch(error => logFault('Recording a mail', error))
        .finally(() => {
          clearTimeout(timer);
          this.sending.delete(limit);
          this.nudge();
        });
      this.sending.set(limit, attempt);
    }
  }

  private async withFiles({ companyId, message }: MailRow): Promise<Message> {
    const { attachments = [], ...rest }: QueuedMessage = JSON.parse(message);
    const filled = attachments.map(async one => ({
      filename: one.filename,
      contentType: one.contentType,
      content:
        'content' in one
          ? one.content
          : await buffer(await this.blobs.read({ companyId, id: one.fileId })),
    }));
    return { ...rest, attachments: await Promise.all(filled) };
  }

  private async attempt(row: MailRow, signal: AbortSignal): Promise<Outcome> {
    try {
      await this.send?.(await this.withFiles(row), signal);
      return { status: 'accepted', reason: '' };
    } catch (error) {
      return outcomeOf(error, row);
    }
  }

  private record(row: MailRow, outcome: Outcome): Promise<void> {
    const waits = outcome.status === 'waiting';
    return this.ledger.write(row.companyId, async tx => {
      const mail = await tx.get(mailType, row.id);
      const stillOurs = await amendMail(
        tx.trx,
        row,
        waits
          ? { dueAt: fromNow(pauseAfter(row)) }
          : { dueAt: null, message: '' },
      );
      if (mail && stillOurs && (!waits || mail.reason !== outcome.reason)) {
        const settledAt = waits ? null : fromNow(0);
        tx.put(mailType, { ...mail, ...outcome, settledAt });
      }
    });
  }
}
