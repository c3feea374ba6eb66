import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibrary } from 'react-native-image-picker';
import { pathOfUri } from '../files/paths';
import { removeIfThere } from '../files/removeIfThere';
import type { PhotoPicker } from '../platform';
import { PHOTO_QUALITY, photoSize, unreadablePhoto } from './photoSize';
import { takePhoto } from './viewfinders';

/** The system's own picker, which needs no permission. */
async function chooseFromLibrary(most: number): Promise<string[]> {
  const reply = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: most,
  });
  if (reply.errorCode) {
    throw new Error(
      'The photos could not be fetched from the library. Try again, or choose others.',
    );
  }
  return (reply.assets ?? []).flatMap(asset => asset.uri ?? []);
}

export const photoPicker: PhotoPicker = {
  pick: (source, most) =>
    source === 'camera' ? takePhoto() : chooseFromLibrary(most),

  async prepare(uri) {
    // Loading turns the picture upright, so its size is known only after a first render.
    const context = ImageManipulator.manipulate(uri);
    const upright = await context.renderAsync().catch(() => {
      throw unreadablePhoto();
    });
    const sized = await context.resize(photoSize(upright)).renderAsync();
    const saved = await sized.saveAsync({
      format: SaveFormat.JPEG,
      compress: PHOTO_QUALITY,
    });
    [context, upright, sized].forEach(native => native.release());
    // The camera and the picker each leave a full-size copy that nothing else clears.
    await removeIfThere(pathOfUri(uri));
    return saved.uri;
  },
};
