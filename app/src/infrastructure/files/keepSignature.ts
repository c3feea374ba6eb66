import type { Device } from '../di/device';

export interface Signature {
  signerName: string;
  /** A data URI. */
  png: string;
}

/** Stores a signature, and returns the fields that lock a record with it. */
export async function keepSignature(
  { files, platform }: Device,
  projectId: string,
  { signerName, png }: Signature,
) {
  return {
    locked: true,
    signerName,
    signedAt: platform.now().toISOString(),
    signatureImageId: await files.keep(projectId, 'signature', png),
  };
}
