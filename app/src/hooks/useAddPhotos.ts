import type { PhotoSource } from '@site-records/domain';
import { keepPhoto } from '../infrastructure/camera/keepPhoto';
import { tellError, useAction } from './useAction';
import { useDevice } from './useDevice';

/** Takes or picks photos, stores them upright and resized, and passes on their ids. One bad picture stops no other. */
export function useAddPhotos(
  projectId: string,
  most: number,
  onAdded: (ids: string[]) => unknown,
) {
  const device = useDevice();
  return useAction(async (source: PhotoSource) => {
    const picked = await device.platform.photos.pick(source, most);
    if (picked.length > most) {
      tellError(
        `There is room for only ${most} more, so the rest were left out.`,
      );
    }
    const ids: string[] = [];
    for (const uri of picked.slice(0, most)) {
      try {
        ids.push(await keepPhoto(device, projectId, uri, source));
      } catch (error) {
        tellError(error);
      }
    }
    if (ids.length > 0) {
      await onAdded(ids);
    }
  });
}
