import { randomBytes } from 'node:crypto';
import { MEGABYTE } from '@site-records/domain';
import { startRelay } from '../../bench/relay';
import { eventually } from '../support/eventually';
import { openPhone } from '../support/phone';
import { pdfFile, sampleProject } from '../support/recordSteps';
import { ADMIN, setScene } from '../support/scene';
import { drawSheet } from '../support/sheets';

const scene = setScene();

test('a drawing goes up and comes down over a link that keeps dropping, through a reload each way', async () => {
  const api = await scene.server.api(ADMIN);
  const projectId = await sampleProject(api);
  const drawings = `/projects/${projectId}/drawings`;
  const sheet = await drawSheet('Plan rev A');
  const end = sheet.subarray(sheet.lastIndexOf('startxref'));
  const padding = `\n%${randomBytes(2 * MEGABYTE).toString('hex')}\n`;
  const large = Buffer.concat([sheet, Buffer.from(padding), end]);

  const shape = {};
  const relay = await startRelay(scene.server.url, shape);
  const phone = await openPhone({ ...scene.server, url: relay.url });
  /** Runs `work` on a weak link, and gives the bytes that it took as a share of the drawing's. */
  async function weakly(work) {
    const before = relay.carried.bytes;
    Object.assign(shape, { kbits: 3000, cutEveryBytes: 0.7 * MEGABYTE });
    await work(() =>
      eventually(
        () =>
          expect(relay.carried.bytes - before).toBeGreaterThan(2.5 * MEGABYTE),
        60_000,
      ),
    );
    Object.assign(shape, { kbits: undefined, cutEveryBytes: undefined });
    return (relay.carried.bytes - before) / large.length;
  }
  try {
    await phone.signIn(ADMIN);
    await phone.visit(drawings);
    await phone.tap('New drawing');
    await phone.fill('Number', 'A-101');
    await phone.fill('Revision', 'A');
    await phone.pickFiles('Choose PDF', pdfFile(large));
    await phone.sees('Choose another PDF');
    await phone.page.evaluate(() => navigator.serviceWorker.ready);
    const up = await weakly(async partWay => {
      await phone.tap('Save drawing');
      await partWay();
      await phone.visit('/queue');
      await phone.sees(/^1 file \(.*\) to send\./);
      await eventually(
        async () =>
          expect(await api.all('file')).toMatchObject([{ uploaded: true }]),
        60_000,
      );
    });
    // Starting again at the reload would take over 1.6.
    expect(up).toBeLessThan(1.55);

    const { id: fileId } = await api.upload(projectId, 'drawing', large);
    const down = await weakly(async partWay => {
      const revisions = [{ rev: 'A', fileId }];
      const id = await api.create('drawing', {
        projectId,
        number: 'B-202',
        revisions,
      });
      await phone.visit(`/drawings/${id}`);
      await partWay();
      await phone.page.reload();
      await phone.page.locator('canvas').first().waitFor({ timeout: 60_000 });
    });
    expect(down).toBeLessThan(1.55);
    expect(phone.crashes).toEqual([]);
  } finally {
    await phone.close();
    relay.stop();
  }
});
