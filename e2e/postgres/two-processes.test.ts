import { setTimeout as sleep } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import pg from 'pg';
import { readSettings } from '../../server/src/settings';
import {
  expectOneChain,
  plainStages,
  sealingJob,
} from '../../server/src/testing/sealing';
import { sharedStorage } from '../../server/src/testing/sharedStorage';
import { simulate } from '../simulation/simulate';
import { eventually } from '../support/eventually';
import { loadBalancer } from '../support/loadBalancer';
import { serve } from '../support/serve';

let storage, survivor, victim, balancer, database;

beforeAll(async () => {
  storage = await sharedStorage();
  // Together, so that they race to make the tables and the sealing key.
  [survivor, victim] = await Promise.all([
    serve('serve', storage),
    serve('serve', storage),
  ]);
  let turn = 0;
  balancer = await loadBalancer(path => {
    // Codes are read from one console. Whoever confirms a stage's last file starts to seal it.
    const toVictim =
      !path.startsWith('/auth/') && (path.endsWith('/complete') || ++turn % 2);
    return toVictim ? [victim.url, survivor.url] : [survivor.url];
  });
  database = new pg.Client(storage.DATABASE_URL);
  await database.connect();
});

afterAll(async () => {
  balancer.stop();
  await Promise.all([survivor.stop(), victim.stop(), database.end()]);
});

const jobs = async () =>
  (await database.query('select * from "sealJobs"')).rows;

/** A job that only finds a file missing is let go at once, so one that is held for longer is being built. */
async function killWhileSealing(over) {
  let seen;
  while (!over.aborted) {
    const held = (await jobs()).find(job => job.draftId)?.draftId;
    if (held && held === seen) {
      await victim.halt('SIGKILL');
      return true;
    }
    seen = held;
    await sleep(40);
  }
  return false;
}

async function storedIds(companyId) {
  const { endpoint, bucket, ...keys } = readSettings(storage).s3;
  const listing = await new AwsClient({ ...keys, service: 's3' }).fetch(
    `${endpoint}/${bucket}?list-type=2&prefix=${companyId}/`,
  );
  return [...(await listing.text()).matchAll(/<Key>.*?\/(.*?)<\/Key>/g)].map(
    match => match[1],
  );
}

/** How many stages a storm signs is chance, so another company signs several meanwhile. */
async function signSeveral() {
  const api = await survivor.api('steady@example.com');
  const stages = plainStages(6);
  const job = await sealingJob(api, stages);
  return async () => {
    const ids = [];
    for (const { id } of stages) {
      ids.push(await job.sign(id));
      await sleep(500);
    }
    await expectOneChain(api, ids);
    return ids;
  };
}

test('the five promises hold on two processes while one is killed, and each stage is sealed once', async () => {
  const storm = new AbortController();
  const signSteadily = await signSeveral();
  const [killed, { violations, admin }, steady] = await Promise.all([
    killWhileSealing(storm.signal),
    simulate({ url: balancer.url, codeFor: survivor.codeFor }, 1).finally(() =>
      storm.abort(),
    ),
    signSteadily(),
  ]);
  expect(violations).toEqual([]);
  expect(killed).toBe(true);

  const signed = (await admin.all('itpStageResult')).filter(one => one.locked);
  expect(signed.length + steady.length).toBeGreaterThan(1);
  await expectOneChain(
    admin,
    signed.map(stage => stage.id),
  );
  const files = (await admin.all('file')).filter(file => file.uploaded);
  await eventually(async () => {
    expect(await jobs()).toEqual([]);
    // A photo has a copy for printing beside it.
    const stored = await storedIds(admin.member.companyId);
    const owners = new Set(stored.map(name => name.replace(/\.print$/, '')));
    expect([...owners].sort()).toEqual(files.map(file => file.id).sort());
  });
}, 300_000);
