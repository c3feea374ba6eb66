import {
  asBag,
  companyType,
  FILE_FORMATS,
  fileType,
  grouped,
  linkWorks,
  nameOfMember,
  projectType,
  recordTypeOf,
  releaseRequestType,
  requestStanding,
  restorationType,
  sealType,
  sharedFileName,
  type RecordType,
  type RecordWrite,
  type ReleaseRequest,
  type Restoration,
  type Seal,
  type SiteRecord,
} from '@site-records/domain';
import type { ServerContext } from '../../../context';
import { MAIL_FILE_BYTES } from '../../../mail/mailQueue';
import type { LedgerTransaction, LedgerWatcher } from '../../../storage/ledger';
import { linkPath } from './links';
import {
  cancellationMail,
  noticeMail,
  sealedCopyMail,
  type Notice,
  type Occasion,
} from './noticeMail';
import { readSubject } from './readSubject';
import { inLotOrder } from './visit';

interface Mailing {
  context: ServerContext;
  tx: LedgerTransaction;
}

const written = <R extends SiteRecord>(
  writes: readonly RecordWrite[],
  type: RecordType,
) => writes.filter(one => one.type === type).map(one => one.record as R);

const byLink = (requests: readonly ReleaseRequest[]) =>
  grouped(
    requests.filter(one => one.email),
    one => one.linkId,
  );

/** A request's Host header is the sender's to choose, so a mailed link goes only to the address that the operator set. */
function mailedUrl({ context, tx }: Mailing, linkId: string) {
  const origin = context.mailOrigin();
  const link = { companyId: tx.companyId, linkId, sharedBy: null };
  return origin && origin + linkPath(context.installation, link);
}

/** Mails whoever these requests of one link are to. The screen shows how mail about the `linkId` went. */
async function mailAbout(
  { context, tx }: Mailing,
  some: readonly ReleaseRequest[],
  about: 'linkId' | 'id',
  write: (notice: Notice) => ReturnType<typeof noticeMail>,
) {
  const [first, ...rest] = inLotOrder(some);
  const company = await tx.get(companyType, tx.companyId);
  const project = first && (await tx.get(projectType, first.projectId));
  if (first?.email && company && project && project.status !== 'deleted') {
    const sender = await nameOfMember(tx, first.createdBy);
    return context.mail.add(tx, {
      ...write({ company, project, sender, requests: [first, ...rest] }),
      to: first.email,
      projectId: project.id,
      aboutId: first[about],
      senderId: first.createdBy,
      toOutsider: true,
    });
  }
}

const isAwaited = (request: ReleaseRequest) =>
  ['waiting', 'refused', 'changed'].includes(
    requestStanding(request, new Date().toISOString()),
  );

async function mailNotice(
  mailing: Mailing,
  requests: readonly ReleaseRequest[],
  occasion: Occasion,
) {
  const awaited = requests.filter(isAwaited);
  const url = awaited[0] && mailedUrl(mailing, awaited[0].linkId);
  const mailId = await mailAbout(mailing, awaited, 'linkId', notice =>
    noticeMail(notice, occasion, url),
  );
  for (const one of awaited) {
    const linkMailed = one.linkMailed || !!url;
    if (mailId && (!one.mailedAt || linkMailed !== one.linkMailed)) {
      const mailIds = [...one.mailIds, mailId];
      mailing.tx.put(releaseRequestType, { ...one, linkMailed, mailIds });
    }
  }
}

async function mailChanges(mailing: Mailing, changed: ReleaseRequest[]) {
  const { tx } = mailing;
  const now = new Date().toISOString();
  for (const [linkId, some] of byLink(changed)) {
    const [made, cancelled]: [ReleaseRequest[], ReleaseRequest[]] = [[], []];
    let reminded = false;
    for (const one of some) {
      const before = await tx.stored.get(releaseRequestType, one.id);
      if (!before) {
        made.push(one);
      } else if (one.cancelled && !before.cancelled) {
        const ahead = (one.inspectAt ?? now) >= now;
        cancelled.push(...(ahead && before.status === 'open' ? [one] : []));
      } else {
        reminded ||= one.reminders.length > before.reminders.length;
      }
    }
    const onLink = () => tx.list(releaseRequestType, { by: { linkId } });
    if (made[0]) {
      await mailNotice(mailing, made, 'first');
    } else if (reminded) {
      const all = await onLink();
      const told = all.some(one => one.mailedAt);
      await mailNotice(mailing, all, told ? 'reminder' : 'first');
    }
    if (cancelled[0]) {
      const whole = (await onLink()).every(one => one.cancelled);
      await mailAbout(mailing, cancelled, 'id', notice =>
        cancellationMail(notice, whole),
      );
    }
  }
}

/** Nobody holds a copy of an answer that came after the backup, so each party that is still awaited is told. */
async function mailAfterRestore(mailing: Mailing, restore: Restoration) {
  const { tx } = mailing;
  const before = await tx.stored.get(restorationType, restore.id);
  if (before?.status === 'waiting' && restore.status === 'confirmed') {
    const all = await tx.stored.list(releaseRequestType);
    for (const some of byLink(all).values()) {
      await mailNotice(mailing, some, 'restored');
    }
  }
}

/** Sends the sealed PDF to each party that released or answered. */
async function mailSealedCopy(mailing: Mailing, seal: Seal) {
  const { tx } = mailing;
  const { table, recordId, pdfId, title } = seal;
  const record = await tx.get(recordTypeOf(table), recordId);
  const { itpId } = asBag(record ?? {});
  if (typeof itpId !== 'string') {
    return;
  }
  const all = await tx.list(releaseRequestType, { by: { itpId } });
  const told = new Set<string | null>();
  for (const request of all) {
    const { email, answers, releasedAt, cancelled } = request;
    const tookPart = !!answers[0] || (!!releasedAt && !cancelled);
    const subject =
      tookPart && !told.has(email) && (await readSubject(tx, request));
    if (!subject || subject.pdfId !== pdfId) {
      continue;
    }
    told.add(email);
    const { size = Infinity } = (await tx.get(fileType, pdfId)) ?? {};
    const filename = `${sharedFileName(title)}.pdf`;
    const contentType = FILE_FORMATS.pdf.mediaType;
    const attachments =
      size <= MAIL_FILE_BYTES ? [{ filename, contentType, fileId: pdfId }] : [];
    const atLink = answers[0] && linkWorks(request, seal.sealedAt);
    const url = atLink ? mailedUrl(mailing, request.linkId) : undefined;
    await mailAbout(mailing, [request], 'id', notice =>
      sealedCopyMail(notice, { attachments, url }),
    );
  }
}

/** All the mail that an outside party gets. */
export const mailNotices =
  (context: ServerContext): LedgerWatcher =>
  async (writes, tx) => {
    const mailing = { context, tx };
    await mailChanges(mailing, written(writes, releaseRequestType));
    for (const restore of written<Restoration>(writes, restorationType)) {
      await mailAfterRestore(mailing, restore);
    }
    for (const seal of written<Seal>(writes, sealType)) {
      await mailSealedCopy(mailing, seal);
    }
  };
