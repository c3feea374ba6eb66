import { qrShape } from '@site-records/domain';
import { sizeOfPicture } from '../unpublished';
import { COLOURS, TYPE } from './look';
import type { Strip, Typesetter } from './typesetter';

export interface Canvas {
  pdf: PDFKit.PDFDocument;
  type: Typesetter;
  picture(fileId: string): Buffer | undefined;
}

/** The whole photo, never cropped, as large as fits. */
export function photoTile(
  { pdf, type, picture }: Canvas,
  fileId: string,
  width: number,
  tallest: number,
): Strip {
  const bytes = picture(fileId);
  const size = bytes ? sizeOfPicture(pdf, bytes) : { width: 3, height: 1 };
  const scale = Math.min(width / size.width, tallest / size.height);
  const [across, height] = [size.width * scale, size.height * scale];
  const draw = (x: number, y: number) => {
    pdf.rect(x, y, across, height).fill(COLOURS.fill);
    if (bytes) {
      pdf.image(bytes, x, y, { width: across, height });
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
