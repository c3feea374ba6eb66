import {
  delayType,
  deliveryType,
  newId,
  siteInstructionType,
  sitePhotoType,
} from '@site-records/domain';
import { mergeSpelling } from '../app/src/features/diary/application/mergeSpellings';
import { readSiteDay } from '../app/src/features/diary/application/readSiteDay';
import {
  copyResources,
  signOffDay,
  writeOnDay,
} from '../app/src/features/diary/application/writeDiary';
import type { Device } from '../app/src/infrastructure/di/device';
import { drawSignature, drawSitePhoto } from './pictures';
import { CLIENT } from './seedClaim';
import type { SiteClock } from './siteClock';

/** A signed day with an addendum, a wet day that is still to sign, and today. Run it last, so that the signed day holds the other seeds' records. */
export async function seedDiary(
  device: Device,
  projectId: string,
  clock: SiteClock,
): Promise<void> {
  const { writer, files, records } = device;
  const day = (daysAgo: number) => ({
    projectId,
    date: clock.day(daysAgo),
    seq: 0,
  });
  const [signed, wet, today] = [day(2), day(1), day(0)];
  const photo = async (tilt: number) =>
    files.keep(projectId, 'photo', await drawSitePhoto(tilt));
  const row = () => ({ id: newId(), removed: false });
  const resources = {
    crews: [
      {
        ...row(),
        company: 'Sample Formwork',
        people: 4,
        hours: 8,
        work: 'Edge boards, Lot 4',
        copied: false,
      },
    ],
    plant: [
      {
        ...row(),
        name: '5 t excavator',
        state: 'working' as const,
        note: '',
        company: 'Sample Civil',
        workingHours: 6,
        standbyHours: 2,
      },
    ],
  };

  await writer.create(deliveryType, {
    projectId,
    supplier: 'Sample Steel',
    items: '24 sheets SL82, docket 7731',
    receivedAt: clock.set(2, '08:10'),
  });
  await writeOnDay(device, signed, {
    weather: 'Fine',
    temperature: 27,
    ...resources,
    work: [
      {
        ...row(),
        company: 'Sample Steel',
        text: 'Placed and tied the mesh, Lot 4',
        locations: [],
      },
    ],
  });
  await writer.create(deliveryType, {
    projectId,
    supplier: 'Sample Steel P/L',
    items: 'Bar chairs',
    receivedAt: clock.set(2, '10:30'),
  });
  await mergeSpelling(
    device,
    { projectId, list: 'firms', name: 'Sample Steel P/L' },
    'Sample Steel',
  );
  await writer.create(sitePhotoType, {
    projectId,
    takenAt: clock.set(2, '14:20'),
    photoIds: [await photo(4), await photo(-9)],
    caption: 'Mesh placed, Lot 4',
  });
  clock.set(2, '15:40');
  await signOffDay(
    device,
    await readSiteDay(records, projectId, clock.timeZone, signed.date),
    { signerName: 'Sample Supervisor', png: await drawSignature() },
    [CLIENT],
  );

  clock.set(1, '06:50');
  await writeOnDay(device, signed, {
    note: 'Two sheets of mesh were bent, and went back on the truck.',
  });
  await copyResources(device, wet, resources);
  await writer.create(delayType, {
    projectId,
    cause: 'rain',
    to: clock.set(1, '14:00'),
    from: clock.set(1, '11:30'),
    workAffected: 'Pour stopped, Lot 3',
    photoIds: [await photo(12)],
  });
  await writer.create(siteInstructionType, {
    projectId,
    givenBy: 'Sample Engineer',
    text: 'Form a construction joint at grid C and scabble it before the next pour.',
    givenAt: clock.set(1, '12:15'),
  });
  await writeOnDay(device, wet, { weather: 'Rain', rainMm: 18 });

  clock.set(0, '06:55');
  await copyResources(device, today, resources);
  await writer.create(deliveryType, {
    projectId,
    supplier: 'Sample Concrete',
    items: '7.2 m³ N32, docket 40112',
    receivedAt: clock.set(0, '09:05'),
  });
}
