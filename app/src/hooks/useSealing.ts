import {
  counted,
  filesToSeal,
  missingPhotosType,
  RECORD_TYPES,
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
import { useRecordList, useRole } from './useRecords';

export type Signed = SignOff & { id: string; projectId: string };

const ASK_EVERY_MS = 5000;

/** The files of a record that has no PDF yet, but for photos declared missing. */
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
      .map(async ({ id, fileKinds }) => ({
        id,
        kinds: fileKinds,
        uploaded: (await describeFile(records, id))?.uploaded ?? false,
        uploadingHere: (await records.ownFile(id))?.state === 'pending',
      })),
  );
}

type Files = Awaited<ReturnType<typeof readFiles>>;

/** "1 signature and 2 photos" */
function listed(files: Files): string {
  const nouns = files.map(({ kinds: [kind, other] }) =>
    other || kind === 'pdf' ? 'document' : kind,
  );
  return ['signature', 'photo', 'document']
    .map(noun => [noun, nouns.filter(one => one === noun).length] as const)
    .flatMap(([noun, count]) => (count > 0 ? [counted(count, noun)] : []))
    .join(' and ');
}

function waitingText(awaited: Files, damaged: Files, failures: number) {
  if (awaited.length > 0) {
    const from = awaited.every(file => file.uploadingHere)
      ? 'this device'
      : 'another device';
    return `Waiting for ${listed(awaited)} to upload from ${from}.`;
  }
  if (damaged.length > 0) {
    return `The server’s copy of ${listed(
      damaged,
    )} is lost or damaged. Ask its operator to restore from a backup.`;
  }
  return failures > 0
    ? 'The server could not make it, and will try again.'
    : 'The server is making it.';
}

/** A signed record's seal or, until it has one, what that is waiting for. */
export function useSealing({ id, projectId, pdfId, receivedAt }: Signed) {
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
  const lostIds = [...awaited, ...damaged]
    .filter(file => file.kinds.includes('photo') && !file.uploadingHere)
    .map(file => file.id);
  const admin = useRole() === 'admin';
  return {
    seal: seals?.find(seal => seal.pdfId === pdfId),
    waiting: receivedAt
      ? waitingText(awaited, damaged, trouble?.failures ?? 0)
      : 'It is made once this device has synced.',
    /** How many photos this member may declare missing. */
    declarable: admin && receivedAt ? lostIds.length : 0,
    declareMissing: (reason: string) =>
      writer.create(missingPhotosType, {
        projectId,
        recordId: id,
        fileIds: lostIds,
        reason,
      }),
  };
}
