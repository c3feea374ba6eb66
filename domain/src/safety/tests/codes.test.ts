import fc from 'fast-check';
import { inductionPath, opensSite, readPassCode, shownPassCode } from '..';

test('a pass code is read whatever its case, spaces and dashes', () => {
  const gap = fc.constantFrom('', ' ', '-', '–', '\u00a0', '\u200b', '\n');
  fc.assert(
    fc.property(
      fc.stringMatching(/^[A-HJ-NP-Z2-9]{8}$/),
      gap,
      (code, between) => {
        expect(readPassCode(shownPassCode(code))).toBe(code);
        expect(readPassCode([...code.toLowerCase(), ''].join(between))).toBe(
          code,
        );
      },
    ),
    { seed: 1 },
  );
});

test.each(['', 'ABCD-EFG', 'ABCD-EFGHJ', 'ABCD_EFG', 'https://example.com'])(
  '%j is no pass code',
  text => expect(readPassCode(text)).toBeUndefined(),
);

test('only an active site opens, and only to its present code or link', () => {
  const site = {
    companyId: 'c',
    id: 'p',
    status: 'active',
    inductionCode: 'ABCDEFGHJKLM',
  };
  const link = `https://example.com${inductionPath(site)}`;
  expect(opensSite(site, 'abcd efgh jklm')).toBe(true);
  expect(opensSite(site, link)).toBe(true);
  expect(opensSite(site, '')).toBe(false);
  expect(opensSite({ ...site, id: 'other' }, link)).toBe(false);
  expect(opensSite({ ...site, inductionCode: 'MLKJHGFEDCBA' }, link)).toBe(
    false,
  );
  expect(opensSite({ ...site, status: 'archived' }, link)).toBe(false);
});
