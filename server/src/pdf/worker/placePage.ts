import type { BoundPage, Matrix } from './boundPages';
import { PAGE, TYPE } from './look';
import type { Typesetter } from './typesetter';

/** Kept clear for the warning and the footer. */
const MARGIN = { top: 20, bottom: 24 };

interface Margins {
  footer: string;
  pageNumber: string;
  warning: string | undefined;
}

/** Turns a page of this width and height upright, about its corner. */
const upright = (width: number, height: number): Record<number, Matrix> => ({
  0: [1, 0, 0, 1, 0, 0],
  90: [0, -1, 1, 0, 0, width],
  180: [-1, 0, 0, -1, width, height],
  270: [0, 1, -1, 0, height, 0],
});

/** Adds an A4 page, upright or on its side, that shows another PDF's. */
export function placePage(
  pdf: PDFKit.PDFDocument,
  type: Typesetter,
  { box: [left, bottom, right, top], rotation, layers }: BoundPage,
  { footer, pageNumber, warning }: Margins,
): void {
  const size = [right - left, top - bottom] as const;
  const [width, height] = rotation % 180 ? [size[1], size[0]] : size;
  const layout = width > height ? 'landscape' : 'portrait';
  const { page } = pdf.addPage({ size: 'A4', margin: 0, layout });
  const room = page.height - MARGIN.top - MARGIN.bottom;
  const scale = Math.min(page.width / width, room / height);
  const x = (page.width - width * scale) / 2;

  // pdfkit measures down the page, and a PDF up.
  pdf.save().transform(scale, 0, 0, -scale, x, MARGIN.top + height * scale);
  pdf.transform(...(upright(...size)[rotation] as Matrix));
  pdf.translate(-left, -bottom);
  layers.forEach(({ form, matrix }, index) => {
    page.xobjects[`Bound${index}`] = form;
    pdf
      .save()
      .transform(...matrix)
      .addContent(`/Bound${index} Do`)
      .restore();
  });
  pdf.restore();

  const across = page.width - 2 * PAGE.left;
  const number = type.oneLine(pageNumber, across * 0.3, TYPE.footer);
  const line = page.height - MARGIN.bottom;
  type
    .oneLine(footer, across - number.width - 12, TYPE.footer)
    .draw(PAGE.left, line);
  number.draw(PAGE.left + across - number.width, line);
  if (warning) {
    type.oneLine(warning, across, TYPE.warning).draw(PAGE.left, MARGIN.top - 6);
  }
}
