import type { Readable } from 'node:stream';
import type { SiteFile } from '@site-records/domain';

export type BlobKey = Pick<SiteFile, 'companyId' | 'id'>;

export type BlobSpec = BlobKey & Pick<SiteFile, 'size' | 'sha256'>;

/** Of a photo as PDFs print it. */
export const printKey = ({ companyId, id }: BlobKey): BlobKey => ({
  companyId,
  id: `${id}.print`,
});

/** Where the bytes of files live. */
export interface BlobStore {
  /** Stores the bytes durably, but only if they are the size and hash that `spec` gives. */
  put(spec: BlobSpec, bytes: AsyncIterable<Uint8Array>): Promise<void>;
  has(key: BlobKey): Promise<boolean>;
  sizeOf(key: BlobKey): Promise<number>;
  /** All of it, or from byte `first` up to and including `last`. */
  read(key: BlobKey, first?: number, last?: number): Promise<Readable>;
  /** Does nothing if they are not there. */
  remove(key: BlobKey): Promise<void>;
}
