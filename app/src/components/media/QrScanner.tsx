import { useState } from 'react';
import { openSettings } from 'react-native-permissions';
import { useCameraDevice } from 'react-native-vision-camera';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { CameraPicture } from './CameraPicture';
import {
  NoCamera,
  ScanWindow,
  useSightings,
  type QrScannerProps,
} from './scanning';
import { useQrOutput } from './useQrOutput';

function LiveScanner({ onScan }: QrScannerProps) {
  const device = useCameraDevice('back');
  const [fault, setFault] = useState<Error | null>(null);
  const output = useQrOutput(useSightings(onScan), setFault);
  if (fault) {
    return (
      <NoCamera
        reason={`The camera stopped: ${fault.message}`}
        remedy={{ label: 'Try again', onPress: () => setFault(null) }}
      />
    );
  }
  return device ? (
    <ScanWindow>
      <CameraPicture device={device} outputs={[output]} onError={setFault} />
    </ScanWindow>
  ) : (
    <NoCamera reason="No camera was found on this device." />
  );
}

/** Reads QR codes with the back camera, or says why it cannot. It needs no signed-in device. */
export function QrScanner(props: QrScannerProps) {
  const access = useCameraAccess();
  if (access === 'denied') {
    return (
      <NoCamera
        reason="The camera is off for this app. Allow it in Settings to scan."
        remedy={{
          label: 'Open settings',
          onPress: () => openSettings('application'),
        }}
      />
    );
  }
  return access === 'granted' ? <LiveScanner {...props} /> : <ScanWindow />;
}
