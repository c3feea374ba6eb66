import { open } from 'node:fs/promises';
import {
  counted,
  OMISSION_REASONS,
  rangeInWords,
  UNSYNCED_WARNING,
} from '@site-records/domain';
import { timeWithOffset } from '../../pdf/wording';
import type { ArchiveCheck } from './checkArchive';

const MOST_LISTED = 50;

/** Whose seals count as ours, and what to call them. */
export interface Trust {
  fingerprints: string[];
  name: string;
}

interface Judgement {
  verdict: 'confirmed' | 'altered' | 'unconfirmed';
  lines: string[];
}

export async function isZip(path: string): Promise<boolean> {
  const file = await open(path);
  const { buffer } = await file
    .read(Buffer.alloc(2), 0, 2, 0)
    .finally(() => file.close());
  return buffer.toString() === 'PK';
}

function listed(lines: string[]): string[] {
  const more = lines.length - MOST_LISTED;
  return [
    ...lines.slice(0, MOST_LISTED),
    ...(more > 0 ? [`… and ${more} more`] : []),
  ];
}

/** Why the newest seals could be missing unnoticed. Empty where the server has said which they are. */
function doubtOfLastSeals({ statement, manifest }: ArchiveCheck, trust: Trust) {
  const isStated = ({ id }: { id: string }) =>
    statement?.projects.some(one => one.id === id);
  if (!statement || !manifest.projects.every(isStated)) {
    return 'it holds no statement of them from the server';
  }
  return trust.fingerprints.includes(statement.fingerprint)
    ? ''
    : `the statement of them is signed by an unconfirmed certificate, ${statement.fingerprint}`;
}

function headline(
  check: ArchiveCheck,
  trust: Trust,
): [Judgement['verdict'], string] {
  const { problems, sealers, leftOut } = check;
  if (problems.length > 0) {
    return ['altered', `NOT VERIFIED: ${counted(problems.length, 'problem')}.`];
  }
  const unconfirmed = (why: string): ['unconfirmed', string] => [
    'unconfirmed',
    `Intact, but ${why}`,
  ];
  const strangers = sealers.filter(one => !trust.fingerprints.includes(one));
  if (strangers.length > 0) {
    return unconfirmed(
      `the sealer of ${counted(strangers.length, 'PDF')} is UNCONFIRMED. Get the builder’s fingerprint from them, and pass it as --fingerprint.`,
    );
  }
  if (leftOut > 0) {
    return unconfirmed(
      `INCOMPLETE: the export had to leave out ${counted(leftOut, 'sealed PDF')}. Ask for one made with a connection.`,
    );
  }
  if (sealers.length === 0) {
    return unconfirmed(
      'it holds no sealed PDF, so who made it is UNCONFIRMED.',
    );
  }
  // An archive from release 0.1.0 could hold no statement, and keeps its exit status.
  if (check.couldBeStated && doubtOfLastSeals(check, trust)) {
    return unconfirmed(
      'that it is complete is UNCONFIRMED. Ask for an export made with a connection.',
    );
  }
  return ['confirmed', `Intact, and sealed by ${trust.name}.`];
}

function judge(check: ArchiveCheck, trust: Trust): Judgement {
  const { manifest, fileCount, sealers, problems, statement } = check;
  const doubt = doubtOfLastSeals(check, trust);
  const [verdict, first] = headline(check, trust);
  const facts = [
    ...listed(problems),
    `Projects: ${manifest.projects.map(one => one.name).join(', ')}`,
    `Dates: ${rangeInWords(manifest)}`,
    ...(manifest.synced ? [] : [UNSYNCED_WARNING]),
    `Files: ${fileCount}`,
    `Sealed PDFs: ${sealers.length}`,
    doubt || !statement
      ? `This check cannot tell whether it lacks the newest seals: ${doubt}.`
      : `Last seals: checked against the server’s signed statement of ${timeWithOffset(statement.statedAt, manifest.projects[0]?.timeZone ?? 'UTC')}`,
    ...listed([...new Set(check.restores)]),
    ...[...new Set(sealers)].map(one => `Certificate fingerprint: ${one}`),
    ...listed(
      manifest.omissions.map(
        ({ what, reason }) =>
          `Not included: ${what} (${OMISSION_REASONS[reason]})`,
      ),
    ),
  ];
  return { verdict, lines: [first, ...facts.map(fact => `  ${fact}`)] };
}

/** What `verify` says of an archive. */
export async function judgeArchive(
  path: string,
  trust: Trust,
): Promise<Judgement> {
  const { checkArchive } = await import('./checkArchive');
  return checkArchive(path).then(
    check => judge(check, trust),
    (error: Error) => ({
      verdict: 'altered',
      lines: [
        `NOT VERIFIED. This cannot be read as an archive: ${error.message}`,
      ],
    }),
  );
}
