import { useEffect, useRef } from 'react';
import SignaturePad from 'signature_pad';
import { PAPER } from '../../pages/theme';
import { isSignature, type InkPadProps } from './mediaProps';

const SHARPNESS = 2;

export function InkPad(props: InkPadProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const latest = useRef(props);
  latest.current = props;

  useEffect(() => {
    const canvas = canvasRef.current!;
    const pad = new SignaturePad(canvas, {
      penColor: PAPER.ink,
      backgroundColor: PAPER.paper,
      minWidth: 1,
    });
    const fit = new ResizeObserver(() => {
      const strokes = pad.toData();
      canvas.width = canvas.offsetWidth * SHARPNESS;
      canvas.height = canvas.offsetHeight * SHARPNESS;
      canvas.getContext('2d')?.scale(SHARPNESS, SHARPNESS);
      pad.fromData(strokes);
    });
    fit.observe(canvas);
    pad.addEventListener('beginStroke', () => latest.current.onBegin());
    pad.addEventListener('endStroke', () =>
      latest.current.onEnd(isSignature(pad.toData()) ? pad.toDataURL() : null),
    );
    return () => {
      fit.disconnect();
      pad.off();
    };
  }, []);

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label="Signature pad"
      className="h-full w-full"
    />
  );
}
