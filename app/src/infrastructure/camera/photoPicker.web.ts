import { chooseFiles } from '../files/chooseFiles.web';
import type { PhotoPicker } from '../platform';
import { cameraTimeIn, HEAD_BYTES } from './cameraTime';
import {
  absentPhoto,
  PHOTO_QUALITY,
  photoSize,
  unreadablePhoto,
} from './photoSize';

/** The pictures that were made while their dialog was open. A computer answers a request for the camera with any file. */
const justTaken = new Set<string>();

export const photoPicker: PhotoPicker = {
  async pick(source, most) {
    const opened = Date.now();
    const files = await chooseFiles({
      accept: 'image/*',
      multiple: source === 'library' && most > 1,
      capture: source === 'camera' ? 'environment' : undefined,
    });
    return files.map(file => {
      const uri = URL.createObjectURL(file);
      if (source === 'camera' && file.lastModified >= opened) {
        justTaken.add(uri);
      }
      return uri;
    });
  },

  async originOf(uri) {
    const picture = await (await fetch(uri)).blob();
    if (picture.size === 0) {
      throw absentPhoto();
    }
    const { load } = await import('exifreader');
    const head = await picture.slice(0, HEAD_BYTES).arrayBuffer();
    const source = justTaken.delete(uri) ? 'camera' : 'library';
    return { source, ...cameraTimeIn(load, head) };
  },

  async prepare(uri) {
    const original = await (await fetch(uri)).blob();
    URL.revokeObjectURL(uri);
    const upright = await createImageBitmap(original).catch(() => {
      throw unreadablePhoto();
    });
    const { width, height } = photoSize(upright);
    const canvas = new OffscreenCanvas(width, height);
    const pen = canvas.getContext('2d')!;
    // JPEG has no transparency, which would otherwise turn black.
    pen.fillStyle = 'white';
    pen.fillRect(0, 0, width, height);
    pen.imageSmoothingQuality = 'high';
    pen.drawImage(upright, 0, 0, width, height);
    upright.close();
    return URL.createObjectURL(
      await canvas.convertToBlob({
        type: 'image/jpeg',
        quality: PHOTO_QUALITY,
      }),
    );
  },
};
