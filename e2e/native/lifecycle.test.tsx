import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { screen, waitFor } from '@testing-library/react-native';
import { whileAwake } from '../../app/src/infrastructure/device/whileAwake';
import { openSqlite } from '../../app/src/infrastructure/database/openSqlite';
import { renderApp } from '../../app/src/testing/renderApp';
import { cutPower } from './fakes/disk';
import { hardware } from './fakes/hardware';
import { collectGarbage, openConnections } from './fakes/sqlite';
import { setNativePhone } from './nativePhone';

const phone = setNativePhone();
const { openJob } = phone;

describe('the database', () => {
  test('outlives the collection of another handle on its file', async () => {
    const [first, second] = [await openSqlite('a'), await openSqlite('a')];
    await first.close();
    collectGarbage();
    expect(await second.query('select 1', [])).toEqual([[1]]);
    await second.close();
  });

  test('is open once, however quickly Android recreates the activity', async () => {
    await openJob(() => '');
    await screen.findByTestId('Open ITPs');
    for (const ms of [0, 0, 1, 5, 20]) {
      screen.unmount();
      renderApp({});
      await new Promise(resolve => setTimeout(resolve, ms));
    }
    await screen.findByTestId('Open ITPs');
    collectGarbage();
    await phone.tap('New project');
    await phone.field('Site address');
    expect(hardware.mostConnections).toBe(1);
    screen.unmount();
    await waitFor(() => expect(openConnections()).toBe(0));
  });

  test.each([/journal_mode/, /user_version/])(
    'is closed when %s fails, and opens at the next try',
    async failing => {
      hardware.failingSql = failing;
      await openJob(() => '');
      await phone.role('button', 'Try again');
      expect(openConnections()).toBe(0);
      hardware.failingSql = null;
      await phone.tap('Try again');
      expect(await screen.findByTestId('Open ITPs')).toBeOnTheScreen();
    },
  );
});

test('a power cut just after signing loses neither the photo nor the signature', async () => {
  const { api } = await openJob(job => `itps/${job.itpId}`);
  await phone.tap('Pass 1.1', 'radio');
  await phone.tap('Pass 1.2', 'radio');
  await phone.sees(/^2 of 2 done/);
  await phone.tap('Add photo to 1.1');
  await phone.tap('Take photo');
  await phone.server.halt();
  await phone.tap('Capture');
  await phone.role('button', /^Photo 1/);
  await phone.tap('Sign stage');
  await phone.drawSignature();
  await phone.tap('Sign and lock');
  await waitFor(() => expect(screen.queryByText('Sign and lock')).toBeNull());
  cutPower();
  screen.unmount();

  await phone.server.resume();
  renderApp({});
  const folder = join(hardware.home, 'Documents/files');
  const held = readdirSync(folder, { recursive: true })
    .filter(name => /\.(jpg|png)$/.test(name))
    .map(name =>
      createHash('sha256')
        .update(readFileSync(join(folder, name)))
        .digest('hex'),
    );
  expect(held).toHaveLength(2);
  await waitFor(async () =>
    expect(await api.all('file')).toEqual(
      expect.arrayContaining(
        held.map(sha256 => expect.objectContaining({ sha256, uploaded: true })),
      ),
    ),
  );
});

describe('the screen stays awake', () => {
  test('until the last piece of work ends, though one fails', async () => {
    let finish;
    const long = whileAwake(() => new Promise(resolve => (finish = resolve)));
    await expect(
      whileAwake(() => Promise.reject(new Error('cut'))),
    ).rejects.toThrow('cut');
    await new Promise(resolve => setTimeout(resolve, 10));
    expect(hardware.awake).toBe(true);
    finish('done');
    expect(await long).toBe('done');
    await waitFor(() => expect(hardware.awake).toBe(false));
  });

  test('through an export, and no longer', async () => {
    await openJob(() => 'export');
    await phone.role('button', 'Export archive');
    await waitFor(() => expect(hardware.awake).toBe(false));
    const before = hardware.timesWoken;
    await phone.tap('Export archive');
    await waitFor(() => expect(hardware.shared).toHaveLength(1));
    expect(hardware.timesWoken).toBeGreaterThan(before);
    await waitFor(() => expect(hardware.awake).toBe(false));
  });
});
