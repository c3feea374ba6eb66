import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import {
  checkInk,
  checkPdf,
  LIMITS,
  refuse,
  type SiteFile,
} from '@site-records/domain';
import sharp from 'sharp';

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

async function partOf(bytes: Readable, start: number, length: number) {
  const parts: Buffer[] = [];
  let at = 0;
  for await (const chunk of bytes as AsyncIterable<Buffer>) {
    if (at + chunk.length > start) {
      parts.push(chunk.subarray(Math.max(0, start - at)));
    }
    at += chunk.length;
    if (at >= start + length) {
      break;
    }
  }
  return Buffer.concat(parts).subarray(0, length);
}

/** Refuses bytes that are not what their kind says. */
export async function checkContent(
  { kind, size }: Pick<SiteFile, 'kind' | 'size'>,
  open: () => Promise<Readable>,
): Promise<void> {
  if (kind === 'photo') {
    await greyPixels(await open(), ['jpeg', 'png']);
  } else if (kind === 'signature') {
    checkInk({ data: await greyPixels(await open(), ['png']), channels: 1 });
  } else {
    await checkPdf({
      size,
      read: async (start, length) => partOf(await open(), start, length),
    });
  }
}
