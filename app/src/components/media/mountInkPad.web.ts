import { isSignature } from '@site-records/domain';
import SignaturePad from 'signature_pad';
import type { InkPadProps } from './mediaProps';

const SHARPNESS = 2;

/** Makes a canvas take a signature. It is free of React, so the induction's web form uses it too. */
export function mountInkPad(
  canvas: HTMLCanvasElement,
  colours: { ink: string; paper: string },
  { onBegin, onEnd }: InkPadProps,
) {
  const pad = new SignaturePad(canvas, {
    penColor: colours.ink,
    backgroundColor: colours.paper,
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
  pad.addEventListener('beginStroke', () => onBegin());
  pad.addEventListener('endStroke', () => {
    const { width, height } = canvas;
    const drawn = canvas.getContext('2d')?.getImageData(0, 0, width, height);
    const signed = drawn && isSignature({ data: drawn.data, channels: 4 });
    onEnd(signed ? pad.toDataURL() : null);
  });
  return {
    clear: () => pad.clear(),
    unmount() {
      fit.disconnect();
      pad.off();
    },
  };
}
