import { checkFileSize, checkPdf } from '@site-records/domain';
import { useAction } from './useAction';
import { useDevice } from './useDevice';

/** Picks a PDF, refuses one that is too large or will not open before anything uploads, and stores it. */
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
      await checkPdf({
        size: picked.size,
        read: (start, length) => platform.documents.read(picked, length, start),
      });
      await onAdded(
        await files.keep(projectId, kind, picked.uri, picked.name),
        picked.name,
      );
    }
  });
}
