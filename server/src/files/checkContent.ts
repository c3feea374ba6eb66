import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import {
  checkPdfStart,
  LIMITS,
  refuse,
  type FileKind,
} from '@site-records/domain';
import sharp from 'sharp';

const INK_SHARE = { least: 0.001, most: 0.6 };

/** Decodes the whole picture, which is the only way to find that it was cut short. */
async function greyPixels(bytes: Readable, formats: readonly string[]) {
  const picture = sharp(await buffer(bytes), {
    failOn: 'truncated',
    limitInputPixels: false,
  });
  const damaged = () => {
    throw refuse.badFile('The picture is damaged or cut short.');
  };
  const { format, width, height } = await picture.metadata().catch(damaged);
  if (!formats.includes(format)) {
    throw refuse.badFile(`The picture must be ${formats.join(' or ')}.`);
  }
  if (width * height > LIMITS.photoPixels) {
    throw refuse.tooLarge('A picture is limited to 50 million pixels.');
  }
  return picture
    .resize(256, 256, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .greyscale()
    .raw()
    .toBuffer()
    .catch(damaged);
}

async function checkSignature(bytes: Readable) {
  const pixels = await greyPixels(bytes, ['png']);
  const ink = pixels.filter(grey => grey < 200).length / pixels.length;
  if (ink < INK_SHARE.least || ink > INK_SHARE.most) {
    throw refuse.badFile('The signature is blank or solid.');
  }
}

async function checkPdf(bytes: Readable) {
  const [start] = (await bytes.take(1).toArray()) as Buffer[];
  bytes.destroy();
  checkPdfStart(start);
}

const CHECKS: Record<FileKind, (bytes: Readable) => Promise<unknown>> = {
  photo: bytes => greyPixels(bytes, ['jpeg', 'png']),
  signature: checkSignature,
  pdf: checkPdf,
  drawing: checkPdf,
};

/** Refuses bytes that are not what their kind says. */
export const checkContent = (kind: FileKind, bytes: Readable) =>
  CHECKS[kind](bytes);
