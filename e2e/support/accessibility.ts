/* eslint-env browser */
import { source } from 'axe-core';
import { settled } from './everyScreen';

/** Runs in the page. */
async function inspect(onlyColours) {
  const { violations } = await window.axe.run({
    resultTypes: ['violations'],
    ...(onlyColours && { runOnly: ['color-contrast'] }),
  });
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.replace(/ class="[^"]*"/g, '')}`),
    );
  const controls = document.querySelectorAll(
    'a, button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=tab]',
  );
  const small = [...controls]
    .filter(control => {
      const target = control.closest('label') ?? control;
      const { width, height } = target.getBoundingClientRect();
      return width > 0 && Math.min(width, height) < 47.5;
    })
    .map(control => `under 48 pt: ${control.ariaLabel ?? control.innerText}`);
  const raw =
    document.body.innerText.match(
      /\b[\da-f]{8}-[\da-f]{4}-[\da-f-]{22}|\b[a-z]+_[a-z_]+\b|\bundefined\b|\bNaN\b|\[object|This could not be opened/g,
    ) ?? [];
  const { scrollWidth } = document.documentElement;
  const spills =
    scrollWidth > window.innerWidth ? ['wider than the window'] : [];
  return [...serious, ...small, ...spills, ...raw.map(text => `shows ${text}`)];
}

/** What is wrong with the page as it stands, in light and dark: axe's serious findings, small controls, and raw values. */
export async function faultsOn(page, { alsoDark = true } = {}) {
  if (!(await page.evaluate('!!window.axe'))) {
    await page.evaluate(source);
  }
  const light = await page.evaluate(inspect, false);
  if (!alsoDark) {
    return light;
  }
  await page.emulateMedia({ colorScheme: 'dark' });
  await settled(page);
  const dark = await page.evaluate(inspect, true);
  await page.emulateMedia({ colorScheme: 'light' });
  return [...new Set([...light, ...dark])];
}
