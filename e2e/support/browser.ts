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

/** A browser profile of its own, at phone size: one device. Its data outlives `close`, for `reopen`. */
export function browserDevice({ args = [], ...options } = {}) {
  const profile = mkdtempSync(join(tmpdir(), 'site-records-browser-'));
  let context;
  return {
    async open(more = {}) {
      context = await chromium.launchPersistentContext(profile, {
        executablePath: browserPath(),
        args: ['--disable-gpu', '--disable-quic', ...args],
        viewport: { width: 390, height: 844 },
        locale: 'en-AU',
        timezoneId: 'Australia/Sydney',
        ...options,
        ...more,
      });
      context.setDefaultTimeout(30_000);
      return context.pages()[0];
    },
    close: () => context.close(),
    async discard() {
      await context.close();
      rmSync(profile, { recursive: true, force: true });
    },
  };
}
