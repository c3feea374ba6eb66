// Draws the manual's pictures: npm run screenshots [-- demo | start]
import { launchBrowser } from '../support/browser';
import { drawDemo } from './demo';
import { drawGettingStarted } from './gettingStarted';

const PARTS = { demo: drawDemo, start: drawGettingStarted };

async function main([only]) {
  const browser = await launchBrowser();
  for (const name of only ? [only] : Object.keys(PARTS)) {
    await PARTS[name](browser).catch(error => {
      console.error(error);
      process.exitCode = 1;
    });
  }
  await browser.close();
}

void main(process.argv.slice(2));
