import {
  FILE_FORMATS,
  fileType,
  memberName,
  memberType,
  newId,
  PDF_LINK_DAYS,
  sealType,
  sharedFileName,
  dispatchType,
  type Dispatch,
  type RecordReader,
  type Seal,
} from '@site-records/domain';
import type { ServerContext } from '../../../context';
import { MAIL_FILE_BYTES } from '../../../mail/mailQueue';
import { documentSourceOf } from '../../../sealing/documentSource';
import type { LedgerTransaction } from '../../../storage/ledger';

export const sentPdfPath = (
  companyId: string,
  token: string,
  place: number | string,
) => `/public/sent/${companyId}/${token}/${place}`;

export const pdfName = ({ title }: Pick<Seal, 'title'>) =>
  `${sharedFileName(title)}.pdf`;

/** The seals of what a dispatch holds, in its order. */
export async function sealsOf(reader: RecordReader, { sealIds }: Dispatch) {
  const seals = [];
  for (const id of sealIds) {
    seals.push(await reader.get(sealType, id));
  }
  return seals.filter(seal => !!seal);
}

async function fitsInMail(reader: RecordReader, seals: readonly Seal[]) {
  let bytes = 0;
  for (const { pdfId } of seals) {
    bytes += (await reader.get(fileType, pdfId))?.size ?? 0;
  }
  return bytes <= MAIL_FILE_BYTES;
}

/** Queues a dispatch's mail, and notes that in the same transaction, so that no restart sends it twice. */
export async function postMail(
  { mail, settings }: ServerContext,
  tx: LedgerTransaction,
  dispatch: Dispatch,
  { asLink = false } = {},
): Promise<void> {
  const { id, companyId, projectId, name, email, createdBy } = dispatch;
  const seals = await sealsOf(tx, dispatch);
  const attached = !asLink && (await fitsInMail(tx, seals));
  if (!attached && !settings.publicUrl) {
    const reason =
      'It is too large to mail, and the server has no public address for a link. Open the client’s copy, and share that.';
    return tx.put(dispatchType, { ...dispatch, state: 'stopped', reason });
  }
  const linkToken = attached ? null : newId();
  const { company, project } = await documentSourceOf(tx.stored, dispatch);
  const sender = await tx.get(memberType, createdBy);
  const from = sender ? `${memberName(sender)} of ` : '';
  const listed = seals.map(({ title }, at) =>
    linkToken
      ? `${title}\n${settings.publicUrl}${sentPdfPath(companyId, linkToken, at + 1)}`
      : `- ${title}`,
  );
  const text = [
    `Hello ${name},`,
    `${from}${company.name} has sent you this for ${project.name}:`,
    listed.join(linkToken ? '\n\n' : '\n'),
    linkToken &&
      `It is too large to attach. Download it and keep it: a link works for ${PDF_LINK_DAYS} days.`,
    'Each PDF is sealed, so that any change to it shows.',
    sender && `To reply, write to ${sender.email}.`,
  ];
  await mail.add(tx, {
    projectId,
    to: email,
    subject: `${project.name}: ${seals[0]?.title}`,
    text: text.filter(Boolean).join('\n\n'),
    attachments: (attached ? seals : []).map(seal => ({
      filename: pdfName(seal),
      contentType: FILE_FORMATS.pdf.mediaType,
      fileId: seal.pdfId,
    })),
    aboutId: id,
    senderId: createdBy,
    toOutsider: true,
  });
  const postedAt = new Date().toISOString();
  tx.put(dispatchType, { ...dispatch, state: 'posted', linkToken, postedAt });
}
