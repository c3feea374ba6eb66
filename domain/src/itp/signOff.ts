import { refuse } from '../errors';
import { projectType, type Project } from '../projects';
import {
  field,
  timeZoneSchema,
  type RuleContext,
  type ValuesOf,
} from '../records';

const projectFields = {
  name: field.text('Project name'),
  siteAddress: field.note('Site address', { long: false }),
  timeZone: field.data<string>('Time zone', timeZoneSchema),
};

/** What a signer was shown, if the project has ever had that value. Otherwise, the one that it has. */
export function asShown(
  project: Project,
  name: keyof typeof projectFields,
  shown?: string,
): string {
  const former = (project.edits ?? []).find(
    ({ path, was }) => path === name && (was ?? '') === shown,
  );
  return (former && shown) ?? project[name];
}

/** The fields of anything that is signed, locked and then sealed as a PDF. */
export const signOffFields = {
  locked: field.flag('Locked'),
  signerName: field.text('Signer name').optional(),
  /** The device's time. */
  signedAt: field.instant('Signed').optional(),
  signatureImageId: field.file('Signature', 'signature').optional(),
  /** As the signer's device showed it. The PDF keeps to it, whatever is changed before sealing. */
  projectAsSigned: field.group('Project as signed', projectFields).sparse(),
  signedBy: field.member('Signed by').optional().serverSet(),
  receivedAt: field.instant('Received by server').optional().serverSet(),
  firstReceivedAt: field
    .instant('First received, before a restore')
    .optional()
    .serverSet(),
  device: field.text('Device').optional().serverSet(),
  clockSkewMs: field.number('Device clock ahead (ms)').optional().serverSet(),
  pdfId: field.file('PDF', 'pdf').optional().serverSet(),
};

export type SignOff = ValuesOf<typeof signOffFields>;

/** Checks that a signature is whole or absent, and notes who sent it and when it arrived. */
export async function witnessSignOff<R extends SignOff & { projectId: string }>(
  record: R,
  {
    actor,
    receipt,
    reader,
  }: Pick<RuleContext<R>, 'actor' | 'receipt' | 'reader'>,
): Promise<R> {
  const parts = [record.signerName, record.signedAt, record.signatureImageId];
  if (parts.some(part => (part !== null) !== record.locked)) {
    throw refuse.notReadyToSign(
      'Signing takes locked, signerName, signedAt and signatureImageId together.',
    );
  }
  if (!record.locked) {
    return record;
  }
  const project = await reader.get(projectType, record.projectId);
  const shown = record.projectAsSigned;
  return {
    ...record,
    projectAsSigned: project && {
      name: asShown(project, 'name', shown?.name),
      siteAddress: asShown(project, 'siteAddress', shown?.siteAddress),
      timeZone: asShown(project, 'timeZone', shown?.timeZone),
    },
    signedBy: actor.memberId,
    receivedAt: receipt?.at ?? null,
    firstReceivedAt: receipt?.first?.at ?? null,
    device: receipt?.device ?? null,
    clockSkewMs: receipt?.clockSkewMs ?? null,
  };
}
