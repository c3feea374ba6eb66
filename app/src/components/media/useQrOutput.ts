import {
  isScannedCode,
  useObjectOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type { UseQrOutput } from './qrOutput';

const TYPES: ScannedObjectType[] = ['qr'];

/** iOS reads QR codes itself. Android's twin of this needs ML Kit. */
export const useQrOutput: UseQrOutput = onRead =>
  useObjectOutput({
    types: TYPES,
    onObjectsScanned: objects => onRead(objects.find(isScannedCode)?.value),
  });
