import type { CameraOutput } from 'react-native-vision-camera';

/** A camera output that reports the text of any QR code in view, many times a second. */
export type UseQrOutput = (
  onRead: (text: string | undefined) => void,
  onError: (error: Error) => void,
) => CameraOutput;
