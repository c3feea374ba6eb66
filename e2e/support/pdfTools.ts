import { join } from 'node:path';
import { runProgram } from './cli';

const VERAPDF = process.env.VERAPDF_PREFIX ?? '/opt/site-records-tools/verapdf';

/** Runs a program that must succeed, and gives what it printed. */
export async function output(program, args, options) {
  const result = await runProgram(program, args, options);
  expect(result).toMatchObject({ code: 0 });
  return result.printed;
}

/** Each page's text, with every run of white space as one space. */
export const pageTexts = async path =>
  (await output('pdftotext', ['-raw', path, '-']))
    .split('\f')
    .slice(0, -1)
    .map(page => page.replace(/\s+/g, ' '));

/** pdfsig exits 0 for a tampered file, and calls a signature valid after an appended edit. */
export async function whollySigned(path) {
  const { printed } = await runProgram('pdfsig', ['-no-ocsp', path]);
  return (
    printed.includes('Signature is Valid.') &&
    printed.includes('- Total document signed')
  );
}

export async function expectPdfA3b(...paths) {
  const PATH = `${join(VERAPDF, 'bin')}:${process.env.PATH}`;
  const printed = await output(
    'verapdf',
    ['--flavour', '3b', '--format', 'text', '--verbose', ...paths],
    { env: { PATH } },
  );
  paths.forEach(path => expect(printed).toContain(`PASS ${path} 3b`));
}
