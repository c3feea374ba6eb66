// Draws the manual's pictures from the demo: npm run screenshots
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { DEMO } from '@site-records/domain';
import sharp from 'sharp';
import { everyScreen, settled, showScreen } from '../support/everyScreen';
import { openPhone } from '../support/phone';
import { serve } from '../support/serve';

const FOLDER = join(__dirname, '../../docs/pictures');
const VIEWPORT = { width: 390, height: 800 };
const SCALE = 1.5;
const GAP = 30;

/** Saves phone screens side by side, with rounded corners. */
async function saveRow(name, shots) {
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
    .toFile(join(FOLDER, `${name}.png`));
}

async function takeShots(demo, phone) {
  const screens = await everyScreen(demo);
  const open = wanted =>
    showScreen(phone, screens.find(({ path }) => path === wanted).url);
  const shoot = async () => {
    // Photos and PDF pages are drawn after the page has settled.
    await phone.page.waitForTimeout(1500);
    await settled(phone.page);
    return phone.page.screenshot();
  };
  const shots = {};

  await phone.signIn(DEMO.admin);
  await phone.sees('Harbour Townhouses');
  await open('projects/:projectId/itps');
  await phone.tap(/Lot 4/);
  await phone.page.getByRole('radio', { name: /Pass/ }).first().click();
  await phone.page.getByLabel(/^Reading/).fill('22');
  await phone.page.getByRole('radio', { name: /Fail/ }).nth(1).click();
  shots.stage = await shoot();
  await phone.tap(/Set-out/, 'tab');
  shots.sealed = await shoot();
  await phone.tap('Open PDF');
  await phone.role('img', /^Page 1 of \d+\. ./).waitFor();
  shots.pdf = await shoot();
  for (const [name, path] of Object.entries({
    home: 'projects/:projectId',
    register: 'projects/:projectId/itp-register',
    diary: 'diary',
  })) {
    await open(path);
    shots[name] = await shoot();
  }
  await phone.tap('Add');
  shots.adding = await shoot();
  await phone.tap('Close');
  await phone.page.emulateMedia({ colorScheme: 'dark' });
  shots.dark = await shoot();
  return shots;
}

async function main() {
  const demo = await serve('demo');
  const phone = await openPhone(demo, {
    viewport: VIEWPORT,
    deviceScaleFactor: SCALE,
  });
  try {
    const { home, stage, sealed, pdf, register, diary, adding, dark } =
      await takeShots(demo, phone);
    mkdirSync(FOLDER, { recursive: true });
    await saveRow('overview', [home, stage, sealed, diary]);
    await saveRow('itps', [register, stage, sealed, pdf]);
    await saveRow('diary', [diary, adding, dark]);
  } finally {
    await phone.close();
    await demo.stop();
  }
}

void main();
