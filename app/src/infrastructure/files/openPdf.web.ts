type PdfJs = typeof import('pdfjs-dist');

// Metro cannot bundle PDF.js, so the build copies it here.
const HOME = '/pdfjs';

export async function openPdf(uri: string) {
  const entry = `${HOME}/pdf.min.mjs`;
  const pdfjs: PdfJs = await import(/* @metro-ignore */ entry);
  pdfjs.GlobalWorkerOptions.workerSrc = `${HOME}/pdf.worker.min.mjs`;
  return pdfjs.getDocument({
    data: await (await fetch(uri)).arrayBuffer(),
    standardFontDataUrl: `${HOME}/standard_fonts/`,
    wasmUrl: `${HOME}/wasm/`,
    isEvalSupported: false,
  }).promise;
}
