import { copyFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type * as Manipulator from 'expo-image-manipulator';
import { Platform } from 'react-native';
import type * as Picker from 'react-native-image-picker';
import type PdfThumbnail from 'react-native-pdf-thumbnail';
import type * as Vision from 'react-native-vision-camera';
import type * as Barcodes from 'react-native-vision-camera-barcode-scanner';
import sharp from 'sharp';
import { hardware, newCachePath } from './hardware';

/** Each library hands over a temporary file of its own. */
function photoPath(): string {
  const path = newCachePath('photo.jpg');
  copyFileSync(hardware.photo, path);
  return path;
}

const photoUri = () => pathToFileURL(photoPath()).href;

/** Where it cannot fetch a photo from the cloud it still names a file, which iOS never writes and Android leaves empty. */
function absentUri(): string {
  const path = newCachePath('photo.jpg');
  if (Platform.OS === 'android') {
    writeFileSync(path, '');
  }
  return pathToFileURL(path).href;
}

export const imagePicker = {
  async launchImageLibrary({ quality = 1, maxWidth }) {
    if (hardware.cancels) {
      return { didCancel: true };
    }
    const uri = hardware.photo ? photoUri() : absentUri();
    // Asked to shrink a picture, both systems encode it afresh, without its time.
    if (quality < 1 || maxWidth) {
      await sharp(hardware.photo).rotate().toFile(fileURLToPath(uri));
    }
    return { assets: [{ uri }] };
  },
} satisfies Partial<typeof Picker>;

const photoOutput: Partial<Vision.CameraPhotoOutput> = {
  capturePhotoToFile: async () => ({ filePath: photoPath() }),
};

export const visionCamera = {
  usePhotoOutput: () => photoOutput as Vision.CameraPhotoOutput,
  isScannedCode: (object): object is Vision.ScannedCode => 'value' in object,
  useObjectOutput({ onObjectsScanned }) {
    hardware.showQrCode = value =>
      onObjectsScanned?.([{ value } as Vision.ScannedCode]);
    return {} as Vision.CameraObjectOutput;
  },
} satisfies Partial<typeof Vision>;

export const barcodeScanner = {
  useBarcodeScannerOutput({ onBarcodeScanned }) {
    hardware.showQrCode = rawValue =>
      onBarcodeScanned([{ rawValue } as Barcodes.Barcode]);
    return {} as Vision.CameraOutput;
  },
} satisfies Partial<typeof Barcodes>;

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
      const upright = sharp(
        uri.startsWith('data:')
          ? Buffer.from(uri.split(',')[1] ?? '', 'base64')
          : fileURLToPath(uri),
        { autoOrient: true },
      );
      const { width, height } = {
        ...(await upright.metadata()).autoOrient,
        ...size,
      } as { width: number; height: number };
      const image = {
        width,
        height,
        async saveAsync() {
          const path = newCachePath('saved.jpg');
          await upright
            .resize(width, height, { fit: 'fill' })
            .jpeg()
            .toFile(path);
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

export const imageManipulator = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg' },
};
