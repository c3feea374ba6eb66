import {
  applyChange,
  asBag,
  claimsOf,
  conflictType,
  findRecordType,
  indexKeys,
  linksOf,
  memberName,
  memberType,
  refuse,
  Refusal,
  type AppliedChange,
  type Change,
  type ChangeContext,
  type ChangeReceipt,
  type EarlierChange,
  type RecordType,
  type Resent,
  type ResentOrigin,
  type SiteRecord,
  type Stamp,
} from '@site-records/domain';
import { noteFileClaims } from '../files/claims';
import type { Installation } from '../storage/database/installation';
import type { LedgerTransaction } from '../storage/ledger';
import { firstSeqOf, macOf } from './receipts';
import { repeatedAnswers } from './repeatedAnswers';
import { restoreWindow, type RestoreWindow } from './restoreWindow';

type Context = Required<ChangeContext>;

/** The push that a resent change came in. */
export interface Resending {
  tx: LedgerTransaction;
  installation: Installation;
  window: RestoreWindow;
  /** The sender's changes in it that have their final answer. */
  answered: Pick<Set<string>, 'has'>;
  /** The records on which it also brings new work, which must not wait. */
  withNewWork: ReadonlySet<string>;
}

/** Undefined unless the push has resent changes, for a company that was restored. */
export async function resendingIn(
  tx: LedgerTransaction,
  installation: Installation,
  changes: readonly Change[],
  answered: Resending['answered'],
): Promise<Resending | undefined> {
  const window = changes.some(one => one.resent) && (await restoreWindow(tx));
  const newWork = changes.filter(one => !one.resent).map(one => one.recordId);
  return window
    ? { tx, installation, window, answered, withNewWork: new Set(newWork) }
    : undefined;
}

/** The receipt, if the lost server gave it for this very change. Release 0.1.0 gave none, so after its backups the device's word is taken. */
function trustedReceipt(
  { installation, window }: Resending,
  change: Change,
  memberId: string,
) {
  const receipt = change.resent?.receipt;
  const trusted = receipt?.mac
    ? receipt.mac === macOf(installation, memberId, change, receipt)
    : !window.latest.signedReceipts && !repeatedAnswers(change)[0];
  return window.open && trusted ? receipt : undefined;
}

/** Says how the change stands to this server's values, since its own `baseSeq` counts in another epoch. */
function originOf(
  { latest, lastSeqOf }: RestoreWindow,
  { epoch }: Resent,
  baseSeq: number,
  receipt?: ChangeReceipt,
): ResentOrigin {
  if (!receipt?.mac) {
    // If its device had seen work that the backup lacks, it may never have seen the backup's values.
    const known = baseSeq <= lastSeqOf(epoch) ? baseSeq : 0;
    return { saw: ({ seq }) => seq <= known, cameBefore: () => false };
  }
  const seen = new Set(receipt.seen);
  const isNewWork = ({ first, seq }: Stamp) =>
    first === undefined && seq > (latest.lastSeq ?? 0);
  return {
    first: receipt.seq,
    firstDevice: receipt.device,
    saw: stamp => !isNewWork(stamp) && seen.has(firstSeqOf(stamp)),
    cameBefore: stamp => isNewWork(stamp) || firstSeqOf(stamp) > receipt.seq,
  };
}

/** Whose device has yet to resend this change; undefined if it is here, or cannot come. */
async function awaitedFrom(
  { tx, answered }: Resending,
  { id, by }: EarlierChange,
) {
  const here =
    answered.has(id) ||
    (await tx.trx
      .selectFrom('changes')
      .select('id')
      .where(eb => eb.and({ companyId: tx.companyId, memberId: by, id }))
      .executeTakeFirst());
  if (here) {
    return undefined;
  }
  const member = await tx.get(memberType, by);
  if (member?.status !== 'removed') {
    return member ? memberName(member) : 'a colleague';
  }
}

