/* eslint-disable no-bitwise -- the PDF standard defines its ciphers on bits. */
import { cbc } from '@noble/ciphers/aes.js';
import { md5 } from '@noble/hashes/legacy.js';
import { sha256, sha384, sha512 } from '@noble/hashes/sha2.js';
import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import { strToU8 } from 'fflate';
import type { PdfValue } from './pdfSyntax';

/** What the standard puts in place of an empty password. */
const PADDING =
  '28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a';

type Encryption = Map<string, PdfValue>;

const bytesOf = (value: PdfValue = '') => strToU8(String(value), true);

const startsAlike = (made: Uint8Array, stored: Uint8Array) =>
  made.every((byte, at) => byte === stored[at]);

function rc4(key: Uint8Array, data: Uint8Array): Uint8Array {
  const state = Uint8Array.from({ length: 256 }, (_, at) => at);
  let j = 0;
  const stir = (i: number, by: number) => {
    const a = state[i] ?? 0;
    j = (j + a + by) & 255;
    const b = state[j] ?? 0;
    [state[i], state[j]] = [b, a];
    return state[(a + b) & 255] ?? 0;
  };
  state.forEach((_, i) => stir(i, key[i % key.length] ?? 0));
  j = 0;
  return data.map((byte, at) => byte ^ stir(at + 1, 0));
}

/** ISO 32000-2, algorithms 2, 4 and 5. */
function olderCheckValue(from: Encryption, revision: number, id: PdfValue) {
  const bits = revision === 4 ? 128 : Number(from.get('/Length') ?? 40);
  const length = revision === 2 ? 5 : bits / 8;
  const padding = hexToBytes(PADDING);
  const permissions = Number(from.get('/P'));
  const plainMetadata =
    revision === 4 && from.get('/EncryptMetadata') === 'false';
  let key = md5(
    concatBytes(
      padding,
      bytesOf(from.get('/O')).subarray(0, 32),
      Uint8Array.from([0, 8, 16, 24], shift => permissions >> shift),
      bytesOf(id),
      new Uint8Array(plainMetadata ? 4 : 0).fill(255),
    ),
  ).subarray(0, length);
  if (revision === 2) {
    return rc4(key, padding);
  }
  for (let round = 0; round < 50; round++) {
    key = md5(key).subarray(0, length);
  }
  let value = md5(concatBytes(padding, bytesOf(id)));
  for (let round = 0; round < 20; round++) {
    value = rc4(
      key.map(byte => byte ^ round),
      value,
    );
  }
  return value;
}

/** ISO 32000-2, algorithm 2.B. */
function newerCheckValue(salt: Uint8Array, revision: number) {
  let key = sha256(salt);
  for (let round = 1, done = revision === 5; !done; round++) {
    const mixed = cbc(key.slice(0, 16), key.slice(16, 32), {
      disablePadding: true,
    }).encrypt(concatBytes(...Array<Uint8Array>(64).fill(key)));
    const pick = mixed.subarray(0, 16).reduce((sum, byte) => sum + byte) % 3;
    key = ([sha256, sha384][pick] ?? sha512)(mixed);
    done = round >= 64 && (mixed.at(-1) ?? 0) <= round - 32;
  }
  return key.subarray(0, 32);
}

/**
 * Whether readers open an encrypted PDF without asking. Many certificates and
 * drawings are encrypted only to forbid editing, under an empty password.
 */
export function opensUnasked(encryption: Encryption, id: PdfValue): boolean {
  const revision = Number(encryption.get('/R'));
  const stored = bytesOf(encryption.get('/U'));
  return (
    encryption.get('/Filter') === '/Standard' &&
    startsAlike(
      revision >= 5
        ? newerCheckValue(stored.subarray(32, 40), revision)
        : olderCheckValue(encryption, revision, id),
      stored,
    )
  );
}
