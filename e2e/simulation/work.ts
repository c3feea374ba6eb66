import {
  conflictType,
  defectSteps,
  defectType,
  deliveryType,
  diaryDayId,
  diaryDayType,
  itpStageResultType,
  memberType,
  newId,
  rfiType,
  sealType,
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
import { CHECK_WORK } from './checks';
import { LINK_WORK } from './links';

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

const saved = (world, { account }, ...values) =>
  world.saved.push(...values.map(one => ({ ...one, by: account.memberId })));

const keepPhoto = ({ job, photo }, { files }, projectId = job.projectId) =>
  files.keep(projectId, 'photo', photo);

async function someDefect({ dice, defectIds }, { records }) {
  return records.get(defectType, dice.pick(defectIds));
}

const someDelivery = async ({ dice }, { records }) =>
  dice.pick(await records.list(deliveryType, { withdrawn: 'also' }));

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
  ...CHECK_WORK,
  ...LINK_WORK,

  async weather(world, device) {
    const day = await dayInHand(world, device);
    const value = world.word();
    await writeOnDay(device, day, { weather: value });
    saved(world, device, { value, saw: day.weather });
  },

  async diaryNote(world, device) {
    const value = world.word();
    await writeOnDay(device, await dayInHand(world, device), { note: value });
    saved(world, device, { value });
  },

  async delivery(world, device) {
    const [value, projectId] = [
      world.word(),
      world.dice.pick(world.projectIds),
    ];
    const photoId = await keepPhoto(world, device, projectId);
    await device.writer.create(deliveryType, {
      projectId,
      supplier: value,
      docketPhotoId: photoId,
      receivedAt: device.platform.now().toISOString(),
    });
    saved(world, device, { value }, { value: photoId, isFile: true });
  },

  async correctDelivery(world, device) {
    const delivery = await someDelivery(world, device);
    if (delivery) {
      const value = world.word();
      await device.writer.update(deliveryType, delivery, { items: value });
      saved(world, device, { value, saw: delivery.items });
    }
  },

  async withdrawOrPutBack(world, device) {
    const delivery = await someDelivery(world, device);
    if (delivery) {
      await device.writer.update(
        deliveryType,
        delivery,
        delivery.withdrawn
          ? { withdrawn: false }
          : { withdrawn: true, withdrawnReason: 'Wrong site' },
      );
    }
  },

  async withdrawPhoto(world, device) {
    const defect = await someDefect(world, device);
    const id = world.dice.pick(
      defect?.history.flatMap(one => one.photoIds) ?? [],
    );
    if (id) {
      const withdrawPart = { id, reason: 'Blurred' };
      await device.writer.update(defectType, defect, { withdrawPart });
    }
  },

  async itemNote(world, device) {
    const stage = await stageInHand(world, device);
    let saw = stage.shown?.note;
    // Typing saves at each pause.
    for (const value of [world.word(), world.word()]) {
      await recordResults(device, stage, [
        { itemId: stage.itemId, note: value },
      ]);
      saved(world, device, { value, saw });
      saw = value;
    }
  },

  async itemPhoto(world, device) {
    const stage = await stageInHand(world, device);
    const value = await keepPhoto(world, device);
    await recordResults(device, stage, [
      { itemId: stage.itemId, photoIds: [value] },
    ]);
    saved(world, device, { value, isFile: true });
  },

  async outcome(world, device) {
    const stage = await stageInHand(world, device);
    const { id, itemId, shown } = stage;
    const outcome = world.dice.pick(['pass', 'fail', 'na']);
    await recordResults(device, stage, [{ itemId, outcome }]);
    if (outcome !== shown?.outcome) {
      const by = device.account.memberId;
      world.outcomes.push({ id, itemId, outcome, by, saw: shown?.outcome });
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
    saved(world, device, { value: signerName });
    world.signed.set(signerName, seen.results);
  },

  async settle(world, device) {
    const { records, writer } = device;
    const open = await records.list(conflictType, { statuses: ['open'] });
    const conflict = open.find(one => one.path === 'weather');
    if (conflict) {
      const day = await records.get(diaryDayType, conflict.recordId);
      const restoring = world.dice.chance(0.5);
      await settleConflict(writer, conflict, restoring ? day : undefined);
      if (restoring) {
        saved(world, device, { value: conflict.other, saw: day.weather });
      }
    }
  },

  async raiseDefect(world, device) {
    const value = world.word();
    const id = await device.writer.create(defectType, {
      projectId: world.job.projectId,
      title: value,
      assigneeMemberId: world.dice.pick([world.subcontractorId, null]),
    });
    world.defectIds.push(id);
    saved(world, device, { value });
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
      const { role } = await device.records.get(
        memberType,
        device.account.memberId,
      );
      const [value, photoId] = [world.word(), await keepPhoto(world, device)];
      const status = world.dice.pick(defectSteps(defect.status, role));
      await updateDefect(device, defect, {
        status,
        note: value,
        photoIds: [photoId],
      });
      saved(
        world,
        device,
        { value, step: status && { id: defect.id, status } },
        { value: photoId, isFile: true },
      );
    }
  },

  async raiseRfi(world, device) {
    const value = world.word();
    await device.writer.create(rfiType, {
      projectId: world.job.projectId,
      question: value,
      requiredBy: '2027-02-01',
    });
    saved(world, device, { value });
  },

  /** After a restore, the PDF may then bring its stage back before its signer does, with other conflicts than it first had. */
  async openPdf({ dice, replays }, { records, files }) {
    const seal = !replays && dice.pick(await records.list(sealType));
    await (seal && files.open(seal.pdfId).catch(() => {}));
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
  delivery: 2,
  correctDelivery: 2,
  withdrawOrPutBack: 1,
  withdrawPhoto: 1,
  itemNote: 5,
  itemPhoto: 1,
  outcome: 6,
  sign: 3,
  settle: 2,
  raiseDefect: 1,
  reassign: 2,
  moveDefect: 2,
  raiseRfi: 1,
  openPdf: 1,
  invalidItem: 1,
  orphanItem: 1,
};

/** How likely each role is to do each kind of work. */
export const HABITS = {
  admin: STAFF_WORK,
  member: { ...STAFF_WORK, forbiddenItem: 1 },
  subcontractor: { moveDefect: 5, forbiddenItem: 1 },
};
