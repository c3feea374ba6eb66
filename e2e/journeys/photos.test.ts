import sharp from 'sharp';
import { sampleJob } from '../../server/src/testing/sampleJob';
import { eventually } from '../support/eventually';
import { samplePhoto } from '../support/phone';
import { ADMIN, setScene } from '../support/scene';

const scene = setScene();

const GOOD = [1, 2, 3, 6, 8]
  .map(n => `orientation-${n}.jpg`)
  .concat('png named as jpg.jpg');

/** Which quarters of a picture hold pure red: top left, top right, bottom left, bottom right. */
async function redQuarters(bytes) {
  const pixels = await sharp(bytes)
    .resize(40, 40, { fit: 'fill' })
    .raw()
    .toBuffer();
  const quarters = new Set();
  for (let i = 0; i < 1600; i++) {
    if (pixels[i * 3] > 180 && pixels[i * 3 + 1] < 80) {
      quarters.add(
        `${i < 800 ? 'top' : 'bottom'} ${i % 40 < 20 ? 'left' : 'right'}`,
      );
    }
  }
  return [...quarters];
}

test('every photo is stored as an upright JPEG of 2,048 px, and a damaged one is refused alone', async () => {
  const api = await scene.server.api(ADMIN);
  const { itpId } = await sampleJob(api);
  const phone = await scene.phone(ADMIN);
  await phone.visit(`/itps/${itpId}`);

  await phone.tap('Add photo to 1.1');
  await phone.pickFiles(
    'Choose from library',
    [...GOOD, 'cut-short.jpg'].map(name => samplePhoto(name)),
  );
  await phone.sees(/damaged or cut short/);

  const files = await eventually(async () => {
    const uploaded = (await api.all('file')).filter(file => file.uploaded);
    expect(uploaded).toHaveLength(GOOD.length);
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
