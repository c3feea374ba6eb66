import { bytesToHex } from '@noble/hashes/utils';

export const sha256Of = async (bytes: ArrayBuffer): Promise<string> =>
  bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)));
