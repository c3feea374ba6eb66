import type { FileKind } from '@site-records/domain';
import type { FileVault } from '../platform';
import { vaultName } from './fileTransfers';

/** Where the vault keeps the small picture of a photo, or of a drawing's first page. */
export const thumbnailName = (fileId: string) => `${fileId}.thumbnail.jpg`;

/** Takes a file off this device, with any picture that was made of it. */
export async function removeFile(
  vault: FileVault,
  file: { id: string; kind: FileKind },
) {
  await vault.remove(vaultName(file));
  await vault.remove(thumbnailName(file.id));
}
