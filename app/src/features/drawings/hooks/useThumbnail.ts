import { useQuery } from '@tanstack/react-query';
import { keyFor } from '../../../hooks/queryKeys';
import { useDevice } from '../../../hooks/useDevice';
import { useFileUri } from '../../../hooks/useFile';
import { thumbnailName } from '../../../infrastructure/files/removeFile';
import type { FileStorage } from '../../../infrastructure/platform';
import { drawFirstPage } from '../infrastructure/firstPage';

let lastDrawn: Promise<unknown> = Promise.resolve();

/** Draws each once and keeps it. They take turns, as a large sheet needs much memory. */
async function thumbnailOf(
  storage: FileStorage,
  fileId: string,
  pdfUri: string,
) {
  const name = thumbnailName(fileId);
  if (!(await storage.uriOf(name))) {
    const draw = async () => storage.keep(name, await drawFirstPage(pdfUri));
    await (lastDrawn = lastDrawn.then(draw, draw));
  }
  return storage.uriOf(name);
}

/** A picture of a PDF's first page, once the PDF is on this device. */
export function useThumbnail(fileId: string) {
  const { storage } = useDevice();
  const pdfUri = useFileUri(fileId).data;
  return useQuery({
    queryKey: keyFor.thumbnail(fileId),
    queryFn: () => thumbnailOf(storage, fileId, pdfUri ?? ''),
    enabled: !!pdfUri,
  }).data;
}
