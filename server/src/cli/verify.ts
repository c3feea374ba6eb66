import { readFile, stat } from 'node:fs/promises';
import { counted, MEGABYTE, spacedHash } from '@site-records/domain';
import { Command, InvalidArgumentError } from 'commander';
import {
  isZip,
  judgeArchive,
  type Trust,
} from '../features/archive/judgeArchive';
import type { ReportCheck } from '../pdf/signature/checkReport';
import { knownFingerprints } from '../sealing/knownFingerprints';
import { readSettings, usingSetting } from '../settings';

const EXIT = { confirmed: 0, altered: 1, unconfirmed: 2 };

const LARGEST_PDF_MB = 1024;

const HELP = `
Exit status:
  0  intact, and sealed by the certificate given, or else by the installation in DATA_DIR
  1  altered or unreadable
  2  intact, but who sealed it, or that an archive has all its seals, is unconfirmed`;

/** Takes it as the PDF prints it, or with colons and capitals, as other programs do. */
function readFingerprint(typed: string): string {
  const hex = typed.replace(/[\s:]/g, '').toLowerCase();
  if (!/^[0-9a-f]{64}$/.test(hex)) {
    throw new InvalidArgumentError('A fingerprint is 64 hexadecimal digits.');
  }
  return hex;
}

async function trustFor(fingerprint: string | undefined): Promise<Trust> {
  if (fingerprint) {
    return { fingerprints: [fingerprint], name: 'the certificate you gave' };
  }
  const settings = readSettings(process.env);
  const fingerprints = await usingSetting(
    settings.databaseUrl ? 'DATABASE_URL' : 'DATA_DIR',
    () => knownFingerprints(settings),
  ).catch((error: Error) => {
    console.error(error.message);
    return [];
  });
  return { fingerprints, name: 'this server' };
}

/** A record's text must not be able to add lines, move the cursor or turn the line round. */
const say = (line: string) =>
  console.log(line.replace(/[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]+/gu, ' '));

const UNCONFIRMED =
  'Intact, but the sealer is UNCONFIRMED. Anyone can make a seal: get the builder’s fingerprint from them, and pass it as --fingerprint.';

function verifyReport(report: ReportCheck, trust: Trust): number {
  const fingerprints = new Set(report.fingerprint ? [report.fingerprint] : []);
  const lines: string[] = [];
  let [intact, faults] = [0, 0];
  for (const { name, check } of report.files()) {
    if (!check) {
      lines.push(`As listed, not sealed: ${name}`);
    } else if (check.intact) {
      intact += 1;
      fingerprints.add(check.fingerprint);
      const { title, notices = [] } = check.sealed;
      const sealer = trust.fingerprints.includes(check.fingerprint)
        ? ''
        : ', but its sealer is UNCONFIRMED';
      lines.push(`Intact${sealer}: ${name} (${title})`);
      lines.push(...notices.map(notice => `  Notice: ${notice}`));
    } else {
      faults += 1;
      lines.push(`NOT VERIFIED: ${name}. ${check.problem}`);
    }
  }
  const problem = report.fingerprint
    ? faults > 0 && `${counted(faults, 'file')} inside it failed.`
    : 'The report was changed after it was made, so trust only the originals that are intact and confirmed, and not its pages.';
  const ours = [...fingerprints].every(one => trust.fingerprints.includes(one));
  const verdict = ours ? `Intact, and sealed by ${trust.name}.` : UNCONFIRMED;
  say(problem ? `NOT VERIFIED. ${problem}` : verdict);
  [
    `Report: ${report.title}, made ${report.madeAt}`,
    `Sealed originals that are intact: ${intact}`,
    ...lines,
    ...[...fingerprints].map(one => `Certificate fingerprint: ${one}`),
  ].forEach(line => say(`  ${line}`));
  if (problem) {
    return EXIT.altered;
  }
  return ours ? EXIT.confirmed : EXIT.unconfirmed;
}

async function verifyPdf(path: string, trust: Trust): Promise<number> {
  const { checkSealedPdf } = await import('../pdf/signature/checkSealedPdf');
  if ((await stat(path)).size > LARGEST_PDF_MB * MEGABYTE) {
    throw new Error(`A PDF to verify is limited to ${LARGEST_PDF_MB} MB.`);
  }
  const bytes = await readFile(path);
  const check = checkSealedPdf(bytes);
  if (!check.intact) {
    const { checkReport } = await import('../pdf/signature/checkReport');
    const report = await checkReport(bytes);
    if (report) {
      return verifyReport(report, trust);
    }
    say(`NOT VERIFIED. ${check.problem}`);
    return EXIT.altered;
  }
  const ours = trust.fingerprints.includes(check.fingerprint);
  say(ours ? `Intact, and sealed by ${trust.name}.` : UNCONFIRMED);
  if (!ours && trust.fingerprints.length > 0) {
    say(`Its certificate does not match ${trust.name}.`);
  }
  const { account, notices = [] } = check.sealed;
  const facts = [
    ...check.facts,
    ...(account ? [['The account’s email', account.email]] : []),
    ...notices.map(notice => ['Notice', notice]),
    ['SHA-256 of this PDF', spacedHash(check.sha256)],
    ['SHA-256 of record.json', spacedHash(check.recordSha256)],
    ['Certificate fingerprint', check.fingerprint],
  ];
  facts.forEach(([label, value]) => say(`  ${label}: ${value}`));
  return ours ? EXIT.confirmed : EXIT.unconfirmed;
}

async function verifyArchive(path: string, trust: Trust): Promise<number> {
  const { verdict, lines } = await judgeArchive(path, trust);
  lines.forEach(say);
  return EXIT[verdict];
}

export const verifyCommand = () =>
  new Command('verify')
    .description('check a sealed PDF, a report or an exported archive, offline')
    .argument('<file>')
    .option(
      '--fingerprint <sha256>',
      'of the certificate that should have sealed it',
      readFingerprint,
    )
    .addHelpText('after', HELP)
    .action(async (path: string, options: { fingerprint?: string }) => {
      const trust = await trustFor(options.fingerprint);
      const verify = (await isZip(path)) ? verifyArchive : verifyPdf;
      process.exitCode = await verify(path, trust);
    });
