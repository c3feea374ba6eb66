import {
  dotted,
  failedItems,
  itemKey,
  itpStageResultType,
  knewOf,
  LIMITS,
  ncrFingerprint,
  ncrType,
  newId,
  readFamily,
  readNcrFindings,
  stageNumberIn,
  stageResultId,
  stagesSignedOn,
  testFindingText,
  testResultType,
  testTitle,
  type Failure,
  type Itp,
  type Ncr,
} from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';
import {
  keepSignature,
  type Signature,
} from '../../../infrastructure/files/keepSignature';
import type {
  LocalRecords,
  Seen,
} from '../../../infrastructure/records/localRecords';
import { defectFor } from './defectFor';
import { readItp, readStanding } from './readItps';

/** What was found on a failed item, for a new NCR to start with. */
async function readFound(
  records: LocalRecords,
  itp: Itp,
  failure: Failure,
  stageNumber: number,
) {
  const { stageId, itemId } = failure;
  const items = itp.stages.find(({ id }) => id === stageId)?.items ?? [];
  const item = items.find(({ id }) => id === itemId);
  const lines: string[] = [];
  const photoIds: string[] = [];
  for (const fail of failure.fails.filter(one => !one.clearedBy)) {
    const test = fail.test && (await records.get(testResultType, fail.test.id));
    if (test) {
      lines.push(`${testTitle(test)}: ${testFindingText(test)}`);
    } else if (item) {
      const stage = await records.get(
        itpStageResultType,
        stageResultId(fail.itpId, stageId),
      );
      const found =
        fail.unseen ?? stage?.results.find(one => one.itemId === itemId);
      lines.push(dotted(defectFor(item, found).title, found?.note));
      photoIds.push(...(found?.photoIds ?? []));
    }
  }
  return {
    stageId,
    itemId,
    label: item
      ? `${stageNumber}.${items.indexOf(item) + 1} ${item.text}`
      : 'An item of another version',
    description: [...lines.join('\n')].slice(0, LIMITS.textCharacters).join(''),
    photoIds: [...new Set(photoIds)].slice(0, LIMITS.itemPhotos),
  };
}

/** An ITP's failed items, any of which an NCR can be raised on. */
export async function readNcrSources(records: LocalRecords, itpId: string) {
  const { itp } = (await readItp(records, itpId)) ?? {};
  const lot = await readStanding(records, itpId);
  if (!itp || !lot) {
    return null;
  }
  const failed = [];
  for (const failure of failedItems(lot.outstanding)) {
    failed.push({
      ...(await readFound(
        records,
        itp,
        failure,
        stageNumberIn(lot.family, lot.line, failure.stageId),
      )),
      failsKnown: lot.failsKnown[itemKey(failure)] ?? {},
    });
  }
  return { itp, failed };
}

export type NcrSources = NonNullable<
  Awaited<ReturnType<typeof readNcrSources>>
>;

/** Returns its id. */
export async function raiseNcr(
  { writer, records }: Device,
  ncr: Pick<Ncr, 'itpId' | 'description'> &
    Partial<
      Pick<
        Ncr,
        | 'stageId'
        | 'itemId'
        | 'failsKnown'
        | 'photoIds'
        | 'cause'
        | 'disposition'
        | 'proposal'
      >
    >,
) {
  const signedStageIds = stagesSignedOn(await readFamily(records, ncr.itpId));
  return writer.create(ncrType, { ...ncr, signedStageIds });
}

/** What an NCR is about, and the Fails on its item that it leaves out. */
export async function readNcrContext(records: LocalRecords, id: string) {
  const ncr = await records.get(ncrType, id);
  const findings = ncr && (await readNcrFindings(records, ncr));
  const lot = ncr && (await readStanding(records, ncr.itpId));
  if (!ncr || !findings || !lot) {
    return null;
  }
  const failure = lot.lotFailures.find(
    one => one.stageId === ncr.stageId && one.itemId === ncr.itemId,
  );
  const covering = lot.family.flatMap(line => line.ncrs ?? []);
  const leftOut = (failure?.fails ?? []).filter(
    fail =>
      !fail.clearedBy &&
      !covering.some(
        one =>
          one.itemId === ncr.itemId &&
          one.stageId === ncr.stageId &&
          knewOf(one.failsKnown, fail),
      ),
  );
  return {
    ...findings,
    leftOut: leftOut.length,
    failsKnown: (failure && lot.failsKnown[itemKey(failure)]) ?? {},
  };
}

/** Approves or refuses the NCR as `seen`. If it has changed since, the decision is kept and counts for nothing. */
export async function decideNcr(
  { writer, files }: Device,
  seen: Seen<Ncr>,
  { approved, note }: { approved: boolean; note: string },
  { signerName: name, png }: Signature,
) {
  const signatureImageId = await files.keep(seen.projectId, 'signature', png);
  const covers = ncrFingerprint(seen);
  await writer.update(ncrType, seen, {
    decisions: [
      { id: newId(), name, approved, note, signatureImageId, covers },
    ],
  });
}

/** Locks the NCR as its signer saw it. */
export async function closeNcr(
  device: Device,
  seen: Seen<Ncr>,
  signature: Signature,
) {
  const { description, cause, disposition, proposal, action, decisions } = seen;
  const { photoIds, evidencePhotoIds, evidencePdfIds } = seen;
  await device.writer.update(ncrType, seen, {
    ...{ description, cause, disposition, proposal, action, decisions },
    ...{ photoIds, evidencePhotoIds, evidencePdfIds },
    ...(await keepSignature(device, seen.projectId, signature)),
  });
}
