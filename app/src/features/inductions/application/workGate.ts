import {
  findPass,
  inductionPassType,
  inductSteps,
  newId,
  passStanding,
  refuse,
  signInSteps,
  signOutSteps,
  statedSignOutSteps,
  type Gate,
  type GateStep,
  type Induction,
  type InductionForm,
  type PersonOnSite,
  type Project,
} from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';

const gateOf = ({ records, platform }: Device, project: Project): Gate => ({
  reader: records,
  project,
  now: platform.now().toISOString(),
});

async function saveSteps(device: Device, steps: readonly GateStep[]) {
  const edits = steps.map(async step => ({
    ...step,
    seenSeq: (await device.records.get(step.type, step.recordId))?.seq ?? 0,
  }));
  await device.writer.commit(await Promise.all(edits));
}

/** The id of the pass whose code was scanned or typed. */
export async function recognisePass(
  device: Device,
  project: Project,
  text: string,
): Promise<string> {
  const pass = await findPass(gateOf(device, project), text);
  if (!pass) {
    throw refuse.codeNotRecognised();
  }
  return pass.id;
}

export async function moveWorker(
  device: Device,
  project: Project,
  passId: string,
  way: 'in' | 'out',
): Promise<void> {
  const gate = gateOf(device, project);
  const pass = await device.records.get(inductionPassType, passId);
  if (!pass) {
    throw refuse.codeNotRecognised();
  }
  const stepsOf = way === 'in' ? signInSteps : signOutSteps;
  await saveSteps(device, stepsOf(gate, await passStanding(gate, pass)));
}

export const stateSignOut = async (
  device: Device,
  people: readonly PersonOnSite[],
  leftAt: string,
) => saveSteps(device, statedSignOutSteps(people, leftAt));

/** Issues a pass, or renews the one given, and signs its holder in. Returns its id. */
export async function inductWorker(
  device: Device,
  project: Project,
  induction: Induction,
  form: InductionForm,
  passId = newId(),
): Promise<string> {
  const { steps } = await inductSteps(gateOf(device, project), {
    induction,
    form,
    passId,
    signatureImageId: await device.files.keep(
      project.id,
      'signature',
      form.signature,
    ),
  });
  await saveSteps(device, steps);
  return passId;
}
