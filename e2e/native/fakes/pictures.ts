import { fileURLToPath, pathToFileURL } from 'node:url';
import type * as Manipulator from 'expo-image-manipulator';
import type * as Picker from 'react-native-image-picker';
import type PdfThumbnail from 'react-native-pdf-thumbnail';
import type { CameraPhotoOutput } from 'react-native-vision-camera';
import sharp from 'sharp';
import { hardware, newCachePath } from './hardware';

const photoUri = () => pathToFileURL(hardware.photo).href;

export const imagePicker = {
  launchImageLibrary: async () => ({ assets: [{ uri: photoUri() }] }),
} satisfies Partial<typeof Picker>;

export const photoOutput = {
  capturePhotoToFile: async () => ({ filePath: hardware.photo }),
} satisfies Partial<CameraPhotoOutput>;

export const pdfThumbnail = {
  generate: async () => ({ uri: photoUri(), width: 3024, height: 4032 }),
} satisfies Partial<typeof PdfThumbnail>;

function manipulate(uri: string) {
  let size: { width?: number | null; height?: number | null } | undefined;
  const context = {
    resize(wanted) {
      size = wanted;
      return context as Manipulator.ImageManipulatorContext;
    },
    async renderAsync() {
      const upright = sharp(fileURLToPath(uri), { autoOrient: true });
      const { width, height } = { ...(await upright.metadata()).autoOrient, ...size } as { width: number; height: number };
      const image = {
        width,
        height,
        async saveAsync() {
          const path = newCachePath('saved.jpg');
          await upright.resize(width, height, { fit: 'fill' }).jpeg().toFile(path);
          return { uri: pathToFileURL(path).href, width, height };
        },
        release() {},
      } satisfies Partial<Manipulator.ImageRef>;
      return image as Manipulator.ImageRef;
    },
    release() {},
  } satisfies Partial<Manipulator.ImageManipulatorContext> as Partial<Manipulator.ImageManipulatorContext>;
  return context;
}

export const imageManipulator = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
