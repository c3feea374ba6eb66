import jsQR from 'jsqr';
import { useEffect, useRef, useState } from 'react';
import {
  NoCamera,
  ScanWindow,
  useSightings,
  type QrScannerProps,
} from './scanning';

const READ_EVERY_MS = 200;

/** A page cannot open the browser's settings, so it says where they are. */
const REASONS: Record<string, string> = {
  NotAllowedError:
    'The camera is off for this site. To scan, open the site settings beside the address bar and allow Camera.',
  NotFoundError: 'No camera was found on this device.',
};

function readFrame(video: HTMLVideoElement, canvas: HTMLCanvasElement) {
  const { videoWidth: width, videoHeight: height } = video;
  const paper = canvas.getContext('2d', { willReadFrequently: true });
  if (!paper || width === 0) {
    return undefined;
  }
  Object.assign(canvas, { width, height });
  paper.drawImage(video, 0, 0);
  const { data } = paper.getImageData(0, 0, width, height);
  return jsQR(data, width, height, { inversionAttempts: 'dontInvert' })?.data;
}

function LiveScanner({
  onScan,
  onFault,
}: QrScannerProps & { onFault(fault: Error): void }) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const sighted = useSightings(onScan);

  useEffect(() => {
    const video = videoRef.current!;
    const canvas = document.createElement('canvas');
    const opening = navigator.mediaDevices
      .getUserMedia({ video: { facingMode: 'environment' } })
      .then(stream => (video.srcObject = stream), onFault);
    const reading = setInterval(
      () => sighted(readFrame(video, canvas)),
      READ_EVERY_MS,
    );
    return () => {
      clearInterval(reading);
      void opening.then(stream =>
        stream ? stream.getTracks().forEach(track => track.stop()) : undefined,
      );
    };
  }, [sighted, onFault]);

  return (
    <ScanWindow>
      <video
        ref={videoRef}
        autoPlay
        muted
        playsInline
        aria-label="Camera view"
        className="absolute h-full w-full object-cover"
      />
    </ScanWindow>
  );
}

export function QrScanner(props: QrScannerProps) {
  const [fault, setFault] = useState<Error | null>(null);
  return fault ? (
    <NoCamera
      reason={
        REASONS[fault.name] ??
        'The camera could not start. Close any other app that is using it.'
      }
      remedy={{ label: 'Try the camera again', onPress: () => setFault(null) }}
    />
  ) : (
    <LiveScanner {...props} onFault={setFault} />
  );
}
