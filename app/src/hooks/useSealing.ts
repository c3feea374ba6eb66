import {
  filesToSeal,
  fileType,
  memberName,
  memberType,
  missingPhotosType,
  MOST_DECLARED,
  RECORD_TYPES,
  sealedFilesText,
  sealType,
  type FileLink,
  type SealTrouble,
  type SignOff,
} from '@site-records/domain';
import { useQuery } from '@tanstack/react-query';
import { describeFile } from '../infrastructure/files/fileService';
import type { LocalRecords } from '../infrastructure/records/localRecords';
import { keyFor } from './queryKeys';
import { useDevice } from './useDevice';
import { useRead } from './useRead';
import { useMay, useRecord, useRecordList } from './useRecords';

export type Signed = SignOff & { id: string; projectId: string };

const ASK_EVERY_MS = 5000;

/** The files of a record that has no PDF yet, but for those declared missing. */
async function readFiles(records: LocalRecords, recordId: string | null) {
  if (!recordId) {
    return [];
  }
  const links: FileLink[] = [];
  for (const type of RECORD_TYPES.filter(one => 'pdfId' in one.fields)) {
    const record = await records.get(type, recordId);
    links.push(...(record ? filesToSeal(type, record) : []));
  }
  const declared = await records.list(missingPhotosType, {
    by: { recordId },
  });
  const excused = new Set(declared.flatMap(one => one.fileIds));
  return Promise.all(
    links
      .filter(({ id }) => !excused.has(id))
      .map(async ({ id, fileKinds: [kind = 'photo'] }) => ({
        id,
        kind,
        refused: (await records.get(fileType, id))?.refused,
        uploaded: (await describeFile(records, id))?.uploaded ?? false,
        uploadingHere: (await records.ownFile(id))?.state === 'pending',
      })),
  );
}

type Files = Awaited<ReturnType<typeof readFiles>>;

function waitingText(awaited: Files, damaged: Files, failures: number) {
  const refused = awaited.filter(file => file.refused);
  if (refused.length > 0) {
    return `The server refused ${sealedFilesText(refused)}. ${refused[0]?.refused} An admin can have it sealed without.`;
  }
  if (awaited.length > 0) {
    const from = awaited.every(file => file.uploadingHere)
      ? 'this device'
      : 'another device';
    return `Waiting for ${sealedFilesText(awaited)} to upload from ${from}.`;
  }
  if (damaged.length > 0) {
    return `The server’s copy of ${sealedFilesText(
      damaged,
    )} is lost or damaged. Ask its operator to restore from a backup, or an admin can have it sealed without.`;
  }
  return failures > 0
    ? 'The server could not make it, and will try again.'
    : 'The server is making it.';
}

/** A signed record's seal or, until it has one, what that is waiting for. */
export function useSealing(signed: Signed) {
  const { id, projectId, pdfId, receivedAt, signedBy, signerName } = signed;
  const { api, writer } = useDevice();
  const seals = useRecordList(sealType, { by: { recordId: id } }).data;
  const files = useRead(readFiles, pdfId ? null : id).data;
  const awaited = (files ?? []).filter(file => !file.uploaded);
  const path = `/sealing/${id}`;
  const trouble = useQuery({
    queryKey: keyFor.server(path),
    queryFn: () => api.get<SealTrouble>(path, 'failures'),
    enabled: !pdfId && !!receivedAt && !!files && awaited.length === 0,
    refetchInterval: ASK_EVERY_MS,
  }).data;
  const damaged = (files ?? []).filter(file =>
    trouble?.damagedIds.includes(file.id),
  );
  const lost = [...awaited, ...damaged]
    .filter(file => !file.uploadingHere)
    .slice(0, MOST_DECLARED);
  const admin = useMay('create', missingPhotosType);
  const member = useRecord(memberType, signedBy ?? '').data;
  const account = member && memberName(member);
  return {
    /** Whose account signed, where they typed another name. */
    otherAccount: account !== signerName && account,
    seal: seals?.find(seal => seal.pdfId === pdfId),
    waiting: receivedAt
      ? waitingText(awaited, damaged, trouble?.failures ?? 0)
      : 'It is made once this device has synced.',
    /** The files that this member may declare missing. */
    declarable: admin && receivedAt ? lost : [],
    declareMissing: (reason: string) =>
      writer.create(missingPhotosType, {
        projectId,
        recordId: id,
        fileIds: lost.map(file => file.id),
        reason,
      }),
  };
}
