import { refuse } from '@site-records/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { PhotoPicker } from '../platform';
import { PHOTO_QUALITY, photoSize, unreadablePhoto } from './photoSize';

const CAMERA =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

async function openCamera() {
  if ((await request(CAMERA)) !== RESULTS.GRANTED) {
    throw refuse.notAllowed(
      'The camera is turned off for this app. Allow it in Settings, or choose from the library.',
    );
  }
  return launchCamera({ mediaType: 'photo' });
}

export const photoPicker: PhotoPicker = {
  async pick(source, most) {
    const reply = await (source === 'camera'
      ? openCamera()
      : launchImageLibrary({ mediaType: 'photo', selectionLimit: most }));
    if (reply.errorCode) {
      throw new Error(reply.errorMessage ?? 'The photo could not be taken.');
    }
    return (reply.assets ?? []).flatMap(asset => asset.uri ?? []);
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
    return saved.uri;
  },
};
