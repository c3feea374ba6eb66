import { useEffect, useRef } from 'react';
import { PAPER } from '../../pages/theme';
import type { InkPadProps } from './mediaProps';
import { mountInkPad } from './mountInkPad.web';

export function InkPad(props: InkPadProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const latest = useRef(props);
  latest.current = props;

  useEffect(
    () =>
      mountInkPad(canvasRef.current!, PAPER, {
        onBegin: () => latest.current.onBegin(),
        onEnd: png => latest.current.onEnd(png),
      }).unmount,
    [],
  );

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label="Signature pad"
      className="h-full w-full"
    />
  );
}
