import { sampleJob } from '../../server/src/testing/sampleJob';
import { eventually } from '../support/eventually';
import { samplePhoto } from '../support/phone';
import { ADMIN, setScene } from '../support/scene';

const scene = setScene();

test('a failed item raises a defect with its location and photo, and each links to the other', async () => {
  const api = await scene.server.api(ADMIN);
  const { itpId } = await sampleJob(api);
  const phone = await scene.phone(ADMIN);
  await phone.visit(`/itps/${itpId}`);

  await phone.tap('Stage 2: Pre-pour', 'tab');
  await phone.tap('Fail 2.1', 'radio');
  await phone.tap('Add photo to 2.1');
  await phone.pickFiles('Choose from library', samplePhoto());
  await phone.role('button', /^Photo 1/).waitFor();
  await phone.tap('Raise defect on 2.1');

  await phone.role('button', 'Save defect').waitFor();
  expect(await phone.field('Title').inputValue()).toBe('Cover to top steel');
  expect(await phone.field('Location').inputValue()).toBe('Lot 4');
  await phone.tap('Save defect');

  await phone.tap(/Slab on ground · Lot 4/);
  await phone.role('button', /^Defect: Cover to top steel\s*Open/).waitFor();

  await eventually(async () => {
    const [{ results }] = await api.all('itpStageResult');
    expect(results[0].photoIds).toHaveLength(1);
    expect(await api.all('defect')).toMatchObject([
      {
        photoIds: results[0].photoIds,
        sourceItpId: itpId,
        sourceStageId: 'pre-pour',
        sourceItemId: 'cover',
      },
    ]);
  });
});
