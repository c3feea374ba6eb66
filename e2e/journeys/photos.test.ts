import sharp from 'sharp';
import { sampleJob } from '../../server/src/testing/sampleJob';
import { eventually } from '../support/eventually';
import { samplePhoto } from '../support/phone';
import { redQuarters, UPRIGHT_SAMPLES } from '../support/samplePhotos';
import { ADMIN, setScene } from '../support/scene';

const scene = setScene();

test('every photo is stored as an upright JPEG of 2,048 px, and a damaged one is refused alone', async () => {
  const api = await scene.server.api(ADMIN);
  const { itpId } = await sampleJob(api);
  const phone = await scene.phone(ADMIN);
  await phone.visit(`/itps/${itpId}`);

  await phone.tap('Add photo to 1.1');
  await phone.pickFiles(
    'Choose from library',
    [...UPRIGHT_SAMPLES, 'cut-short.jpg'].map(name => samplePhoto(name)),
  );
  await phone.sees(/damaged or cut short/);

  const files = await eventually(async () => {
    const uploaded = (await api.all('file')).filter(file => file.uploaded);
    expect(uploaded).toHaveLength(UPRIGHT_SAMPLES.length);
    return uploaded;
  });
  const heights = [];
  for (const { id } of files) {
    const bytes = await api.download(id);
    const { format, width, height, orientation } =
      await sharp(bytes).metadata();
    expect([format, orientation, width < height]).toEqual([
      'jpeg',
      undefined,
      true,
    ]);
    expect(await redQuarters(bytes)).toEqual(['top left']);
    heights.push(height);
  }
  // The PNG is smaller than the limit, and is not enlarged.
  expect(heights.sort((a, b) => a - b)).toEqual([800, ...Array(5).fill(2048)]);
});
