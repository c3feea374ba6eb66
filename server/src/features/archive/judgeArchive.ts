import { open } from 'node:fs/promises';
import {
  counted,
  OMISSION_REASONS,
  rangeInWords,
  UNSYNCED_WARNING,
} from '@site-records/domain';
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

function headline(
  { problems, sealers }: ArchiveCheck,
  trust: Trust,
): [Judgement['verdict'], string] {
  if (problems.length > 0) {
    return ['altered', `NOT VERIFIED: ${counted(problems.length, 'problem')}.`];
  }
  if (sealers.length === 0) {
    return [
      'unconfirmed',
      'Intact, but it holds no sealed PDF, so who made it is UNCONFIRMED.',
    ];
  }
  const strangers = sealers.filter(one => !trust.fingerprints.includes(one));
  return strangers.length === 0
    ? ['confirmed', `Intact, and sealed by ${trust.name}.`]
    : [
        'unconfirmed',
        `Intact, but the sealer of ${counted(strangers.length, 'PDF')} is UNCONFIRMED. Get the builder’s fingerprint from them, and pass it as --fingerprint.`,
      ];
}

function judge(check: ArchiveCheck, trust: Trust): Judgement {
  const { manifest, fileCount, sealers, problems } = check;
  const [verdict, first] = headline(check, trust);
  const facts = [
    ...listed(problems),
    `Projects: ${manifest.projects.map(one => one.name).join(', ')}`,
    `Dates: ${rangeInWords(manifest)}`,
    ...(manifest.synced ? [] : [UNSYNCED_WARNING]),
    `Files: ${fileCount}`,
    `Sealed PDFs: ${sealers.length}`,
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
