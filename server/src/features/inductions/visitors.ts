import {
  inductionPassType,
  inductSteps,
  passStanding,
  visitorActor,
  wordingIdOf,
  type Gate,
  type GateStep,
  type Inducting,
  type InductionPass,
  type PassStanding,
  type Project,
} from '@site-records/domain';
import type { ServerContext } from '../../context';
import { withDrawnSignature } from '../../files/drawnSignature';
import type { LedgerTransaction } from '../../storage/ledger';
import { applySteps } from '../../sync/applySteps';

const saveSteps = (
  tx: LedgerTransaction,
  project: Project,
  steps: readonly GateStep[],
) => applySteps(tx, steps, visitorActor(project), 'Induction web form');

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

/** Returns the pass's code. A form that is sent twice gets the same pass, and changes nothing more. */
export function inductVisitor(
  context: ServerContext,
  project: Project,
  inducting: Omit<Inducting, 'signatureImageId'>,
): Promise<string> {
  const { company, phone, signature: dataUri } = inducting.form;
  const drawn = {
    actor: visitorActor(project),
    projectId: project.id,
    dataUri,
  };
  return withDrawnSignature(context, drawn, async (tx, keep) => {
    const held = await tx.get(inductionPassType, inducting.passId);
    if (
      held?.wordingId === wordingIdOf(inducting.induction) &&
      held.company === company &&
      (held.phone ?? '') === phone
    ) {
      return held.code;
    }
    const { code, steps } = await inductSteps(gateOf(tx, project), {
      ...inducting,
      signatureImageId: keep(),
    });
    await saveSteps(tx, project, steps);
    return code;
  });
}