/** Makes a change wait until what it first came after is back. */
async function waitForTurn(
  push: Resending,
  type: RecordType,
  { recordId }: Change,
  record: SiteRecord | undefined,
  { after = [], afterSigning, afterStep }: ChangeReceipt,
): Promise<void> {
  const waitingFor = (whose: string) =>
    refuse.waitingFor(
      `${whose} to sign in, and so resend earlier work on this ${type.noun} that the restored server lacks`,
    );
  // Nobody else can resend until the team is right.
  const urgent =
    push.withNewWork.has(recordId) ||
    (type === memberType && push.window.latest.status === 'waiting');
  for (const earlier of urgent ? [] : after) {
    const whose = await awaitedFrom(push, earlier);
    if (whose) {
      throw waitingFor(whose);
    }
  }
  if (afterSigning && !(record && type.isLocked?.(record))) {
    throw waitingFor('the signer');
  }
  const { history = [] } = (record ?? {}) as { history?: { at: string }[] };
  if (afterStep && !urgent && !history.some(({ at }) => at === afterStep)) {
    throw waitingFor('a colleague');
  }
}

/** Whether the signature that the change led to came back first, in its PDF. */
function isInSignature(
  type: RecordType,
  { ledTo }: Resent,
  record?: SiteRecord,
  receipt?: ChangeReceipt,
) {
  if (!ledTo || !record || !type.isLocked?.(record)) {
    return false;
  }
  // One that came after the signature, and changed nothing, still keeps its turn.
  if (receipt?.mac && receipt.at > ledTo) {
    return false;
  }
  const { firstReceivedAt, receivedAt } = asBag(record);
  return ledTo === (firstReceivedAt ?? receivedAt);
}

/** Gives the change its old place among those that name its files, since only the first may upload one. */
async function claimFilesAsFirstSent(
  tx: LedgerTransaction,
  type: RecordType,
  { recordId, payload }: Change,
  { actor }: Context,
  { writes }: AppliedChange,
  { seq }: ChangeReceipt,
) {
  const record =
    writes.find(write => write.record.id === recordId)?.record ??
    (await tx.get(type, recordId));
  const projectId = record ? indexKeys(type, record).projectId : null;
  const claims = claimsOf(
    linksOf(type.fields, payload).files,
    projectId,
    actor,
  );
  await noteFileClaims(
    tx,
    claims.map(claim => ({ ...claim, ownOnly: false })),
    seq,
  );
}

/** What the lost server allowed may rest on work that is not back yet, such as a role or an assignment. */
export const waitingIfPatient = (patient: boolean) => (error: unknown) => {
  throw patient && error instanceof Refusal && error.status < 424
    ? new Refusal(
        424,
        'waiting',
        `${error.message} That may change as others resend their work to the restored server.`,
      )
    : error;
};

/**
 * Everything that is different for a change made before a restore. With its receipt, it waits for its turn,
 * and applies as it first did.
 */
export async function applyResent(
  push: Resending,
  change: Change,
  context: Context,
): Promise<AppliedChange> {
  const { tx, window } = push;
  const { resent, table } = change;
  const type = findRecordType(table);
  if (!type || !resent) {
    return applyChange(change, context);
  }
  const { actor, server } = context;
  const baseSeq = change.baseSeq ?? 0;
  const receipt = trustedReceipt(push, change, actor.memberId);
  const record = await tx.get(type, change.recordId);
  const inSignature = isInSignature(type, resent, record, receipt);
  if (receipt && window.patient && !inSignature) {
    await waitForTurn(push, type, change, record, receipt);
  }
  // It settles a conflict that the resent work did not make again.
  const moot =
    type === conflictType && !record && (!!receipt?.after || !window.patient);
  const restsOnLostWork = !!receipt || baseSeq > window.lastSeqOf(resent.epoch);
  const applied =
    inSignature || moot
      ? { writes: [], stamps: server.stamps, fileClaims: [] }
      : await applyChange(change, {
          ...context,
          server: {
            ...server,
            // The lost server took it from them, so they did once hold the record.
            takenSinceSeen: server.takenSinceSeen || !!receipt?.mac,
            resent: originOf(window, resent, baseSeq, receipt),
            receipt: {
              ...server.receipt,
              first: receipt && { at: receipt.at, number: receipt.number },
            },
          },
        }).catch(waitingIfPatient(window.patient && restsOnLostWork));
  if (receipt) {
    await claimFilesAsFirstSent(tx, type, change, context, applied, receipt);
  }
  return applied;
}
