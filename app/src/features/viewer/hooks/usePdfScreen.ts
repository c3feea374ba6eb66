import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useGo, useParams } from '../../../navigation/useGo';

export function usePdfScreen() {
  const { files } = useDevice();
  const { fileId, title = 'PDF' } = useParams<'Pdf'>();
  return {
    fileId,
    title,
    back: useGo().back,
    share: useAction(() => files.share(fileId, title)),
  };
}
