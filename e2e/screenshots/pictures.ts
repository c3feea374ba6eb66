import { join } from 'node:path';
import sharp from 'sharp';
import { settled } from '../support/everyScreen';

const VIEWPORT = { width: 390, height: 800 };
const SCALE = 1.5;
const GAP = 30;

export const PHONE = { viewport: VIEWPORT, deviceScaleFactor: SCALE };

/** An outside party's browser, which has never held the app. */
export const GUEST = { ...PHONE, serviceWorkers: 'block' };

const pathOf = name => join(__dirname, '../../docs/pictures', `${name}.png`);

export async function shoot({ page }) {
  // Photos and PDF pages are drawn after the page has settled.
  await page.waitForTimeout(1500);
  await settled(page);
  return page.screenshot();
}

export const saveShot = (name, shot) =>
  sharp(shot).png({ palette: true }).toFile(pathOf(name));

/** Saves phone screens side by side, with rounded corners. */
export async function saveRow(name, shots) {
  const [width, height] = [VIEWPORT.width * SCALE, VIEWPORT.height * SCALE];
  const corners = Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="36"/></svg>`,
  );
  const placed = shots.map(async (shot, place) => ({
    input: await sharp(shot)
      .composite([{ input: corners, blend: 'dest-in' }])
      .toBuffer(),
    left: GAP + place * (width + GAP),
    top: GAP,
  }));
  await sharp({
    create: {
      width: GAP + shots.length * (width + GAP),
      height: height + 2 * GAP,
      channels: 3,
      background: '#E2E8F0',
    },
  })
    .composite(await Promise.all(placed))
    .png({ palette: true })
    .toFile(pathOf(name));
}
