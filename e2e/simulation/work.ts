import {
  conflictType,
  defectSteps,
  defectType,
  deliveryType,
  diaryDayId,
  diaryDayType,
  itpStageResultType,
  newId,
  stageResultId,
} from '@site-records/domain';
import { updateDefect } from '../../app/src/features/defects/application/defects';
import { writeOnDay } from '../../app/src/features/diary/application/writeDiary';
import {
  recordResults,
  signStage,
} from '../../app/src/features/itp/application/runItp';
import { outboxItems } from '../../app/src/infrastructure/database/schema';
import { settleConflict } from '../../app/src/infrastructure/records/settleConflict';

const DATES = ['2027-01-05', '2027-01-06'];

// Each piece of work goes through the app's use cases, and then notes in `world.saved` what the user was told is saved.
// `saw` is what it replaced on their screen: only a value that somebody saw may go without a trace.

async function dayInHand({ dice, job }, { records }) {
  const [{ projectId }, date] = [job, dice.pick(DATES)];
  const day = await records.get(diaryDayType, diaryDayId(projectId, date));
  return { projectId, date, seq: 0, ...day };
}

async function stageInHand({ dice, job }, { records }) {
  const itp = { id: dice.pick(job.itpIds), projectId: job.projectId };
  const { id: stageId, items } = dice.pick(job.stages);
  const id = stageResultId(itp.id, stageId);
  const seen = await records.get(itpStageResultType, id);
  const itemId = dice.pick(items).id;
  const shown = seen?.results.find(result => result.itemId === itemId);
  return { id, itp, stageId, items, seen, itemId, shown };
}

const keepPhoto = ({ job, photo }, { files }) =>
  files.keep(job.projectId, 'photo', photo);

async function someDefect({ dice, defectIds }, { records }) {
  return records.get(defectType, dice.pick(defectIds));
}

/** Puts an item in the outbox as a faulty or altered app might, past the device's own checks. */
async function smuggle(world, { db }, expected, item) {
  const id = newId();
  await db.write(tx =>
    tx.sql.insert(outboxItems).values({
      ...item,
      id,
      payload: JSON.stringify(item.payload),
      baseSeq: 0,
      at: new Date().toISOString(),
      state: 'pending',
    }),
  );
  world.bad.set(id, expected);
}

export const WORK = {
  async weather(world, device) {
    const day = await dayInHand(world, device);
    const value = world.word();
    await writeOnDay(device, day, { weather: value });
    world.saved.push({ value, saw: day.weather });
  },

  async diaryNote(world, device) {
    const value = world.word();
    await writeOnDay(device, await dayInHand(world, device), { note: value });
    world.saved.push({ value });
  },

  async delivery(world, device) {
    const [value, photoId] = [world.word(), await keepPhoto(world, device)];
    await device.writer.create(deliveryType, {
      projectId: world.job.projectId,
      supplier: value,
      docketPhotoId: photoId,
      receivedAt: device.platform.now().toISOString(),
    });
    world.saved.push({ value }, { value: photoId, isFile: true });
  },

  async itemNote(world, device) {
    const stage = await stageInHand(world, device);
    let saw = stage.shown?.note;
    // Typing saves at each pause.
    for (const value of [world.word(), world.word()]) {
      await recordResults(device, stage, [
        { itemId: stage.itemId, note: value },
      ]);
      world.saved.push({ value, saw });
      saw = value;
    }
  },

  async itemPhoto(world, device) {
    const stage = await stageInHand(world, device);
    const value = await keepPhoto(world, device);
    await recordResults(device, stage, [
      { itemId: stage.itemId, photoIds: [value] },
    ]);
    world.saved.push({ value, isFile: true });
  },

  async outcome(world, device) {
    const stage = await stageInHand(world, device);
    const { id, itemId, shown } = stage;
    const outcome = world.dice.pick(['pass', 'fail', 'na']);
    await recordResults(device, stage, [{ itemId, outcome }]);
    if (outcome !== shown?.outcome) {
      world.outcomes.push({ id, itemId, outcome, saw: shown?.outcome });
    }
  },

  async sign(world, device) {
    const stage = await stageInHand(world, device);
    const blank = stage.items.filter(
      ({ id }) => !stage.seen?.results.some(r => r.itemId === id && r.outcome),
    );
    await recordResults(
      device,
      stage,
      blank.map(({ id }) => ({ itemId: id, outcome: 'pass' })),
    );
    const seen = await device.records.get(itpStageResultType, stage.id);
    const signerName = world.word();
    const signature = { signerName, png: world.signature };
    await signStage(device, { ...stage, seen }, signature);
    world.saved.push({ value: signerName });
    world.signed.set(signerName, seen.results);
  },

  async settle(world, { records, writer }) {
    const open = await records.list(conflictType, { statuses: ['open'] });
    const conflict = open.find(one => one.path === 'weather');
    if (conflict) {
      const day = await records.get(diaryDayType, conflict.recordId);
      const restoring = world.dice.chance(0.5);
      await settleConflict(writer, conflict, restoring ? day : undefined);
      if (restoring) {
        world.saved.push({ value: conflict.other, saw: day.weather });
      }
    }
  },

  async raiseDefect(world, { writer }) {
    const value = world.word();
    const id = await writer.create(defectType, {
      projectId: world.job.projectId,
      title: value,
      assigneeMemberId: world.dice.pick([world.subcontractorId, null]),
    });
    world.defectIds.push(id);
    world.saved.push({ value });
  },

  async reassign(world, device) {
    const defect = await someDefect(world, device);
    if (defect) {
      await device.writer.update(defectType, defect, {
        assigneeMemberId: defect.assigneeMemberId
          ? null
          : world.subcontractorId,
      });
    }
  },

  async moveDefect(world, device) {
    const defect = await someDefect(world, device);
    if (defect) {
      const { role } = device.account;
      const [value, photoId] = [world.word(), await keepPhoto(world, device)];
      await updateDefect(device, defect, {
        status: world.dice.pick(defectSteps(defect.status, role)),
        note: value,
        photoIds: [photoId],
      });
      // The defect may have been taken from a subcontractor meanwhile.
      const refusable = role === 'subcontractor';
      world.saved.push(
        { value, refusable },
        { value: photoId, isFile: true, refusable },
      );
    }
  },

  invalidItem: (world, device) =>
    smuggle(world, device, 'failed', {
      op: 'create',
      table: 'delivery',
      recordId: newId(),
      payload: { projectId: world.job.projectId, supplier: 7 },
    }),

  orphanItem: (world, device) =>
    smuggle(world, device, 'pending', {
      op: 'update',
      table: 'delivery',
      recordId: newId(),
      payload: { supplier: 'Never created' },
    }),

  forbiddenItem: (world, device) =>
    smuggle(world, device, 'failed', {
      op: 'update',
      table: 'member',
      recordId: device.account.memberId,
      payload: { role: 'admin' },
    }),
};

const STAFF_WORK = {
  weather: 5,
  diaryNote: 2,
  delivery: 1,
  itemNote: 5,
  itemPhoto: 1,
  outcome: 6,
  sign: 3,
  settle: 2,
  raiseDefect: 1,
  reassign: 2,
  moveDefect: 1,
  invalidItem: 1,
  orphanItem: 1,
};

/** How likely each role is to do each kind of work. */
export const HABITS = {
  admin: STAFF_WORK,
  member: { ...STAFF_WORK, forbiddenItem: 1 },
  subcontractor: { moveDefect: 5, forbiddenItem: 1 },
};
