import { exists, read, stat } from '@dr.pogodin/react-native-fs';
import { load } from 'exifreader';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { strToU8 } from 'fflate';
import { launchImageLibrary } from 'react-native-image-picker';
import { pathOfUri } from '../files/paths';
import { removeIfThere } from '../files/removeIfThere';
import type { PhotoPicker } from '../platform';
import { cameraTimeIn, HEAD_BYTES } from './cameraTime';
import {
  absentPhoto,
  PHOTO_QUALITY,
  photoSize,
  unreadablePhoto,
} from './photoSize';
import { takePhoto } from './viewfinders';

/** The system's own picker, which needs no permission. */
async function chooseFromLibrary(most: number): Promise<string[]> {
  const reply = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: most,
    // Otherwise Android turns a HEIC into a JPEG, without its time.
    assetRepresentationMode: 'current',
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

  // The picker's own `timestamp` needs the whole library opened to the app on iOS, and on Android is when the file was last edited.
  async originOf(uri, source) {
    if (source === 'camera') {
      return { source };
    }
    const path = pathOfUri(uri);
    const size = (await exists(path)) ? (await stat(path)).size : 0;
    if (size === 0) {
      throw absentPhoto();
    }
    // "ascii" here means one character for each byte.
    const head = await read(path, Math.min(size, HEAD_BYTES), 0, 'ascii');
    return {
      source,
      ...cameraTimeIn(load, strToU8(head, true).buffer as ArrayBuffer),
    };
  },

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
    if (uri.startsWith('file:')) {
      await removeIfThere(pathOfUri(uri));
    }
    return saved.uri;
  },
};
