import type { PhotoSource } from '../infrastructure/platform';
import { tellError, useAction } from './useAction';
import { useDevice } from './useDevice';

/** Takes or picks photos, stores them upright and resized, and passes on their ids. One bad picture stops no other. */
export function useAddPhotos(
  projectId: string,
  most: number,
  onAdded: (ids: string[]) => unknown,
) {
  const { platform, files } = useDevice();
  return useAction(async (source: PhotoSource) => {
    const picked = await platform.photos.pick(source, most);
    if (picked.length > most) {
      tellError(
        `There is room for only ${most} more, so the rest were left out.`,
      );
    }
    const ids: string[] = [];
    for (const uri of picked.slice(0, most)) {
      try {
        ids.push(
          await files.keep(
            projectId,
            'photo',
            await platform.photos.prepare(uri),
          ),
        );
      } catch (error) {
        tellError(error);
      }
    }
    if (ids.length > 0) {
      await onAdded(ids);
    }
  });
}
