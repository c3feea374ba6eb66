import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome.exe',
  'msedge.exe',
];

export function browserPath() {
  const onPath = process.env.PATH.split(delimiter).flatMap(folder =>
    NAMES.map(name => join(folder, name)),
  );
  const found =
    process.env.BROWSER_PATH || onPath.find(path => existsSync(path));
  if (!found) {
    throw new Error(
      'The browser tests need Chromium or Chrome. Install one (on Debian: apt-get install chromium), or set BROWSER_PATH to its program.',
    );
  }
  return found;
}

const program = (args = []) => ({
  executablePath: browserPath(),
  args: ['--disable-gpu', '--disable-quic', ...args],
});

const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-AU',
  timezoneId: 'Australia/Sydney',
};

export const launchBrowser = () => chromium.launch(program());

/**
 * One device, at phone size. Given a `browser`, it is a private window there.
 * Otherwise it has a browser and a profile of its own, whose data outlives `close`.
 */
export function browserDevice({ browser, args, ...options } = {}) {
  const profile =
    !browser && mkdtempSync(join(tmpdir(), 'site-records-browser-'));
  let context;
  return {
    async open(more = {}) {
      if (browser && context) {
        throw new Error('A phone that restarts needs `ownBrowser: true`.');
      }
      const settings = { ...PHONE, ...options, ...more };
      context = await (browser?.newContext(settings) ??
        chromium.launchPersistentContext(profile, {
          ...program(args),
          ...settings,
        }));
      context.setDefaultTimeout(30_000);
      return context.pages()[0] ?? context.newPage();
    },
    close: () => context.close(),
    async discard() {
      await context.close();
      if (profile) {
        rmSync(profile, { recursive: true, force: true });
      }
    },
  };
}
