import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { UseQrOutput } from './qrOutput';

// The library makes a new camera output whenever this list's identity changes.
const FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export const useQrOutput: UseQrOutput = (onRead, onError) =>
  useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned: ([first]) => onRead(first?.rawValue),
    onError,
  });
