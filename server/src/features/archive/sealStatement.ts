import { sign, verify, X509Certificate } from 'node:crypto';
import {
  canonicalJson,
  grouped,
  isWithin,
  sealType,
  siteDate,
  STATEMENT_FORMAT,
  type DateRange,
  type Project,
  type RecordReader,
  type SealStatement,
  type SignedStatement,
} from '@site-records/domain';
import { fingerprintOf, type Identity } from '../../pdf/signature/sealingKey';

async function endsOfSeries(
  reader: RecordReader,
  { id: projectId, timeZone }: Project,
  range: DateRange,
) {
  const seals = (await reader.list(sealType, { projectId }))
    .filter(seal => isWithin(range, siteDate(seal.sealedAt, timeZone)))
    .sort((a, b) => a.number - b.number);
  return [...grouped(seals, seal => seal.epoch).values()]
    .flatMap(all => all.filter((_, at) => at === 0 || at === all.length - 1))
    .map(({ id, epoch, number, sha256 }) => ({ id, epoch, number, sha256 }));
}

/** Signed with the sealing key. JSON can never be taken for what a PDF's signature covers, which is DER. */
export async function stateLastSeals(
  reader: RecordReader,
  projects: readonly Project[],
  { from, to }: DateRange,
  { key, chain }: Identity,
): Promise<SignedStatement> {
  const stated: SealStatement = {
    format: STATEMENT_FORMAT,
    statedAt: new Date().toISOString(),
    from,
    to,
    projects: [],
  };
  for (const project of projects) {
    const ends = await endsOfSeries(reader, project, stated);
    stated.projects.push({ id: project.id, name: project.name, ends });
  }
  const statement = canonicalJson(stated);
  return {
    statement,
    signature: sign('sha256', Buffer.from(statement), key).toString('base64'),
    certificate: new X509Certificate(chain[0]).toString(),
  };
}

/** The statement, with the fingerprint of whoever signed it. Undefined if it was altered. */
export function openStatement(signed: SignedStatement) {
  try {
    const certificate = new X509Certificate(signed.certificate);
    const stated = JSON.parse(signed.statement) as SealStatement;
    const intact = verify(
      'sha256',
      Buffer.from(signed.statement),
      certificate.publicKey,
      Buffer.from(signed.signature, 'base64'),
    );
    return intact && stated.format === STATEMENT_FORMAT
      ? { ...stated, fingerprint: fingerprintOf(certificate) }
      : undefined;
  } catch {
    return undefined;
  }
}

export type OpenedStatement = NonNullable<ReturnType<typeof openStatement>>;
