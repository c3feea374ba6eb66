import { chooseFiles } from '../files/chooseFiles.web';
import type { PhotoPicker } from '../platform';
import { PHOTO_QUALITY, photoSize, unreadablePhoto } from './photoSize';

export const photoPicker: PhotoPicker = {
  async pick(source, most) {
    const files = await chooseFiles({
      accept: 'image/*',
      multiple: source === 'library' && most > 1,
      capture: source === 'camera' ? 'environment' : undefined,
    });
    return files.map(file => URL.createObjectURL(file));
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
