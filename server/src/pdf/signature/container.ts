import { createHash, X509Certificate } from 'node:crypto';
import { Null, ObjectIdentifier, OctetString, Sequence, Set } from 'asn1js';
import {
  AlgorithmIdentifier,
  Attribute,
  Certificate,
  ContentInfo,
  EncapsulatedContentInfo,
  IssuerAndSerialNumber,
  SignedAndUnsignedAttributes,
  SignedData,
  SignerInfo,
} from 'pkijs';

const OID = {
  sha256: '2.16.840.1.101.3.4.2.1',
  contentType: '1.2.840.113549.1.9.3',
  messageDigest: '1.2.840.113549.1.9.4',
  signingCertificateV2: '1.2.840.113549.1.9.16.2.47',
  rsa: '1.2.840.113549.1.1.1',
  ecdsaWithSha256: '1.2.840.10045.4.3.2',
};

/** Certificates in DER, the signer's first. */
export type Chain = readonly [Uint8Array, ...Uint8Array[]];

const octets = (bytes: Uint8Array) => new OctetString({ valueHex: bytes });
const sequence = (...value: Sequence['valueBlock']['value']) =>
  new Sequence({ value });

/** The three that PAdES asks for, in DER order. They name the whole chain, so none of it can be swapped. */
function attributes(chain: Chain, digest: Uint8Array): Attribute[] {
  const ids = chain.map(der =>
    sequence(octets(createHash('sha256').update(der).digest())),
  );
  return [
    [OID.contentType, new ObjectIdentifier({ value: ContentInfo.DATA })],
    [OID.messageDigest, octets(digest)],
    [OID.signingCertificateV2, sequence(sequence(...ids))],
  ].map(
    ([type, value]) => new Attribute({ type: String(type), values: [value] }),
  );
}

/** What the key signs, for a document with this SHA-256. */
export function bytesToSign(chain: Chain, digest: Uint8Array): Buffer {
  const value = attributes(chain, digest).map(one => one.toSchema());
  return Buffer.from(new Set({ value }).toBER());
}

const readChain = (chain: Chain) => ({
  bytes: Buffer.concat(chain),
  certificates: chain.map(der => Certificate.fromBER(new Uint8Array(der))) as [
    Certificate,
    ...Certificate[],
  ],
  keyType: new X509Certificate(chain[0]).publicKey.asymmetricKeyType,
});

/** Seal after seal has the same certificates, and reading them takes longer than signing. */
let lastChain: ReturnType<typeof readChain> | undefined;

/** The detached CMS signature. The same parts always give the same bytes. */
export function container(
  chain: Chain,
  digest: Uint8Array,
  signature: Uint8Array,
): Buffer {
  if (!lastChain?.bytes.equals(Buffer.concat(chain))) {
    lastChain = readChain(chain);
  }
  const { certificates, keyType } = lastChain;
  const [{ issuer, serialNumber }] = certificates;
  const sha256 = new AlgorithmIdentifier({ algorithmId: OID.sha256 });
  const signer = new SignerInfo({
    version: 1,
    sid: new IssuerAndSerialNumber({ issuer, serialNumber }),
    digestAlgorithm: sha256,
    signedAttrs: new SignedAndUnsignedAttributes({
      type: 0,
      attributes: attributes(chain, digest),
    }),
    signatureAlgorithm: new AlgorithmIdentifier(
      keyType === 'rsa'
        ? { algorithmId: OID.rsa, algorithmParams: new Null() }
        : { algorithmId: OID.ecdsaWithSha256 },
    ),
    signature: octets(signature),
  });
  const signed = new SignedData({
    version: 1,
    digestAlgorithms: [sha256],
    encapContentInfo: new EncapsulatedContentInfo({
      eContentType: ContentInfo.DATA,
    }),
    certificates,
    signerInfos: [signer],
  });
  const whole = new ContentInfo({
    contentType: ContentInfo.SIGNED_DATA,
    content: signed.toSchema(),
  });
  return Buffer.from(whole.toSchema().toBER());
}

/** The parts that `container` was given. Throws if the bytes are not a CMS signature. */
export function openContainer(bytes: Uint8Array) {
  const { content } = ContentInfo.fromBER(new Uint8Array(bytes));
  const { certificates = [], signerInfos } = new SignedData({
    schema: content,
  });
  const [first, ...rest] = certificates.map(
    one => new Uint8Array(one.toSchema().toBER()),
  );
  const signature = signerInfos[0]?.signature.valueBlock.valueHexView;
  if (!first || !signature) {
    throw new Error('The signature has no signer.');
  }
  return { chain: [first, ...rest] as Chain, signature };
}
