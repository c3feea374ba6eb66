import {
  itpStageResultType,
  itpType,
  stageCheckId,
  stageCheckType,
  stageResultId,
  standingSubmission,
} from '@site-records/domain';
import {
  recordCheck,
  returnSubmission,
  submitCheck,
} from '../../app/src/features/itp/application/checkStage';

/** Undefined where the subcontractor's device does not hold that ITP. */
async function checkInHand({ dice, job }, { records, account }) {
  const itp = await records.get(itpType, dice.pick(job.itpIds));
  const { id: stageId, items } = dice.pick(job.stages);
  const id = itp && stageCheckId(itp.id, stageId, account.memberId);
  const read = async () => ({
    ...{ itp, stageId, items, seq: 0, results: [] },
    ...(await records.get(stageCheckType, id)),
  });
  return itp && { ...(await read()), read };
}

const saved = (world, { account }, one) =>
  world.saved.push({ ...one, by: account.memberId });

/** What a subcontractor and the site team do with an assigned ITP. */
export const CHECK_WORK = {
  async assignItp({ dice, job, subcontractorId }, { records, writer }) {
    const itp = await records.get(itpType, dice.pick(job.itpIds));
    if (itp) {
      const assigneeMemberId = itp.assigneeMemberId ? null : subcontractorId;
      await writer.update(itpType, itp, { assigneeMemberId });
    }
  },

  async checkItem(world, device) {
    const check = await checkInHand(world, device);
    if (check) {
      const { id: itemId } = world.dice.pick(check.items);
      const { projectId } = world.job;
      const photoId = await device.files.keep(projectId, 'photo', world.photo);
      const value = world.word();
      await recordCheck(device, check, [
        { itemId, note: value, photoIds: [photoId] },
      ]);
      const saw = check.results.find(one => one.itemId === itemId)?.note;
      saved(world, device, { value, saw });
      saved(world, device, { value: photoId, isFile: true });
    }
  },

  async submitStage(world, device) {
    const check = await checkInHand(world, device);
    if (check && check.status !== 'submitted') {
      const passes = check.items.map(({ id }) => ({
        itemId: id,
        outcome: 'pass',
      }));
      await recordCheck(device, check, passes);
      const signature = { signerName: world.word(), png: world.signature };
      await submitCheck(device, await check.read(), signature);
      saved(world, device, { value: signature.signerName });
    }
  },

  async returnStage(world, device) {
    const { dice, job } = world;
    const id = stageResultId(dice.pick(job.itpIds), dice.pick(job.stages).id);
    const stage = await device.records.get(itpStageResultType, id);
    const submission = standingSubmission(stage);
    if (submission) {
      const value = world.word();
      await returnSubmission(device, stage, submission, value);
      saved(world, device, { value });
    }
  },
};

const VERIFYING = {
  itemNote: 2,
  outcome: 3,
  sign: 1,
  assignItp: 1,
  returnStage: 5,
};

/** In place of the usual habits, in a storm whose ITPs are assigned. */
export const CHECK_HABITS = {
  admin: VERIFYING,
  member: VERIFYING,
  subcontractor: { checkItem: 2, submitStage: 5 },
};
