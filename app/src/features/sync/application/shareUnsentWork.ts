import { findRecordType, linksOf, sharedFileName } from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';
import { storageName } from '../../../infrastructure/files/fileTransfers';
import { changeOf } from '../../../infrastructure/sync/outbox';
import {
  readUnsentChanges,
  readUnsentFiles,
} from '../../../infrastructure/sync/unsentWork';
import { readContent, readQueue } from './readQueue';

async function inWords({ records, account }: Device): Promise<string[]> {
  const text = [`Unsent work of ${account.email}\n`];
  for (const { id, kind, title, at, lastError } of await readQueue(records)) {
    if (kind === 'change') {
      const { lines, photoIds } = await readContent(records, id);
      const photos = photoIds.map(
        photoId => `files/${storageName({ id: photoId, kind: 'photo' })}`,
      );
      const why = lastError ? [`Not sent: ${lastError}`] : [];
      text.push(`\n${[title, at, ...lines, ...photos, ...why].join('\n')}\n`);
    }
  }
  return text;
}

async function zipAndShare(device: Device): Promise<void> {
  const { records, storage, platform } = device;
  const items = (await readUnsentChanges(records)).map(({ item }) =>
    changeOf(item),
  );
  const files = new Map(
    (await readUnsentFiles(records)).map(file => [file.id, file]),
  );
  for (const { table, payload } of items) {
    const fields = findRecordType(table)?.fields ?? {};
    for (const { id } of linksOf(fields, payload).files) {
      const file = await records.ownFile(id);
      if (file) {
        files.set(id, file);
      }
    }
  }
  const size = [...files.values()].reduce((sum, file) => sum + file.size, 0);
  const zip = await platform.startArchive(size, new AbortController().signal);
  try {
    const missing: string[] = [];
    for (const file of files.values()) {
      const path = `files/${storageName(file)}`;
      const uri = await storage.uriOf(storageName(file));
      const outcome =
        uri && (await zip.addFile(path, { uri, held: true }, file.sha256));
      if (outcome !== 'added') {
        missing.push(`\nMissing or damaged on the device: ${path}\n`);
      }
    }
    await zip.addText('unsent.txt', [...(await inWords(device)), ...missing]);
    await zip.addText('unsent.json', [JSON.stringify({ items }, null, 2)]);
    await platform.share({
      uri: await zip.finish(),
      fileName: `${sharedFileName(`Unsent work · ${device.account.email} · ${platform.now().toISOString().slice(0, 10)}`)}.zip`,
      mediaType: 'application/zip',
    });
  } catch (error) {
    await zip.discard();
    throw error;
  }
}

/** Shares a ZIP of all that the server does not have: the changes in words and as JSON, and their files. */
export const shareUnsentWork = (device: Device): Promise<void> =>
  device.platform.whileAwake(() => zipAndShare(device));
