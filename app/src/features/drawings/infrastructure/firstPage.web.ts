import { openPdf } from '../../../infrastructure/files/openPdf.web';

const LONG_EDGE = 240;

export async function drawFirstPage(uri: string): Promise<string> {
  const pdf = await openPdf(uri);
  try {
    const page = await pdf.getPage(1);
    const natural = page.getViewport({ scale: 1 });
    const viewport = page.getViewport({
      scale: LONG_EDGE / Math.max(natural.width, natural.height),
    });
    const { width, height } = viewport;
    const canvas = Object.assign(document.createElement('canvas'), {
      width,
      height,
    });
    await page.render({ canvas, viewport }).promise;
    return canvas.toDataURL('image/jpeg');
  } finally {
    await pdf.destroy();
  }
}
