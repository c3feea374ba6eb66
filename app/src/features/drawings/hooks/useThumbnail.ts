import { useQuery } from '@tanstack/react-query';
import { keyFor } from '../../../hooks/queryKeys';
import { useDevice } from '../../../hooks/useDevice';
import { useFileUri } from '../../../hooks/useFile';
import { thumbnailName } from '../../../infrastructure/files/removeFile';
import type { FileVault } from '../../../infrastructure/platform';
import { drawFirstPage } from '../infrastructure/firstPage';

let lastDrawn: Promise<unknown> = Promise.resolve();

/** Draws each once and keeps it. They take turns, as a large sheet needs much memory. */
async function thumbnailOf(vault: FileVault, fileId: string, pdfUri: string) {
  const name = thumbnailName(fileId);
  if (!(await vault.uriOf(name))) {
    const draw = async () => vault.keep(name, await drawFirstPage(pdfUri));
    await (lastDrawn = lastDrawn.then(draw, draw));
  }
  return vault.uriOf(name);
}

/** A picture of a PDF's first page, once the PDF is on this device. */
export function useThumbnail(fileId: string) {
  const { vault } = useDevice();
  const pdfUri = useFileUri(fileId).data;
  return useQuery({
    queryKey: keyFor.read(thumbnailOf, [fileId]),
    queryFn: () => thumbnailOf(vault, fileId, pdfUri ?? ''),
    enabled: !!pdfUri,
  }).data;
}
