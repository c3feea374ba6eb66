import jsQR from 'jsqr';
import sharp from 'sharp';

/** The text of the QR code in a picture. */
export async function readQr(picture) {
  const { data, info } = await sharp(picture)
    .flatten({ background: 'white' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}
