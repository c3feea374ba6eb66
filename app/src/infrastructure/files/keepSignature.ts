import { projectType } from '@site-records/domain';
import type { Device } from '../di/device';

export interface Signature {
  signerName: string;
  /** A data URI. */
  png: string;
}

/** Stores a signature, and returns the fields that lock a record with it. */
export async function keepSignature(
  { files, platform, records }: Device,
  projectId: string,
  { signerName, png }: Signature,
) {
  const project = await records.get(projectType, projectId);
  return {
    locked: true,
    signerName,
    projectAsSigned: project && {
      name: project.name,
      siteAddress: project.siteAddress,
      timeZone: project.timeZone,
    },
    signedAt: platform.now().toISOString(),
    signatureImageId: await files.keep(projectId, 'signature', png),
  };
}
