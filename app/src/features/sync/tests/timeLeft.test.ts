import { MEGABYTE } from '@site-records/domain';
import { offlineDevice } from '../../../testing/offlineDevice';
import { describeWhatIsLeft } from '../application/timeLeft';

test.each([
  [0, 0, ''],
  [1, 0, '1 change to send. Under a minute left.'],
  [500, 3, '500 changes and 1 file (3.0 MB) to send. About 3 minutes left.'],
  [0, 90, '1 file (90.0 MB) to send. About 60 minutes left.'],
  [0, 300, '1 file (300.0 MB) to send. About 3 hours left.'],
])(
  '%i changes and %i MB at 200 kbit/s: "%s"',
  async (count, megabytes, text) => {
    const device = await offlineDevice();
    device.link.pushes.took(800_000, 4000);
    device.link.uploads.took(MEGABYTE / 10, 4000);
    const pending = {
      changes: { count, bytes: count * 20_000 },
      files: megabytes ? [{ id: 'a', size: megabytes * MEGABYTE }] : [],
    };
    expect(describeWhatIsLeft(device, pending, true)).toBe(text);
    expect(describeWhatIsLeft(device, pending, false)).not.toContain('left');
  },
);
