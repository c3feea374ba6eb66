import {
  clientCopyOf,
  clientCopyType,
  diarySignoffType,
  findRecordType,
  internalMarkType,
  internalSubjects,
  linksOf,
  missingPhotosType,
  ncrType,
  phoneRemover,
  readWorkersPhones,
  releaseRequestType,
  type ClientCopy,
  type DiaryRange,
  type DiarySignoff,
  type Ncr,
  type RecordReader,
  type Withheld,
} from '@site-records/domain';
import type { DocumentSource } from '../../../sealing/sealable';
import type { LedgerTransaction } from '../../../storage/ledger';

export type Internal = Required<Pick<Withheld, 'subjects' | 'photoIds'>>;

/** What a project has marked internal, with its photos. */
export async function readInternal(
  reader: RecordReader,
  projectId: string,
): Promise<Internal> {
  const marks = await reader.list(internalMarkType, { projectId });
  const subjects = new Set(internalSubjects(marks));
  const photoIds = new Set<string>();
  for (const { table, recordId, internal, part } of marks) {
    const type = findRecordType(table);
    const record =
      internal && !part && type && (await reader.get(type, recordId));
    for (const file of record ? linksOf(type.fields, record).files : []) {
      if (file.fileKinds.includes('photo')) {
        photoIds.add(file.id);
      }
    }
    // An NCR's approval by link is in the diary through its request.
    if (record && type === ncrType) {
      const by = { itpId: (record as Ncr).itpId };
      (await reader.list(releaseRequestType, { by }))
        .filter(({ ncrId }) => ncrId === recordId)
        .forEach(({ id }) => subjects.add(id));
    }
  }
  return { subjects, photoIds };
}

/** What a report leaves out. One is made to be passed on, so it holds nothing internal unless asked. */
export const leftOutOf = async (
  { withInternal }: DiaryRange,
  { reader, project }: DocumentSource,
): Promise<Internal> =>
  withInternal
    ? { subjects: new Set(), photoIds: new Set() }
    : readInternal(reader, project.id);

/** All that a project keeps from its client, as things stand. `dates` are the days that are to be told of. */
export async function readWithheld(
  reader: RecordReader,
  projectId: string,
  dates: readonly string[],
): Promise<Required<Withheld>> {
  const phones = await readWorkersPhones(reader, projectId, dates);
  return {
    ...(await readInternal(reader, projectId)),
    removePhones: phoneRemover(phones),
  };
}

/** The files that these sign-offs were sealed without. */
export async function lostFilesOf(
  reader: RecordReader,
  signoffIds: readonly string[],
) {
  const lost: string[] = [];
  for (const recordId of signoffIds) {
    const declared = await reader.list(missingPhotosType, { by: { recordId } });
    lost.push(...declared.flatMap(one => one.fileIds));
  }
  return lost;
}

export async function signoffsOf(reader: RecordReader, ids: readonly string[]) {
  const found = [];
  for (const id of ids) {
    found.push(await reader.get(diarySignoffType, id));
  }
  return found.filter(signoff => !!signoff);
}

/** What the client may now have of a sealed sign-off: the copy that is already held, or else one that is not yet saved. */
export async function currentCopy(
  reader: RecordReader,
  signoff: DiarySignoff,
  withheld: Required<Withheld>,
): Promise<ClientCopy> {
  const lost = await lostFilesOf(reader, [signoff.id, ...signoff.follows]);
  const copy = clientCopyOf(
    signoff,
    await signoffsOf(reader, signoff.follows),
    { ...withheld, photoIds: new Set([...withheld.photoIds, ...lost]) },
    new Date().toISOString(),
  );
  return (await reader.get(clientCopyType, copy.id)) ?? copy;
}

/** Saving a copy has it sealed. Returns the first that has yet to be. */
export async function firstUnsealed(
  tx: LedgerTransaction,
  copies: readonly ClientCopy[],
) {
  for (const copy of copies) {
    if (!(await tx.get(clientCopyType, copy.id))) {
      tx.put(clientCopyType, copy);
    }
  }
  return copies.find(copy => !copy.pdfId);
}
