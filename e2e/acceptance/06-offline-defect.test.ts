import sharp from 'sharp';
import { samplePhoto } from '../support/phone';
import { sampleProject } from '../support/recordSteps';
import { ADMIN, setScene } from '../support/scene';

const scene = setScene();

test('a defect made in airplane mode reaches a second device, with its photo', async () => {
  const api = await scene.server.api(ADMIN);
  const projectId = await sampleProject(api);
  const phone = await scene.phone(ADMIN);
  await phone.tap(/Harbour Townhouses/);

  await phone.setOffline(true);
  await phone.tap('Quick add');
  await phone.tap('New defect');
  await phone.pickFiles('Take photo', samplePhoto());
  await phone.role('button', 'Photo 1, not uploaded').waitFor();
  await phone.fill('Title', 'Cracked tile');
  await phone.tap('Save defect');
  await phone.role('heading', 'Cracked tile').waitFor();
  await phone.sees('Not uploaded');
  expect(await api.all('defect')).toEqual([]);

  await phone.setOffline(false);
  await phone.role('button', 'Photo 1').waitFor();
  const second = await scene.phone(ADMIN);
  await second.visit(`/projects/${projectId}/defects`);
  await second.tap(/Cracked tile/);
  await second
    .role('button', 'Photo 1')
    .locator('img')
    .waitFor({ state: 'attached' });

  const [{ photoIds }] = await api.all('defect');
  expect(await sharp(await api.download(photoIds[0])).metadata()).toMatchObject(
    {
      format: 'jpeg',
      height: 2048,
    },
  );
});
