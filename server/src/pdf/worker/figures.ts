import { qrShape } from '@site-records/domain';
import { COLOURS, TYPE } from './look';
import type { Strip, Typesetter } from './typesetter';

export interface Canvas {
  pdf: PDFKit.PDFDocument;
  type: Typesetter;
  picture(fileId: string): Buffer | undefined;
}

/** The whole photo, never cropped, in a 4:3 tile. */
export function photoTile(canvas: Canvas, fileId: string, width: number) {
  const { pdf, type } = canvas;
  const height = width * 0.75;
  const picture = canvas.picture(fileId);
  const draw = (x: number, y: number) => {
    pdf.roundedRect(x, y, width, height, 3).fill(COLOURS.fill);
    if (picture) {
      pdf.image(picture, x, y, {
        fit: [width, height],
        align: 'center',
        valign: 'center',
      });
    } else {
      const words = type.oneLine('Photo missing', width, TYPE.warning);
      words.draw(x + (width - words.width) / 2, y + height / 2 - 6);
    }
  };
  return { height: height + 2, draw };
}

export function signatureInk(canvas: Canvas, fileId: string): Strip {
  const picture = canvas.picture(fileId);
  return picture
    ? {
        height: 44,
        draw: (x, y) =>
          canvas.pdf.image(picture, x, y + 4, {
            fit: [170, 36],
            valign: 'center',
          }),
      }
    : canvas.type.oneLine('Signature image missing', 170, TYPE.warning);
}

/** A QR code, with its quiet zone, that is also a link. */
export function qrCode({ pdf }: Canvas, link: string, size: number): Strip {
  const shape = qrShape(link);
  const draw = (x: number, y: number) => {
    pdf.rect(x, y, size, size).fill(COLOURS.paper);
    pdf
      .save()
      .translate(x, y)
      .scale(size / shape.size);
    pdf.path(shape.path).fill('#000000').restore();
    pdf.link(x, y, size, size, link);
  };
  return { height: size, draw };
}
