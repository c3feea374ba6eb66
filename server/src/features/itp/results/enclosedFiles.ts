import { fileType, spacedHash, type RecordReader } from '@site-records/domain';
import { mono, quiet, warning, type MaybeBlock } from '../../../pdf/document';

/** Names PDFs that a record relies on by their hashes, which ties each to the seal. */
export async function pdfHashes(
  reader: RecordReader,
  label: string,
  ids: readonly string[],
): Promise<MaybeBlock> {
  const lines = [];
  for (const [at, id] of ids.entries()) {
    const file = await reader.get(fileType, id);
    const name = ids.length > 1 ? `${label} ${at + 1}` : label;
    lines.push(
      ...(file?.uploaded
        ? [
            quiet(`${name}, a PDF with this SHA-256:`),
            mono(spacedHash(file.sha256)),
          ]
        : [warning(`${name}: the server does not hold it.`)]),
    );
  }
  return lines.length > 0 && { kind: 'text', lines };
}

export const photoBlock = (
  label: string,
  ids: readonly string[],
): MaybeBlock => ({
  kind: 'photos',
  photos: ids.map((fileId, at) => ({ fileId, caption: `${label} ${at + 1}` })),
});
