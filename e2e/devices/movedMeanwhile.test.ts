import { cellState } from '../../app/src/features/itp/application/register';
import { readStanding } from '../../app/src/features/itp/application/readItps';
import { sampleJob } from '../../server/src/testing/sampleJob';
import { setDevices } from '../support/devices';
import { syncInTurn, workOn } from '../support/inspector';

const site = setDevices();

const stage = (id, more) => ({
  id,
  title: id,
  items: [{ id: 'cover', text: 'Cover' }],
  ...more,
});

/** Someone on the stage "steel", who has not heard that its ITP has moved to other stages. */
async function behind(was, stages) {
  const admin = await site.server.newCompany();
  const { itpId, templateId } = await sampleJob(admin, was);
  const work = workOn(await site.deviceOf(admin), itpId, 'steel');
  await admin.update('itpTemplate', templateId, { stages });
  await admin.create('itpMove', { itpId });
  const cell = async () =>
    cellState(await readStanding(work.device.records, itpId), 'steel');
  return { admin, work, cell };
}

test('a stage signed without the engineer whom the newer version asks for is outstanding, until that is closed with evidence', async () => {
  const { admin, work, cell } = await behind(
    [stage('steel')],
    [stage('steel', { holdPoint: true, countersigners: ['Engineer'] })],
  );
  await work.mark({ cover: 'pass' });
  await work.sign();
  await syncInTurn(work);
  expect(await work.standing()).toBe('Complete, 1 condition open');
  expect(await cell()).toBe('condition');

  const [{ id, party }] = await admin.all('releaseCondition');
  expect(party).toBe('Engineer');
  const evidence = 'Released by letter';
  await admin.update('releaseCondition', id, { status: 'closed', evidence });
  await syncInTurn(work);
  expect(await work.standing()).toBe('Complete');
});

test('a Fail on a stage that the move removed brings the stage back, and is outstanding', async () => {
  const { work, cell } = await behind(
    [stage('steel'), stage('pour')],
    [stage('pour')],
  );
  await work.mark({ cover: 'fail' });
  await syncInTurn(work);
  expect(await cell()).toBe('failed');
  await work.sign();
  await work.in('pour').mark({ cover: 'pass' });
  await work.in('pour').sign();
  await syncInTurn(work);
  expect(await work.standing()).toBe('Complete, 1 failed item outstanding');
});
