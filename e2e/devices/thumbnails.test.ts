import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import {
  photoBytes,
  sampleJob,
  signatureBytes,
} from '../../server/src/testing/sampleJob';
import { dataUri, setDevices } from '../support/devices';

const site = setDevices();

let admin, projectId;
beforeEach(async () => {
  admin = await site.server.newCompany();
  ({ projectId } = await sampleJob(admin));
});

test("a list fetches a small copy of another device's photo, once, and never the photo", async () => {
  const { id } = await admin.upload(projectId, 'photo', await photoBytes());
  const asked = [];
  const { files } = await site.deviceOf(admin, {
    fetch: (url, init) => asked.push(new URL(url).pathname) && fetch(url, init),
  });

  const uri = await files.openSmall(id);

  expect(await sharp(fileURLToPath(uri)).metadata()).toMatchObject({
    format: 'jpeg',
    width: 320,
    height: 240,
  });
  expect(await files.openSmall(id)).toBe(uri);
  expect(asked.filter(path => path.includes(id))).toEqual([
    `/files/${id}/thumbnail`,
  ]);
});

test('a photo that the server does not have yet is shown from the device that took it', async () => {
  const { files } = await site.deviceOf(admin);
  const id = await files.keep(projectId, 'photo', dataUri(await photoBytes()));

  expect(await files.openSmall(id)).toBe(await files.open(id));
});

test('only a photo that has arrived has a thumbnail', async () => {
  const signed = await admin.upload(
    projectId,
    'signature',
    await signatureBytes(),
  );
  const coming = crypto.randomUUID();
  await admin.announce(projectId, 'photo', await photoBytes(), coming);

  expect((await admin.get(`/files/${signed.id}/thumbnail`)).status).toBe(422);
  expect((await admin.get(`/files/${coming}/thumbnail`)).status).toBe(424);
});
