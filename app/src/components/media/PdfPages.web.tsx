import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { openPdf } from '../../infrastructure/files/openPdf.web';
import { IconButton } from '../Button';
import type { PdfPagesProps } from './mediaProps';
import { PdfPage } from './PdfPage.web';

const MARGINS = 24;
const WIDEST_FIT = 1100;
const MOST_ZOOM = 16;

export function PdfPages({ uri, onError }: PdfPagesProps) {
  const [pdf, setPdf] = useState<PDFDocumentProxy | null>(null);
  const [fit, setFit] = useState(0);
  const [zoom, setZoom] = useState(1);
  const scroller = useRef<HTMLDivElement>(null);
  const scrollAfterZoom = useRef({ left: 0, top: 0 });

  /** Keeps what is in the middle of the view there. */
  function zoomBy(factor: number) {
    const view = scroller.current!;
    const moved = (scrolled: number, seen: number, content: number) =>
      (scrolled + Math.min(seen, content) / 2) * factor - seen / 2;
    const pages = view.firstElementChild?.clientHeight ?? 0;
    scrollAfterZoom.current = {
      left: moved(view.scrollLeft, view.clientWidth, fit * zoom),
      top: moved(
        view.scrollTop,
        view.clientHeight,
        pages * view.childElementCount,
      ),
    };
    setZoom(zoom * factor);
  }
  useLayoutEffect(() => {
    scroller.current!.scrollTo(scrollAfterZoom.current);
  }, [zoom]);

  useEffect(() => {
    const opening = openPdf(uri);
    opening.then(setPdf, () =>
      onError(new Error('This PDF could not be read.')),
    );
    return () =>
      void opening.then(
        opened => opened.destroy(),
        () => {},
      );
  }, [uri, onError]);

  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent }) =>
        setFit(Math.min(WIDEST_FIT, nativeEvent.layout.width - MARGINS))
      }
    >
      <div
        ref={scroller}
        role="document"
        aria-label="PDF"
        tabIndex={0}
        className="absolute inset-0 overflow-auto p-3"
      >
        {pdf &&
          fit > 0 &&
          Array.from({ length: pdf.numPages }, (_, i) => (
            <PdfPage key={i} pdf={pdf} number={i + 1} width={fit * zoom} />
          ))}
      </div>
      <View className="absolute bottom-4 right-4 flex-row gap-2">
        <IconButton
          outlined
          icon={ZoomOut}
          label="Zoom out"
          repeats
          disabled={zoom === 1}
          onPress={() => zoomBy(1 / 2)}
        />
        <IconButton
          outlined
          icon={ZoomIn}
          label="Zoom in"
          repeats
          disabled={zoom === MOST_ZOOM}
          onPress={() => zoomBy(2)}
        />
      </View>
    </View>
  );
}
