import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';

const folders = [];

afterAll(() => folders.forEach(folder => rmSync(folder, { recursive: true })));

/** Options for a phone whose camera sees `picture`, held a little askew. */
export async function cameraShowing(picture) {
  folders.push(mkdtempSync(join(tmpdir(), 'site-records-camera-')));
  const film = join(folders.at(-1), 'camera.mjpeg');
  const askew = await sharp(picture)
    .rotate(8, { background: 'grey' })
    .toBuffer();
  const frame = sharp(askew).resize(640, 480, {
    fit: 'contain',
    background: 'grey',
  });
  writeFileSync(film, await frame.jpeg().toBuffer());
  return {
    permissions: ['camera'],
    args: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${film}`,
    ],
  };
}
