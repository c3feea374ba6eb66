import sharp from 'sharp';

/** Those that must be shown as a portrait, with the red square at the top left. */
export const UPRIGHT_SAMPLES = [1, 2, 3, 6, 8]
  .map(n => `orientation-${n}.jpg`)
  .concat('png named as jpg.jpg');

/** Which quarters of a picture hold pure red: top left, top right, bottom left, bottom right. */
export async function redQuarters(bytes, edge = 40) {
  const pixels = await sharp(bytes)
    .resize(edge, edge, { fit: 'fill' })
    .raw()
    .toBuffer();
  const quarters = new Set();
  for (let i = 0; i < edge ** 2; i++) {
    if (pixels[i * 3] > 180 && pixels[i * 3 + 1] < 80) {
      quarters.add(
        `${i < edge ** 2 / 2 ? 'top' : 'bottom'} ${i % edge < edge / 2 ? 'left' : 'right'}`,
      );
    }
  }
  return [...quarters];
}
