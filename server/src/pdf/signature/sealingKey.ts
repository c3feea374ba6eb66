import type { KeyObject, X509Certificate } from 'node:crypto';
import type { Chain } from './container';

/** The key that seals, with its certificates. */
export interface Identity {
  key: KeyObject;
  chain: Chain;
  fingerprint: string;
}

/** The SHA-256 of the certificate, in lower-case hex. */
export const fingerprintOf = (certificate: X509Certificate) =>
  certificate.fingerprint256.replaceAll(':', '').toLowerCase();
