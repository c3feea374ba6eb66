import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { ServerContext } from '../context';
import { installationSetting } from '../storage/database/installation';
import type { Printer } from '../pdf/printer';
import { usingSetting } from '../settings';
import { fingerprintOf, type Identity } from '../pdf/signature/sealingKey';

const CERTIFICATE =
  /-----BEGIN CERTIFICATE-----[^-]+-----END CERTIFICATE-----/g;
const SETTING = 'sealingIdentity';

function readIdentity(pem: string): Identity {
  if (!/-----BEGIN (RSA |EC )?PRIVATE KEY-----/.test(pem)) {
    throw new Error('it holds no unencrypted private key');
  }
  const key = createPrivateKey(pem);
  if (!['rsa', 'ec'].includes(key.asymmetricKeyType ?? '')) {
    throw new Error('its key must be RSA or ECDSA');
  }
  const all = (pem.match(CERTIFICATE) ?? []).map(
    one => new X509Certificate(one),
  );
  const own = all.find(certificate => certificate.checkPrivateKey(key));
  if (!own) {
    throw new Error('it holds no certificate for its key');
  }
  if (Date.parse(own.validTo) < Date.now()) {
    throw new Error(`its certificate expired on ${own.validTo}`);
  }
  const issuers = all.filter(one => one !== own).map(one => one.raw);
  return { key, chain: [own.raw, ...issuers], fingerprint: fingerprintOf(own) };
}

/** The operator's own key and certificates. Throws an error that says what is wrong with the file. */
export const suppliedIdentity = (path: string): Promise<Identity> =>
  usingSetting('SEAL_PEM', async () =>
    readIdentity(await readFile(path, 'utf8')),
  );

/** The installation's own key, made by the first process to start. It lives in the database, so all share it. */
async function ownIdentity(
  { db, installation }: ServerContext,
  printer: Printer,
): Promise<Identity> {
  const kept = await db
    .selectFrom('installation')
    .select('value')
    .where('name', '=', SETTING)
    .executeTakeFirst();
  const pem = kept?.value ?? (await printer.run('selfIssue', installation.id));
  return readIdentity(await installationSetting(db, SETTING, pem));
}

/** Keeps the certificate for good, so that its PDFs are known as ours after the key has changed. */
async function rememberCertificate(
  { db }: ServerContext,
  { fingerprint, chain }: Identity,
): Promise<void> {
  await db
    .insertInto('sealCertificates')
    .values({ fingerprint, pem: new X509Certificate(chain[0]).toString() })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** The key that this server seals with: the operator's if one is set, and otherwise its own. */
export async function sealingIdentity(
  context: ServerContext,
  printer: Printer,
): Promise<Identity> {
  const { sealPem } = context.settings;
  const identity = await (sealPem
    ? suppliedIdentity(sealPem)
    : ownIdentity(context, printer));
  await rememberCertificate(context, identity);
  return identity;
}
