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
import { thumbnail } from './pictures';

function damaged(): never {
  throw refuse.badFile('The picture is damaged or cut short.');
}

async function pictureIn(stream: Readable, formats: readonly string[]) {
  const bytes = await buffer(stream);
  const { format, width, height } = await sharp(bytes, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(damaged);
  if (!formats.includes(format)) {
    throw refuse.badFile(`The picture must be ${formats.join(' or ')}.`);
  }
  if (width * height > LIMITS.photoPixels) {
    throw refuse.tooLarge('A picture is limited to 50 million pixels.');
  }
  return bytes;
}

const greyPixels = (bytes: Buffer) =>
  sharp(bytes, { failOn: 'truncated' })
    .resize(256, 256, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .greyscale()
    .raw()
    .toBuffer()
    .catch(damaged);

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

/** Refuses bytes that are not what their kind says. Only decoding all of a photo shows that it was cut short, so this also gives it as PDFs print it. */
export async function checkContent(
  { kind, size }: Pick<SiteFile, 'kind' | 'size'>,
  open: () => Promise<Readable>,
): Promise<Buffer | null> {
  if (kind === 'photo') {
    const bytes = await pictureIn(await open(), ['jpeg', 'png']);
    return thumbnail({ kind }, bytes).catch(damaged);
  }
  if (kind === 'signature') {
    const data = await greyPixels(await pictureIn(await open(), ['png']));
    checkInk({ data, channels: 1 });
  } else {
    await checkPdf({
      size,
      read: async (start, length) => partOf(await open(), start, length),
    });
  }
  return null;
}
