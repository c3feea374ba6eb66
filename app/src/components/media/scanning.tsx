import CameraOff from 'lucide-react-native/icons/camera-off';
import { useCallback, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../Button';
import { Notice } from '../Notice';

export interface QrScannerProps {
  /** Called once each time that a code comes into view. The camera runs for as long as the scanner is mounted. */
  onScan(text: string): void;
}

const OUT_OF_VIEW_MS = 2000;

/** Turns a camera's stream of readings into one call for each showing of a code. */
export function useSightings(onScan: QrScannerProps['onScan']) {
  const last = useRef({ onScan, text: '', at: 0 });
  last.current.onScan = onScan;
  return useCallback((text: string | undefined) => {
    const seen = last.current;
    if (text) {
      const fresh = text !== seen.text || Date.now() - seen.at > OUT_OF_VIEW_MS;
      Object.assign(seen, { text, at: Date.now() });
      if (fresh) {
        seen.onScan(text);
      }
    }
  }, []);
}

export function ScanWindow({ children }: { children?: ReactNode }) {
  return (
    <View className="aspect-square w-full max-w-sm items-center justify-center self-center overflow-hidden rounded-2xl bg-black">
      {children}
      <View className="h-3/5 w-3/5 rounded-2xl border-2 border-white/80" />
    </View>
  );
}

interface NoCameraProps {
  reason: string;
  remedy?: { label: string; onPress(): void };
}

export function NoCamera({ reason, remedy }: NoCameraProps) {
  return (
    <>
      <Notice tone="hold" icon={CameraOff} text={reason} />
      {remedy && <Button kind="plain" {...remedy} />}
    </>
  );
}
