export interface InkPadProps {
  /** A stroke has begun, so nothing around the pad should scroll. */
  onBegin(): void;
  /** A stroke has ended. Gives the whole drawing as a PNG data URI, or null if the pad can tell that it is no signature. */
  onEnd(png: string | null): void;
}

export interface PdfPagesProps {
  uri: string;
  onError(error: Error): void;
}
