import type { PDFDocumentProxy, RenderTask } from 'pdfjs-dist';
import { useEffect, useRef, useState } from 'react';

/** Browsers refuse canvases much larger than this. */
const MOST_PIXELS = 16_000_000;

/** PDF.js draws a hairline one pixel wide, which at fewer pixels blackens a detailed drawing. */
const LEAST_DENSITY = 2;

const A4_SHAPE = 210 / 297;

interface Props {
  pdf: PDFDocumentProxy;
  number: number;
  width: number;
}

/** One page, drawn only while it is in or near view. Its text is its label. */
export function PdfPage({ pdf, number, width }: Props) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [near, setNear] = useState(false);
  const [read, setRead] = useState({ shape: A4_SHAPE, text: '' });

  useEffect(() => {
    const watcher = new IntersectionObserver(entries =>
      setNear(entries.at(-1)?.isIntersecting ?? false),
    );
    watcher.observe(canvasRef.current!);
    return () => watcher.disconnect();
  }, []);

  useEffect(() => {
    const canvas = canvasRef.current!;
    let wanted = near;
    let drawing: RenderTask | undefined;
    async function draw() {
      const page = await pdf.getPage(number);
      const natural = page.getViewport({ scale: 1 });
      const scale = Math.min(
        (width * Math.max(LEAST_DENSITY, window.devicePixelRatio)) /
          natural.width,
        Math.sqrt(MOST_PIXELS / (natural.width * natural.height)),
      );
      const viewport = page.getViewport({ scale });
      if (wanted) {
        Object.assign(canvas, {
          width: viewport.width,
          height: viewport.height,
        });
        drawing = page.render({ canvas, viewport });
        await drawing.promise;
        const { items } = await page.getTextContent();
        const text = items
          .map(item =>
            'str' in item ? item.str + (item.hasEOL ? ' ' : '') : '',
          )
          .join('');
        setRead({ shape: natural.width / natural.height, text });
      }
    }
    if (near) {
      draw().catch(error => wanted && console.warn(error));
    } else {
      canvas.width = canvas.height = 1;
    }
    return () => {
      wanted = false;
      drawing?.cancel();
    };
  }, [pdf, number, width, near]);

  const style = { width, height: width / read.shape };
  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label={`Page ${number} of ${pdf.numPages}. ${read.text}`}
      style={style}
      className="mx-auto mb-3 block bg-white"
    />
  );
}
