import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { spacedHash } from '@site-records/domain';
import { signatureBytes } from '../../server/src/testing/sampleJob';
import {
  passedWith,
  plainStages,
  sealingJob,
  sealOf,
} from '../../server/src/testing/sealing';
import { setScene } from '../support/scene';

const scene = setScene();

async function downloadFrom(phone, button) {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap(button),
  ]);
  return buffer(await download.createReadStream());
}

test('an admin seals a stage without a lost photo and shares it, and an auditor checks the copy', async () => {
  const api = await scene.server.api(scene.admin);
  const job = await sealingJob(api, plainStages(1));
  const id = await job.sign('a', passedWith(randomUUID()));
  const phone = await scene.phone(scene.admin);
  await phone.visit(`/projects/${job.projectId}/itp-register`);
  await phone.tap(/^Lot 4, Pour 1: /);
  await phone.sees(/Waiting for 1 photo to upload from another device/);

  await phone.tap('Photos gone for good?');
  await phone.tap('Declare missing');
  await phone.sees('What happened is required');
  await phone.fill('What happened', 'The phone was stolen');
  await phone.tap('Declare missing');
  await phone.tap('Show whole hashes');
  const { seal, pdf } = await sealOf(api, id);
  await phone.sees(spacedHash(seal.sha256));
  await phone.sees(spacedHash(seal.fingerprint));

  expect((await downloadFrom(phone, 'Share')).equals(pdf)).toBe(true);
  const lot = await downloadFrom(phone, 'Share lot record');
  expect(lot.includes(pdf)).toBe(true);

  const { page } = phone;
  await page.goto(`${scene.server.url}/public/seals/${seal.id}`);
  await phone.sees('This server issued this seal.');
  await phone.sees(spacedHash(seal.fingerprint));
  await page.getByLabel('Choose the PDF').setInputFiles({
    name: 'copy.pdf',
    mimeType: 'application/pdf',
    buffer: pdf,
  });
  await phone.sees(/^Genuine: copy\.pdf/);
  const dataTransfer = await page.evaluateHandle(
    bytes => {
      const dragged = new globalThis.DataTransfer();
      dragged.items.add(new File([new Uint8Array(bytes)], 'edited.pdf'));
      return dragged;
    },
    [...pdf, 10],
  );
  await page.dispatchEvent('h1', 'drop', { dataTransfer });
  await phone.sees(/^No match: edited\.pdf/);
});

test('a swipe from the pad’s edge locks nothing, and a signature that is lost anyway can be declared missing', async () => {
  const api = await scene.server.api(scene.admin);
  const job = await sealingJob(api, plainStages(1));
  await api.push(job.stageItem('a', passedWith()));
  const phone = await scene.phone(scene.admin);
  await phone.visit(`/projects/${job.projectId}/itp-register`);
  await phone.tap(/^Lot 4, Pour 1: /);
  await phone.tap('Sign stage');
  const { mouse } = phone.page;
  const pad = phone.page.getByLabel('Signature pad');
  await pad.hover();
  const { x, y } = await pad.boundingBox();
  await mouse.move(x + 100, y + 3);
  await mouse.down();
  await mouse.move(x + 100, y - 200, { steps: 8 });
  await mouse.up();
  await phone.tap('Sign and lock');
  await phone.sees(/^Draw your signature/);

  const signatureImageId = randomUUID();
  const id = await job.sign('a', { signatureImageId });
  await job.upload('signature', signatureBytes(''), signatureImageId);
  await phone.visit(`/projects/${job.projectId}/itp-register`);
  await phone.tap(/^Lot 4, Pour 1: /);
  await phone.sees(/The server refused 1 signature. The signature is blank/);
  await phone.sees(/^From the account of /);
  await phone.tap('Signature gone for good?');
  await phone.sees('Declare 1 signature missing');
  await phone.fill('What happened', 'The pad took no ink');
  await phone.tap('Declare missing');
  await phone.sees('Signed and sealed');
  expect((await sealOf(api, id)).seal.recordId).toBe(id);
});
