import {
  checkFileSize,
  checkPdfStart,
  PDF_HEADER_WITHIN,
} from '@site-records/domain';
import { useAction } from './useAction';
import { useDevice } from './useDevice';

/** Picks a PDF, refuses one that is too large or no PDF before anything uploads, and stores it. */
export function useAddPdf(
  projectId: string,
  kind: 'pdf' | 'drawing',
  onAdded: (id: string, fileName: string) => unknown,
) {
  const { platform, files } = useDevice();
  return useAction(async () => {
    const picked = await platform.documents.pick('pdf');
    if (picked) {
      checkFileSize(kind, picked.size);
      checkPdfStart(await platform.documents.read(picked, PDF_HEADER_WITHIN));
      await onAdded(await files.keep(projectId, kind, picked.uri), picked.name);
    }
  });
}
