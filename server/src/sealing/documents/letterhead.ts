import type { Letterhead } from '../../pdf/document';
import type { DocumentSource } from '../sealable';

/** The company's logo, the client and the contract number; nothing where none is set. */
export function letterheadOf({
  company: { logo },
  project: { client, contractNumber },
}: Omit<DocumentSource, 'reader'>): Letterhead | undefined {
  const lines = [
    client && `Client: ${client}`,
    contractNumber && `Contract: ${contractNumber}`,
  ].filter(Boolean);
  return logo || lines.length > 0 ? { logo, lines } : undefined;
}
