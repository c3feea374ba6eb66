import { siteDateTime } from '../../time';
import { cameraInstant, photoTimes, possibleTakenAt } from '../photoTimes';

const ZONE = 'Australia/Adelaide';
const ADDED = '2027-01-10T21:35:00.000Z';

const takenAt = (clock, offset?) =>
  possibleTakenAt(cameraInstant({ clock, offset }, ZONE), ADDED);

it.each([
  ['2027:01:06 14:20:00', '+10:30', '2027-01-06T03:50:00.000Z'],
  ['2027:01:06 14:20:00', '-08:00', '2027-01-06T22:20:00.000Z'],
  ['2026:07:06 14:20:09', undefined, '2026-07-06T04:50:09.000Z'],
  ['2027-01-06T14:20:00', '   :  ', '2027-01-06T03:50:00.000Z'],
])('a camera’s %s %s is %s', (clock, offset, instant) =>
  expect(takenAt(clock, offset)).toBe(instant),
);

it.each([
  undefined,
  '    :  :     :  :  ',
  '0000:00:00 00:00:00',
  '1970:01:01 00:00:00',
  '2000:01:01 00:03:10',
  '2026:02:30 10:00:00',
  '2026:02:03 24:00:00',
  '2026:02:03 10:61:00',
  '2027:01:11 09:00:00',
  '9999:12:31 23:59:59',
])('%s is no time at which a photo was taken', clock =>
  expect(takenAt(clock)).toBeUndefined(),
);

it('gives both times only where they differ', () => {
  const times = at => photoTimes({ takenAt: at, createdAt: ADDED }, ZONE);
  expect(times('2027-01-06T03:50:00.000Z')).toEqual([
    'Taken 6 Jan 2027, 2:20 pm',
    'Added 11 Jan 2027, 8:05 am',
  ]);
  expect(times(ADDED)).toEqual([`Taken ${siteDateTime(ADDED, ZONE)}`]);
  expect(times(undefined)).toEqual(['Added 11 Jan 2027, 8:05 am']);
});
