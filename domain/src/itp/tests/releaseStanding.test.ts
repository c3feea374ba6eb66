import { formatAtSite } from '../../time';
import { firstInspection, noticeLength } from '../releaseStanding';

const HOUR = 60 * 60_000;

test.each(['Australia/Sydney', 'Australia/Lord_Howe', 'Asia/Kolkata'])(
  'the time that is offered in %s is a working hour with full notice',
  zone => {
    for (let step = 0; step < 400; step++) {
      const now = new Date(
        Date.UTC(2027, 0, 1) + step * 22.3 * HOUR,
      ).toISOString();
      const noticeHours = [0, 4, 24, 48][step % 4];
      const inspectAt = firstInspection(now, noticeHours, zone);
      expect(noticeLength({ inspectAt, noticeHours }, now).short).toBe(false);
      expect(formatAtSite(inspectAt, zone, 'd HH:mm')).toMatch(
        /^[1-5] (0[7-9]|1[0-6]):00$/,
      );
    }
  },
);

test.each([
  ['2027-01-11T09:00:00Z', '24 h notice'],
  ['2027-01-11T09:00:01Z', 'Short notice: 23 h of 24 h'],
  ['2027-01-12T08:20:00Z', 'Short notice: 40 min of 24 h'],
  ['2027-01-12T09:01:00Z', 'Notice after the inspection time'],
])('notice given at %s reads “%s”', (givenAt, text) => {
  const request = { inspectAt: '2027-01-12T09:00:00Z', noticeHours: 24 };
  expect(noticeLength(request, givenAt).text).toBe(text);
});
