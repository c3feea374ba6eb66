import {
  fileType,
  itpStageResultType,
  missingPhotosType,
  readVersion,
  stageNumberIn,
  stageWith,
  tallyResults,
  wordingOf,
  type Itp,
  type ItpStageResult,
  type RecordReader,
} from '@site-records/domain';
import {
  readDefectsOn,
  readHeldAgainst,
  readUnseenFails,
  signersOwnWork,
} from '../../sealing/documents/heldAgainst';
import { readCorrection } from './correction';
import { detailsChanged } from './detailsChanged';
import { readLot, type Inspection, type Lot } from './itpLot';
import { failsSetAside, readVersionHeld } from './otherVersions';
import { readNotices, readOpenConditions } from './releases/noticeBlocks';
import { readVerification } from './verification';
import { readStageNcrs } from './results/stageNcrs';

/** The certificates on a signed stage that the server does not hold, and why. */
async function certificatesLacking(
  { id: recordId, countersignatures }: ItpStageResult,
  reader: RecordReader,
) {
  const lacking = [];
  for (const { party, certificateId: id } of countersignatures) {
    const file = id ? await reader.get(fileType, id) : undefined;
    if (id && (file?.refused || !file?.uploaded)) {
      const declared = await reader.list(missingPhotosType, {
        by: { recordId },
      });
      lacking.push({
        party,
        refused: !!file?.refused,
        declaredMissing: declared.some(one => one.fileIds.includes(id)),
      });
    }
  }
  return lacking;
}

async function earlierStage(
  itp: Itp,
  { stage, result }: Inspection['stages'][number],
  reader: RecordReader,
) {
  const done = result?.locked ? result : undefined;
  return {
    title: stage.title,
    holdPoint: stage.holdPoint,
    signedAt: done?.signedAt ?? null,
    failedItems: done ? tallyResults(done.results).fail : 0,
    unseenFails:
      done && stage.holdPoint
        ? (await readUnseenFails(reader, done)).length
        : 0,
    certificatesLacking: done ? await certificatesLacking(done, reader) : [],
    versionHeld: done ? await readVersionHeld(reader, itp, stage, done) : null,
  };
}

/** The lot's failed items and open defects, but for those that this stage's own pages show. */
function openOnLot({ family, lotFailures }: Lot, signed: ItpStageResult) {
  const isOwn = (itpId: string | null, stageId: string | null) =>
    itpId === signed.itpId && stageId === signed.stageId;
  const failures = lotFailures.flatMap(({ stageId, itemId, fails }) => {
    const fail = fails.find(
      one => !one.clearedBy && (one.test || !isOwn(one.itpId, stageId)),
    );
    const { itp, wordings = [] } =
      family.find(one => one.itp.id === fail?.itpId) ?? {};
    const stage = stageWith(wordings, { stageId, itemId });
    const item = stage?.items[0];
    return itp && stage && item
      ? [
          {
            reference: itp.reference,
            stage: stage.title,
            item: item.text,
            unseenBySigner: !!fail?.unseen,
          },
        ]
      : [];
  });
  const defects = family
    .flatMap(one => one.defects)
    .filter(one => one.status !== 'closed')
    .filter(one => !isOwn(one.sourceItpId, one.sourceStageId))
    .map(({ id, title, status }) => ({ id, title, status }));
  return { failures, defects };
}

/** What the server holds around a signed stage now. No device's clock chooses any of it. */
export async function stageContext(
  signed: ItpStageResult,
  reader: RecordReader,
  timeZone: string,
) {
  const lot = await readLot(reader, signed.itpId);
  const { itp, stages } = lot.first;
  const index = itp.stages.findIndex(({ id }) => id === signed.stageId);
  const stage = itp.stages[index];
  if (!stage) {
    throw new Error(`The ITP of stage ${signed.id} has no such stage.`);
  }
  const earlierStages = await Promise.all(
    stages.slice(0, index).map(one => earlierStage(itp, one, reader)),
  );
  const defects = (await readDefectsOn(reader, { sourceItpId: itp.id })).filter(
    one => one.sourceStageId === stage.id,
  );
  const previous = lot.family.find(
    one => one.itp.id === itp.previousItpId,
  )?.itp;
  const { id, reference, location, templateId } = itp;
  const signedIn =
    signed.templateVersion &&
    (await readVersion(reader, templateId, signed.templateVersion));
  const { name, templateVersion, documentNumber, revision, parties } = signedIn
    ? wordingOf(signedIn)
    : itp;
  const context = {
    itp: {
      id,
      reference,
      name,
      location,
      templateId,
      templateVersion,
      documentNumber,
      revision,
      parties,
    },
    stage,
    stageNumber: stageNumberIn(lot.lines, lot.first.line, stage.id),
    stageCount: itp.stages.length,
    earlierStages,
    ...(await readHeldAgainst(reader, itpStageResultType, signed, defects)),
    detailsChanged: detailsChanged(signed),
    openOnLot: openOnLot(lot, signed),
    conditions: await readOpenConditions(reader, lot.outstanding),
    requests: await readNotices(
      reader,
      itp.id,
      request => request.stageId === stage.id,
      signed.countersignatures.map(one => one.id),
    ),
    ncrs: await readStageNcrs(reader, signed),
    versionHeld: await readVersionHeld(reader, itp, stage, signed),
    failsSetAside: failsSetAside(lot.first),
    verification: await readVerification(reader, stage, signed),
    corrects: await readCorrection(reader, { itp, stage }, signed, timeZone),
    reinspectionOf:
      previous && !itp.correction
        ? {
            id: previous.id,
            reference: previous.reference,
            location: previous.location,
            reason: itp.reinspectionReason,
            scope: itp.reinspectionScope,
          }
        : null,
  };
  const began = { what: 'this ITP was started', at: itp.createdAt };
  const releases = earlierStages.flatMap(({ holdPoint, signedAt: at }, i) =>
    at && (holdPoint || (stage.holdPoint && i === index - 1))
      ? [{ what: `stage ${i + 1} was signed`, at }]
      : [],
  );
  const follows = [began, ...releases, ...signersOwnWork(signed, defects)];
  return { context, began, follows };
}

export type StageContext = Awaited<ReturnType<typeof stageContext>>['context'];
