import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import {
  fileType,
  inductionPassType,
  inductSteps,
  newId,
  passStanding,
  PNG_DATA_URI,
  Refusal,
  refuse,
  visitorActor,
  wordingIdOf,
  type Gate,
  type GateStep,
  type Inducting,
  type InductionPass,
  type PassStanding,
  type Project,
  type SiteFile,
} from '@site-records/domain';
import { NIL } from 'uuid';
import type { ServerContext } from '../../context';
import { checkContent } from '../../files/checkContent';
import type { LedgerTransaction } from '../../storage/ledger';
import { applyInOrder, type Sender } from '../../sync/push';

/** Saves the steps with the same rules and audit trail as a device's changes. A refusal undoes them all. */
async function saveSteps(
  tx: LedgerTransaction,
  project: Project,
  steps: readonly GateStep[],
) {
  const items = steps.map(({ type, ...change }) => ({
    ...change,
    id: newId(),
    table: type.table,
    baseSeq: tx.firstSeq,
  }));
  const sender: Sender = {
    actor: visitorActor(project),
    device: { id: NIL, label: 'Induction web form' },
    clockSkewMs: null,
  };
  for (const { status, code, message } of await applyInOrder(
    tx,
    items,
    sender,
    new Set(),
  )) {
    if (code && message) {
      throw new Refusal(status, code, message);
    }
  }
}

export const gateOf = (reader: Gate['reader'], project: Project): Gate => ({
  reader,
  project,
  now: new Date().toISOString(),
});

/** Signs a pass's holder in or out. The standing is read inside the transaction, so a double tap does it once. */
export const moveVisitor = (
  { ledger }: ServerContext,
  project: Project,
  pass: InductionPass,
  stepsOf: (gate: Gate, standing: PassStanding) => GateStep[],
) =>
  ledger.write(project.companyId, async tx => {
    const gate = gateOf(tx, project);
    await saveSteps(tx, project, stepsOf(gate, await passStanding(gate, pass)));
  });

const SIGNATURE_PIXELS = 4_000_000;

async function storeSignature(
  { blobs }: ServerContext,
  project: Project,
  dataUri: string,
): Promise<SiteFile> {
  const bytes = Buffer.from(dataUri.slice(PNG_DATA_URI.length), 'base64');
  // A PNG's header gives its width and height here. Anyone can post, so a huge one is not decoded.
  if (
    bytes.length < 24 ||
    bytes.readUInt32BE(16) * bytes.readUInt32BE(20) > SIGNATURE_PIXELS
  ) {
    throw refuse.badFile('The signature could not be read. Sign again.');
  }
  const file: SiteFile = {
    id: newId(),
    companyId: project.companyId,
    createdBy: visitorActor(project).memberId,
    createdAt: new Date().toISOString(),
    projectId: project.id,
    kind: 'signature',
    size: bytes.length,
    sha256: createHash('sha256').update(bytes).digest('hex'),
    uploaded: true,
  };
  await checkContent(file, async () => Readable.from(bytes));
  await blobs.put(file, Readable.from(bytes));
  return file;
}

/** Returns the pass's code. A form that is sent twice gets the same pass, and changes nothing more. */
export async function inductVisitor(
  context: ServerContext,
  project: Project,
  inducting: Omit<Inducting, 'signatureImageId'>,
): Promise<string> {
  const file = await storeSignature(context, project, inducting.form.signature);
  let kept = false;
  try {
    return await context.ledger.write(project.companyId, async tx => {
      const held = await tx.get(inductionPassType, inducting.passId);
      const { company, phone } = inducting.form;
      if (
        held?.wordingId === wordingIdOf(inducting.induction) &&
        held.company === company &&
        (held.phone ?? '') === phone
      ) {
        return held.code;
      }
      const { code, steps } = await inductSteps(gateOf(tx, project), {
        ...inducting,
        signatureImageId: file.id,
      });
      tx.put(fileType, file);
      await saveSteps(tx, project, steps);
      kept = true;
      return code;
    });
  } finally {
    // With no record of its own, a signature would outlive its project's erasure.
    if (!kept) {
      await context.blobs.remove(file);
    }
  }
}
