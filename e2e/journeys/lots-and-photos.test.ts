import { readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { sampleJob } from '../../server/src/testing/sampleJob';
import { eventually } from '../support/eventually';
import { samplePhoto } from '../support/phone';
import { redQuarters } from '../support/samplePhotos';
import { setScene } from '../support/scene';

const scene = setScene();

test('locations are typed as ranges, ITPs start on a whole block, and a renamed unit keeps its work', async () => {
  const api = await scene.server.api(scene.admin);
  const { projectId } = await sampleJob(api);
  const phone = await scene.phone(scene.admin);
  await phone.visit(`/projects/${projectId}`);
  await phone.tap(/^Quality/);
  await phone.tap(/^Lots/);

  await phone.tap('Add locations');
  await phone.fill('Locations', 'Block A-B / Unit 1-3');
  await phone.tap('Add 8 locations');
  await phone.tap('Start ITPs');
  await phone.tap('From the list: Choose');
  await phone.tap('Block A', 'checkbox');
  await phone.tap('Done');
  await phone.tap('Start 3 ITPs');
  await phone.sees('Harbour Townhouses · 0 of 4 complete');

  await phone.tap('Block B · Unit 2, Slab on ground: Not started');
  await phone.tap('Start ITP');
  await phone.testId('item 1.1').waitFor();
  await phone.tap('Back');
  await phone.tap('Block B · Unit 2');
  await phone.tap('Add here');
  await phone.tap('New defect');
  await phone.fill('Title', 'Chipped edge');
  await phone.tap('Save defect');
  await phone.sees('Block B · Unit 2');
  await phone.tap('Back');
  await phone.tap('Rename or move');
  await phone.fill('Name', 'Penthouse');
  await phone.tap('Save changes');
  await phone.role('heading', 'Penthouse').waitFor();
  await phone.sees('ITPs (1)');
  await phone.sees('Chipped edge');
  await phone.tap('Back');
  await phone
    .role('button', 'Block B · Penthouse, Slab on ground: Stage 1 of 2')
    .waitFor();
});

test('a photo from the library is offered for the day that it was taken, marked up, found and shared', async () => {
  const api = await scene.server.api(scene.admin);
  const { projectId } = await sampleJob(api);
  const phone = await scene.phone(scene.admin);
  const { page } = phone;
  await phone.visit(`/projects/${projectId}/photos`);
  await phone.tap('Add photos');
  await phone.pickFiles('Choose from library', [
    samplePhoto('taken-earlier.jpg'),
    samplePhoto(),
  ]);
  await phone.tap(/^1 of these taken Wed 6 Jan 2027, 2:50 pm/);

  await phone.tap(/^Photo 2/);
  await phone.sees(/^Added .* from the library$/);
  await phone.tap('Mark up');
  const photo = await phone.role('img', 'Photo to mark up').boundingBox();
  async function drag(...[from, to]) {
    const spot = ([x, y]) => [
      photo.x + x * photo.width,
      photo.y + y * photo.height,
    ];
    await page.mouse.move(...spot(from));
    await page.mouse.down();
    await page.mouse.move(...spot(to), { steps: 3 });
    await page.mouse.up();
  }
  await phone.tap('Ring', 'radio');
  await drag([0.6, 0.7], [0.9, 0.9]);
  await phone.tap('Arrow', 'radio');
  await drag([0.1, 0.9], [0.3, 0.7]);
  await phone.tap('Undo');
  await phone.tap('Save marks');
  await phone.stopsSeeing('Save marks');
  await phone.fill('Caption', 'Crack in slab');
  await phone.tap('Save photos');

  await phone.sees('Harbour Townhouses · 2 photos');
  await phone.sees('Wed 6 Jan 2027');
  const files = await eventually(async () => {
    const uploaded = (await api.all('file')).filter(file => file.uploaded);
    expect(uploaded).toHaveLength(3);
    return uploaded;
  });
  const earlier = files.find(file => file.takenAt);
  const marked = files.find(file => file.originalId);
  expect(earlier).toMatchObject({
    takenAt: '2027-01-06T03:50:00.000Z',
    source: 'library',
  });
  expect(
    (await sharp(await api.download(earlier.id)).metadata()).exif,
  ).toBeUndefined();
  expect(await api.all('sitePhoto')).toMatchObject([
    { takenAt: earlier.takenAt, photoIds: [earlier.id, marked.id] },
  ]);
  expect(await redQuarters(await api.download(marked.id), 400)).toEqual([
    'top left',
    'bottom right',
  ]);
  expect(await redQuarters(await api.download(marked.originalId))).toEqual([
    'top left',
  ]);

  await phone.tap('Search photos');
  await phone.fill('Search', 'roof');
  await phone.sees('No photos match');
  await phone.fill('Search', 'crack');
  await phone.sees('Wed 6 Jan 2027');
  await phone.tap('Select');
  for (const tile of await page
    .getByRole('checkbox', { name: 'Photo' })
    .all()) {
    await tile.click();
  }
  const download = page.waitForEvent('download');
  await phone.tap('Share 2 photos');
  const zip = unzipSync(readFileSync(await (await download).path()));
  expect(Object.keys(zip)).toEqual([
    `Photo 2027-01-06 14.50 ${earlier.id.slice(-6)}.jpg`,
    expect.stringContaining(marked.id.slice(-6)),
  ]);
});
