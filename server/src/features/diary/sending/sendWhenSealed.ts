import {
  delayEventType,
  dispatchType,
  internalMarkType,
  letterType,
  mailType,
  projectOf,
  restorationsIn,
  sealType,
  siteInstructionType,
  stoppedByRestore,
  type Dispatch,
  type Mail,
} from '@site-records/domain';
import type { ServerContext } from '../../../context';
import type { LedgerTransaction, LedgerWatcher } from '../../../storage/ledger';
import { parcelFor } from './parcels';
import { postMail, sealsOf } from './postMail';

async function advance(
  context: ServerContext,
  tx: LedgerTransaction,
  dispatch: Dispatch,
) {
  // What was waiting when a backup was taken may have gone since.
  const restores = await restorationsIn(tx);
  if (restores.some(({ backupAt }) => dispatch.createdAt < backupAt)) {
    return tx.put(dispatchType, stoppedByRestore(dispatch));
  }
  const parcel = await parcelFor(tx, dispatch);
  if (parcel && 'sealed' in parcel) {
    const sealIds = [];
    for (const { id: recordId, pdfId } of parcel.sealed) {
      const seals = await tx.list(sealType, { by: { recordId } });
      sealIds.push(
        ...seals.flatMap(one => (one.pdfId === pdfId ? one.id : [])),
      );
    }
    await postMail(context, tx, { ...dispatch, sealIds });
  } else if (parcel) {
    tx.put(dispatchType, { ...dispatch, ...parcel });
  }
}

/** A letter counts as sent when a mail server first takes it. */
async function noteSent(tx: LedgerTransaction, letterId: string, at: string) {
  const { kind, eventId, instructionId } =
    (await tx.get(letterType, letterId)) ?? {};
  const event = eventId && (await tx.get(delayEventType, eventId));
  const name = kind === 'claim' ? 'claimSentAt' : 'noticeSentAt';
  if (event && !event[name]) {
    tx.put(delayEventType, { ...event, [name]: at });
  }
  const instruction =
    instructionId && (await tx.get(siteInstructionType, instructionId));
  if (instruction && !instruction.confirmedAt) {
    tx.put(siteInstructionType, { ...instruction, confirmedAt: at });
  }
}

const RECALLED = 'Held back, since an entry in it was marked internal.';

/** Takes back each mail that a mail server has put off, if a new mark changes what it should hold. */
async function recallOutdated(context: ServerContext, tx: LedgerTransaction) {
  for (const mail of await context.mail.unsent(tx)) {
    const dispatch = await tx.get(dispatchType, mail.aboutId);
    if (dispatch) {
      const parcel = await parcelFor(tx, dispatch);
      const held = (await sealsOf(tx, dispatch)).map(seal => seal.recordId);
      const wanted = parcel && 'sealed' in parcel ? parcel.sealed : [];
      if (!held.every(id => wanted.some(one => one.id === id))) {
        await context.mail.recall(tx, mail, RECALLED);
        tx.put(dispatchType, { ...dispatch, state: 'waiting', sealIds: [] });
      }
    }
  }
}

/** SMTP's reply to a message over the mail server's own limit. */
const TOO_LARGE = /^552\b/;

async function follow(
  context: ServerContext,
  tx: LedgerTransaction,
  { aboutId, status, reason, settledAt }: Mail,
) {
  const dispatch = settledAt && (await tx.get(dispatchType, aboutId));
  if (!dispatch || reason === RECALLED) {
    return;
  }
  if (status === 'accepted' && dispatch.letterId) {
    await noteSent(tx, dispatch.letterId, settledAt);
  }
  if (status !== 'refused') {
    return;
  }
  if (TOO_LARGE.test(reason) && !dispatch.linkToken) {
    await postMail(context, tx, dispatch, { asLink: true });
  } else {
    tx.put(dispatchType, { ...dispatch, state: 'refused', reason });
  }
}

/** Takes each waiting dispatch as far as it can go when it arrives, and again at each seal in its project. */
export const sendWhenSealed =
  (context: ServerContext): LedgerWatcher =>
  async (writes, tx) => {
    if (writes.some(({ type }) => type === internalMarkType)) {
      await recallOutdated(context, tx);
    }
    const stirred = tx
      .writes()
      .filter(
        ({ type, record }) =>
          type === dispatchType || ('pdfId' in record && record.pdfId),
      )
      .flatMap(({ type, record }) => projectOf(type, record) ?? []);
    for (const projectId of new Set(stirred)) {
      const filter = { projectId, by: { state: 'waiting' } };
      for (const dispatch of await tx.list(dispatchType, filter)) {
        await advance(context, tx, dispatch);
      }
    }
    // Read afresh, since a mail can be refused as it is queued.
    for (const { record } of tx
      .writes()
      .filter(({ type }) => type === mailType)) {
      await follow(context, tx, record as Mail);
    }
  };
