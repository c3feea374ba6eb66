import {
  deliveryType,
  foldRuns,
  Names,
  resourcesToCopy,
  signsOfWork,
} from '@site-records/domain';
import { readDaysToSign } from '../application/readAmendedDays';
import { countUnsentFiles } from '../application/unsentFiles';
import { DATE, diaryDevice, sydney } from './diaryDevice';

const crew = (id, company) => ({
  id,
  company,
  people: 4,
  hours: null,
  work: '',
  removed: false,
});
const plant = (id, name) => ({
  id,
  name,
  state: 'working',
  note: '',
  removed: false,
});

test('copying leaves out the crews and plant that are already on the day, by hand or by the gate', () => {
  const copied = resourcesToCopy(
    {
      crews: [
        crew('a', 'Sample Steel'),
        crew('b', 'Sample Tiling'),
        crew('c', 'Sample Paint'),
        crew('f', 'Sampel Paint'),
      ],
      plant: [plant('d', 'Excavator'), plant('e', 'Excavator')],
    },
    {
      written: {
        crews: [crew('x', ' sample  steel')],
        plant: [plant('y', 'excavator')],
      },
      register: { companies: [{ company: 'SAMPLE PAINT' }] },
    },
    {
      firms: new Names([{ name: 'Sampel Paint', sameAs: 'Sample Paint' }]),
      plant: new Names([]),
    },
  );
  expect(copied).toMatchObject({
    crews: [{ id: 'b' }],
    plant: [{ id: 'e' }],
    already: ['Sample Steel', 'Sample Paint', 'Sampel Paint', 'Excavator'],
  });
});

test('a fold counts people, not visits', () => {
  const lines = ['One', 'Two', 'One', 'One'].map((name, key) => ({
    key,
    kind: 'signedIn',
    title: `Signed in: Worker ${name}`,
    detail: '',
  }));
  expect(
    foldRuns(lines, () => ({ many: 'signed in', ofPeople: true })),
  ).toMatchObject([{ title: '2 signed in', entries: lines }]);
});

test('weather and a note are no sign of work, and a crew is', async () => {
  const site = await diaryDevice();
  await site.write({ weather: 'Rain', note: 'Rained off.' });
  expect(signsOfWork(await site.read())).toBe('');
  await site.write({ crews: [crew('a', 'Sample Steel')] });
  expect(signsOfWork(await site.read())).toBe('4 people');
});

test('a signed day is listed from its first addendum until that is signed', async () => {
  const site = await diaryDevice();
  const listed = () =>
    readDaysToSign(
      site.device.records,
      site.projectId,
      site.timeZone,
      DATE,
      '2027-01-01',
    );
  const id = await site.deliver('Sample Steel', sydney('09:00', '04'));
  await site.sign('2027-01-04');
  expect(await listed()).toEqual([]);
  await site.change(deliveryType, id, { withdrawn: true });
  expect(await listed()).toEqual([{ date: '2027-01-04', amended: true }]);
  await site.sign('2027-01-04');
  expect(await listed()).toEqual([]);
});

test("a report's unsent pictures are those of its own days", async () => {
  const { device, projectId, deliver, sign } = await diaryDevice();
  const docketPhotoId = await device.files.keep(
    projectId,
    'photo',
    'data:image/jpeg;base64,aW5r',
  );
  await deliver('Sample Steel', sydney('09:00'), { docketPhotoId });
  await sign();
  const unsentOn = date =>
    countUnsentFiles(device.records, projectId, {
      report: 'diary',
      first: date,
      last: date,
    });
  expect([await unsentOn(DATE), await unsentOn('2027-01-05')]).toEqual([2, 0]);
});
