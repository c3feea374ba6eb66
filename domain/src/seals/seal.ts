import Joi from 'joi';
import {
  counted,
  defineRecord,
  field,
  linksOf,
  notInDiary,
  type FileKind,
  type FileLink,
  type RecordOf,
  type RecordType,
} from '../records';

const hash = (label: string) =>
  field.data<string>(label, Joi.string().hex().length(64));

const fields = {
  projectId: field.project(),
  /** The signed record. */
  table: field.key('Kind of record'),
  recordId: field.key('Record'),
  title: field.text('Title'),
  /** The installation's epoch. A restore starts a new one, in which numbers start again. */
  epoch: field.key('Series'),
  /** From 1, within the project and the epoch. */
  number: field.count('Number'),
  pdfId: field.file('PDF', 'pdf'),
  sha256: hash('PDF SHA-256'),
  previousSha256: hash('Previous PDF SHA-256').optional(),
  recordSha256: hash('record.json SHA-256'),
  fingerprint: hash('Certificate fingerprint'),
  sealedAt: field.instant('Sealed'),
  reissued: field.flag('Reissued after a restore'),
};

/** One sealed PDF. Its id is random, and is the address of its public page. */
export type Seal = RecordOf<typeof fields>;

export const sealType = defineRecord(fields, {
  table: 'seal',
  noun: 'seal',
  title: seal => `Seal ${seal.number}: ${seal.title}`,
  writers: [],
  indexes: { recordId: seal => seal.recordId },
  partOf: seal => seal.recordId,
  diary: notInDiary,
});

export const sealPagePath = (sealId: string) => `/public/seals/${sealId}`;

/** A hash in groups of eight, for the eye. */
export const spacedHash = (hex: string) => hex.replace(/(.{8})(?=.)/g, '$1 ');

/** The files that must arrive before a signed record is sealed, each once: those that its signer sent. */
export function filesToSeal(type: RecordType, record: object): FileLink[] {
  const sent = Object.entries(type.fields).filter(
    ([, { is }]) => is.setBy !== 'server',
  );
  const { files } = linksOf(Object.fromEntries(sent), record);
  return [...new Map(files.map(file => [file.id, file])).values()];
}

const NOUNS = { signature: 'signature', photo: 'photo', pdf: 'certificate' };

/** A signed record's files in words: "1 signature and 2 photos". */
export const sealedFilesText = (files: readonly { kind: FileKind }[]) =>
  Object.entries(NOUNS)
    .flatMap(([kind, noun]) => {
      const { length } = files.filter(file => file.kind === kind);
      return length > 0 ? [counted(length, noun)] : [];
    })
    .join(' and ');

/** Why the server has not yet sealed a record whose files have all arrived. */
export interface SealTrouble {
  failures: number;
  /** Files that the server has lost, or that no longer match their hashes. */
  damagedIds: string[];
}
