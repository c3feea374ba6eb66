import { deliveryType, projectType } from '@site-records/domain';
import { writeSetting } from '../../../infrastructure/database/settings';
import { CAUGHT_UP_SETTING } from '../../../infrastructure/sync/pullChanges';
import { offlineDevice } from '../../../testing/offlineDevice';
import { SAMPLE_SIGNATURE } from '../../../testing/sampleSignature';
import { readSiteDay } from '../application/readSiteDay';
import { signOffDay, writeOnDay } from '../application/writeDiary';

export const DATE = '2027-01-06';

/** A time on Sydney's clocks in January 2027. */
export const sydney = (time, day = '06') =>
  new Date(`2027-01-${day}T${time}:00+11:00`).toISOString();

/** An offline device with one project, and a clock that the test sets. */
export async function diaryDevice(
  timeZone = 'Australia/Sydney',
  replaced = {},
) {
  let now = sydney('16:00');
  const device = await offlineDevice({ now: () => new Date(now), ...replaced });
  const { writer, records, db } = device;
  const setCaughtUp = is =>
    db.write(tx => writeSetting(tx, CAUGHT_UP_SETTING, is));
  await setCaughtUp(true);
  const projectId = await writer.create(projectType, {
    name: 'Hall',
    timeZone,
  });
  const read = (date = DATE) => readSiteDay(records, projectId, timeZone, date);
  return {
    device,
    projectId,
    timeZone,
    read,
    setCaughtUp,
    setClock: instant => (now = instant),
    create: (type, payload) => writer.create(type, { projectId, ...payload }),
    change: (type, id, payload) => writer.update(type, { id, seq: 0 }, payload),
    deliver: (supplier, receivedAt, more) =>
      writer.create(deliveryType, { projectId, supplier, receivedAt, ...more }),
    write: (changed, date = DATE) =>
      writeOnDay(device, { projectId, date, seq: 0 }, changed),
    sign: async (date = DATE, shown) =>
      signOffDay(device, shown ?? (await read(date)), {
        signerName: 'Sample Admin',
        png: SAMPLE_SIGNATURE,
      }),
  };
}
