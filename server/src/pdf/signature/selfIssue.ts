import {
  KeyObject,
  randomBytes,
  webcrypto,
  X509Certificate,
} from 'node:crypto';
import { BitString, Integer, Utf8String } from 'asn1js';
import {
  AttributeTypeAndValue,
  Certificate,
  Extension,
  id_KeyUsage,
  RelativeDistinguishedNames,
  Time,
  TimeType,
} from 'pkijs';

const COMMON_NAME = '2.5.4.3';
const SIGNING_AND_COMMITMENT = { valueHex: Uint8Array.of(0xc0), unusedBits: 6 };
const DAY_MS = 86_400_000;

/** RFC 5280's date for a certificate that does not expire. */
const NEVER = new Date('9999-12-31T23:59:59Z');

/** A new ECDSA private key and its self-issued certificate, as PEM. */
export async function selfIssue(installationId: string): Promise<string> {
  const { privateKey, publicKey } = await webcrypto.subtle.generateKey(
    { name: 'ECDSA', namedCurve: 'P-256' },
    true,
    ['sign', 'verify'],
  );
  const value = `Site Records seal ${installationId.slice(0, 8)}`;
  const name = new RelativeDistinguishedNames({
    typesAndValues: [
      new AttributeTypeAndValue({
        type: COMMON_NAME,
        value: new Utf8String({ value }),
      }),
    ],
  });
  const certificate = new Certificate({
    version: 2,
    // The first byte keeps it positive.
    serialNumber: new Integer({
      valueHex: Uint8Array.of(1, ...randomBytes(15)),
    }),
    issuer: name,
    subject: name,
    notBefore: new Time({ value: new Date(Date.now() - DAY_MS) }),
    notAfter: new Time({ type: TimeType.GeneralizedTime, value: NEVER }),
    extensions: [
      new Extension({
        extnID: id_KeyUsage,
        critical: true,
        extnValue: new BitString(SIGNING_AND_COMMITMENT).toBER(),
      }),
    ],
  });
  await certificate.subjectPublicKeyInfo.importKey(publicKey);
  await certificate.sign(privateKey, 'SHA-256');
  const der = Buffer.from(certificate.toSchema().toBER());
  const key = KeyObject.from(privateKey).export({
    type: 'pkcs8',
    format: 'pem',
  });
  return `${key}${new X509Certificate(der)}`;
}
