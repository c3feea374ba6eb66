export interface InkPadProps {
  /** A stroke has begun, so nothing around the pad should scroll. */
  onBegin(): void;
  /** A stroke has ended. Gives the whole drawing as a PNG data URI, or null if it is too slight to be a signature. */
  onEnd(png: string | null): void;
}

export interface PdfPagesProps {
  uri: string;
  onError(error: Error): void;
}

type Strokes = readonly { points: readonly { x: number; y: number }[] }[];

const LEAST_INK_POINTS = 60;

/** Whether strokes, as signature_pad records them, are more than a dot or a slip of the finger. */
export function isSignature(strokes: Strokes): boolean {
  let length = 0;
  for (const { points } of strokes) {
    points.forEach(({ x, y }, i) => {
      const last = points[i - 1] ?? { x, y };
      length += Math.hypot(x - last.x, y - last.y);
    });
  }
  return length >= LEAST_INK_POINTS;
}
