import { useEffect, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { openSettings } from 'react-native-permissions';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import {
  NoCamera,
  ScanWindow,
  useSightings,
  type QrScannerProps,
} from './scanning';

// The library makes a new camera output whenever this list's identity changes.
const FORMATS: TargetBarcodeFormat[] = ['qr-code'];

function useInFront() {
  const [inFront, setInFront] = useState(true);
  useEffect(() => {
    const changes = AppState.addEventListener('change', state =>
      setInFront(state === 'active'),
    );
    return () => changes.remove();
  }, []);
  return inFront;
}

/** The library's own CodeScanner view throws where there is no back camera, so this joins its parts. */
function LiveScanner({ onScan }: QrScannerProps) {
  const device = useCameraDevice('back');
  const inFront = useInFront();
  const sighted = useSightings(onScan);
  const [fault, setFault] = useState<Error | null>(null);
  const output = useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned: ([first]) => sighted(first?.rawValue),
    onError: setFault,
  });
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
      <Camera
        isActive={inFront}
        device={device}
        outputs={[output]}
        enableNativeTapToFocusGesture
        onError={setFault}
        style={StyleSheet.absoluteFill}
      />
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
