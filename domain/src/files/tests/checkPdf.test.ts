import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { Refusal } from '../../errors';
import { checkPdf } from '../checkPdf';

// One drawn page, saved by qpdf in each way that it can encrypt.
const SAMPLES = join(__dirname, 'samples');
const names = readdirSync(SAMPLES);
const sample = name => readFileSync(join(SAMPLES, name));
const named = start => names.filter(name => name.startsWith(start));

const bytesOf = text => Buffer.from(text, 'latin1');

const verdictOn = bytes =>
  checkPdf({
    size: bytes.length,
    read: async (start, length) => bytes.subarray(start, start + length),
  }).then(
    () => 'Opens',
    error => {
      expect(error).toBeInstanceOf(Refusal);
      return error.message;
    },
  );

test.each(named('password'))('%s is refused', async name => {
  expect(await verdictOn(sample(name))).toMatch(/needs a password/);
});

test.each(named('restricted'))('%s opens, so it is taken', async name => {
  expect(await verdictOn(sample(name))).toBe('Opens');
});

test.each(['for-the-web.pdf', 'restricted-aes-128-streams.pdf'])(
  '%s is refused wherever it is cut',
  async name => {
    const whole = sample(name);
    for (let size = 5; size < whole.length - 1; size++) {
      expect([size, await verdictOn(whole.subarray(0, size))]).toEqual([
        size,
        expect.stringMatching(/cut short/),
      ]);
    }
  },
);

test('a second saving that was cut short is refused, and padding is not', async () => {
  const verdictWith = (before, after) =>
    verdictOn(
      Buffer.concat([
        bytesOf(before),
        sample('for-the-web.pdf'),
        bytesOf(after),
      ]),
    );
  expect(await verdictWith('', '9 0 obj\n<< /Type /Annot')).toMatch(
    /cut short/,
  );
  expect(await verdictWith('\xef\xbb\xbf\r\n', '\0'.repeat(9000))).toBe(
    'Opens',
  );
});

test('keys written as literal strings are read, from anywhere in a large file', async () => {
  const rewritten = name => {
    const filler = `%${'x'.repeat(300_000)}\n`;
    return sample(name)
      .toString('latin1')
      .replace(/<([0-9a-f]{32,})>/g, (_, hex) => {
        const raw = Buffer.from(hex, 'hex').toString('latin1');
        return `(${raw.replace(/[()\\]/g, '\\$&').replace(/\r/g, '\\015')})`;
      })
      .replace('1 0 obj', `${filler}$&`)
      .replace('xref', `${filler}$&`);
  };
  expect(await verdictOn(bytesOf(rewritten('restricted-rc4-40.pdf')))).toBe(
    'Opens',
  );
  expect(await verdictOn(bytesOf(rewritten('password-rc4-40.pdf')))).toMatch(
    /needs a password/,
  );
});

test('a PDF that only holds an encrypted one as an attachment is taken', async () => {
  const inner = sample('password-rc4-40.pdf').toString('latin1');
  const body = `%PDF-1.4\n1 0 obj\n<< >>\nstream\n${inner}\nendstream\nendobj\n`;
  const end = `xref\n0 0\ntrailer\n<< /Size 2 >>\nstartxref\n${body.length}\n%%EOF`;
  expect(await verdictOn(bytesOf(body + end))).toBe('Opens');
});

test('damage anywhere ends in a verdict, never in a fault', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...names),
      fc.array(fc.tuple(fc.nat(), fc.constantFrom(...'()<>[]/\\ 09-R%'))),
      async (name, changes) => {
        const bytes = sample(name);
        changes.forEach(([at, to]) => bytes.write(to, at % bytes.length));
        expect(await verdictOn(bytes)).toEqual(expect.any(String));
      },
    ),
    { seed: 19, numRuns: 300 },
  ));
