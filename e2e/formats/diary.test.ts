import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  addendaOf,
  diarySignoffType,
  siteInstructionType,
} from '@site-records/domain';
import { nodePlatform } from '../../app/headless';
import { readSiteDay } from '../../app/src/features/diary/application/readSiteDay';
import { openDevice } from '../../app/src/infrastructure/di/device';
import { scratchFolders } from '../support/cli';
import { serve } from '../support/serve';
import { KEEPER } from './holdings';

const SAMPLE = join(__dirname, 'samples/v1');
const newFolder = scratchFolders();
const readJson = (...path) => JSON.parse(readFileSync(join(...path)));

// The sample's own sign-off holds one made-up line. These are the lines that 0.1.0's
// `composeDay` makes of the sample device's records, and so what it would have signed.
const DAYS = readJson(__dirname, 'daysAsV1Showed.json');

test('a day that was signed as 0.1.0 showed it gains no addendum', async () => {
  const { account } = readJson(SAMPLE, 'held.json');
  const copy = newFolder();
  cpSync(SAMPLE, copy, { recursive: true });
  const server = await serve('serve', { DATA_DIR: join(copy, 'server') });
  try {
    const device = await openDevice(nodePlatform(join(copy, 'device')), {
      ...account,
      token: (await server.api(KEEPER)).token,
      serverUrl: server.url,
    });
    const { records } = device;
    await device.sync.syncNow();
    expect(await records.list(siteInstructionType)).toMatchObject([
      { number: 1 },
    ]);
    const [signoff] = await records.list(diarySignoffType, {});
    const addenda = {};
    for (const [date, lines] of Object.entries(DAYS)) {
      const day = await readSiteDay(
        records,
        signoff.projectId,
        'Australia/Sydney',
        date,
      );
      addenda[date] = addendaOf(day, [{ ...signoff, date, ...lines }]);
    }
    await device.close();
    expect(addenda).toEqual({ '2026-03-02': [], '2027-01-07': [] });
  } finally {
    await server.stop();
  }
});
