import {
  itemKey,
  itpAttachmentType,
  itpStageResultType,
  ncrsHolding,
  ncrsReleasing,
  newId,
  readFamily,
  refuse,
  stageResultId,
  type Countersignature,
  type ItemResultPatch,
  type Itp,
  type ItpStagePatch,
  type ItpStageResult,
  type LotStanding,
  type Witness,
} from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';
import {
  keepSignature,
  type Signature,
} from '../../../infrastructure/files/keepSignature';
import {
  creating,
  updating,
} from '../../../infrastructure/records/recordWriter';
import { startItps } from './startItps';

/** Starts one ITP, and returns its id. */
export async function startItp(
  device: Device,
  { location, ...start }: Pick<Itp, 'projectId' | 'templateId' | 'location'>,
) {
  const [itpId = ''] = await startItps(device, start, [location]);
  return itpId;
}

export type StageAsSeen = Pick<
  ItpStageResult,
  'results' | 'witness' | 'countersignatures'
> &
  Partial<Pick<ItpStageResult, 'submissions'>> & { seq: number };

/** A stage as the user has it in front of them. `seen` is absent until something is recorded. */
export interface StageInHand {
  itp: Pick<Itp, 'id' | 'projectId'> & Partial<Itp>;
  stageId: string;
  seen?: StageAsSeen | null;
  /** As the device shows them. A pass answers only these. */
  failsKnown?: LotStanding['failsKnown'];
}

const knowing = (
  { stageId, failsKnown }: StageInHand,
  results: readonly ItemResultPatch[],
): ItemResultPatch[] =>
  results.map(result =>
    failsKnown && result.outcome === 'pass'
      ? {
          ...result,
          failsKnown: failsKnown[itemKey({ ...result, stageId })] ?? {},
        }
      : result,
  );

const editOf = ({ itp, stageId, seen }: StageInHand, patch: ItpStagePatch) =>
  updating(
    itpStageResultType,
    { id: stageResultId(itp.id, stageId), seq: seen?.seq ?? 0 },
    { itpId: itp.id, stageId, templateVersion: itp.templateVersion, ...patch },
  );

/** What was still being entered when another device's signature arrived is kept as a conflict. */
export const recordResults = (
  { writer }: Device,
  stage: StageInHand,
  results: ItemResultPatch[],
) =>
  writer.commit([
    {
      ...editOf(stage, { results: knowing(stage, results) }),
      evenIfSigned: true,
    },
  ]);

export const recordWitness = (
  { writer }: Device,
  stage: StageInHand,
  witness: Witness,
) => writer.commit([editOf(stage, { witness })]);

export type Countersigner = Pick<
  Countersignature,
  'party' | 'name' | 'company' | 'role' | 'registration'
>;

/** Adds an outside party's signature or certificate. It counts only for the results whose fingerprint it `covers`. */
export async function countersign(
  { writer, files, platform }: Device,
  stage: StageInHand,
  who: Countersigner & { covers: string },
  proof: { png: string } | { certificateId: string },
) {
  const drawn = 'png' in proof;
  const countersignature = {
    ...who,
    ...(stage.itp.details?.[0] && { details: stage.itp.details }),
    id: newId(),
    signedAt: platform.now().toISOString(),
    signatureImageId: drawn
      ? await files.keep(stage.itp.projectId, 'signature', proof.png)
      : null,
    certificateId: drawn ? null : proof.certificateId,
  };
  await writer.commit([
    editOf(stage, { countersignatures: [countersignature] }),
  ]);
}

/** What a signature says of the lot's NCRs. It refuses while one of them holds the stage. */
async function ncrsSeen({ records }: Device, { itp, stageId }: StageInHand) {
  const family = await readFamily(records, itp.id);
  if (ncrsHolding(family, stageId)[0]) {
    throw refuse.notReadyToSign(
      'An NCR on this lot must be approved before this stage can be signed.',
    );
  }
  return { ncrsReleased: ncrsReleasing(family, stageId) };
}

/** Locks the stage exactly as the signer saw it. `together` counts the stages that the one signature is given for. */
export async function signStage(
  device: Device,
  stage: StageInHand,
  signature: Signature,
  together = 1,
) {
  const {
    results = [],
    witness = null,
    countersignatures = [],
    submissions,
  } = stage.seen ?? {};
  const { details } = stage.itp;
  const signed = await keepSignature(device, stage.itp.projectId, signature);
  await device.writer.commit([
    editOf(stage, {
      results: knowing(stage, results),
      witness,
      countersignatures,
      ...(details?.[0] && { details }),
      ...(await ncrsSeen(device, stage)),
      submissionSeen: submissions?.at(-1)?.id,
      ...(together > 1 && { signedTogether: together }),
      ...signed,
    }),
  ]);
}

/** Attaches a PDF, photos or both, under one title. */
export function attachToItp(
  { writer }: Device,
  { id: itpId, projectId }: Pick<Itp, 'id' | 'projectId'>,
  {
    title,
    pdfId,
    photoIds,
  }: { title: string; pdfId: string | null; photoIds: readonly string[] },
) {
  const attaching = (kind: 'pdf' | 'photo', fileId: string) =>
    creating(itpAttachmentType, { projectId, itpId, title, kind, fileId });
  return writer.commit([
    ...(pdfId ? [attaching('pdf', pdfId)] : []),
    ...photoIds.map(id => attaching('photo', id)),
  ]);
}
