import type { FileKind } from '@site-records/domain';
import type { FileStorage } from '../platform';
import { storageName } from './fileTransfers';

/** Where the storage keeps the small picture of a photo, or of a drawing's first page. */
export const thumbnailName = (fileId: string) => `${fileId}.thumbnail.jpg`;

/** Takes a file off this device, with any picture that was made of it. */
export async function removeFile(
  storage: FileStorage,
  file: { id: string; kind: FileKind },
) {
  await storage.remove(storageName(file));
  await storage.remove(thumbnailName(file.id));
}
