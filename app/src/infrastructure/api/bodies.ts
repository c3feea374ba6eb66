import { concatBytes } from '@noble/hashes/utils';
import { Gzip, strToU8 } from 'fflate';
import { breather } from '../breather';

const GZIP_SLICE = 16 * 1024;

/** A slice at a time, since Hermes takes seconds over a large push. */
export async function gzipped(text: string): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = strToU8(text);
  const pieces: Uint8Array[] = [];
  const gzip = new Gzip({ level: 1, mem: 4 }, piece => pieces.push(piece));
  const breathe = breather();
  for (let at = 0; at < bytes.length; at += GZIP_SLICE) {
    const end = at + GZIP_SLICE;
    gzip.push(bytes.subarray(at, end), end >= bytes.length);
    await breathe();
  }
  return concatBytes(...pieces) as Uint8Array<ArrayBuffer>;
}

/** React Native's types lack `body`, which the `fetch` that Expo installs has. */
interface Streamed {
  body: {
    getReader(): { read(): Promise<{ value?: Uint8Array<ArrayBuffer> }> };
  } | null;
}

/** Hands over a reply's bytes as they arrive. */
export async function readBody(
  response: Response,
  take: (bytes: Uint8Array<ArrayBuffer>) => unknown,
): Promise<void> {
  const reader = (response as unknown as Streamed).body?.getReader();
  const next = async () => (await reader?.read())?.value;
  for (let bytes = await next(); bytes; bytes = await next()) {
    await take(bytes);
  }
}

export async function readJson(response: Response, moved: () => void) {
  const decoder = new TextDecoder();
  let text = '';
  await readBody(response, bytes => {
    moved();
    text += decoder.decode(bytes, { stream: true });
  });
  return JSON.parse(text) as unknown;
}
