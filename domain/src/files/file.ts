import Joi from 'joi';
import { refuse } from '../errors';
import {
  defineRecord,
  field,
  idSchema,
  MEGABYTE,
  notInDiary,
  whole,
  type FileKind,
  type RecordOf,
  type RecordType,
  type Sparse,
} from '../records';

interface FileFormat {
  noun: string;
  mediaType: string;
  extension: string;
  maxMegabytes: number;
}

const PDF = { mediaType: 'application/pdf', extension: 'pdf' };

export const FILE_FORMATS: Record<FileKind, FileFormat> = {
  photo: {
    noun: 'photo',
    mediaType: 'image/jpeg',
    extension: 'jpg',
    maxMegabytes: 20,
  },
  signature: {
    noun: 'signature',
    mediaType: 'image/png',
    extension: 'png',
    maxMegabytes: 20,
  },
  pdf: { ...PDF, noun: 'PDF', maxMegabytes: 100 },
  drawing: { ...PDF, noun: 'drawing', maxMegabytes: 100 },
};

export function checkFileSize(kind: FileKind, size: number): void {
  const { noun, maxMegabytes } = FILE_FORMATS[kind];
  if (size > maxMegabytes * MEGABYTE) {
    throw refuse.tooLarge(`A ${noun} is limited to ${maxMegabytes} MB.`);
  }
}

export const PHOTO_SOURCES = { camera: 'Camera', library: 'Library' };

export type PhotoSource = keyof typeof PHOTO_SOURCES;

const fields = {
  projectId: field.project(),
  kind: field.choice<FileKind>('Kind', {
    photo: 'Photo',
    pdf: 'PDF',
    signature: 'Signature',
    drawing: 'Drawing',
  }),
  size: field.count('Size'),
  sha256: field.data<string>('SHA-256', Joi.string().pattern(/^[0-9a-f]{64}$/)),
  /** What a chosen PDF was called. */
  name: field.text('Name').sparse(),
  /** A photo's, by its camera's clock. `createdAt` is when it was added. */
  takenAt: field.instant('Taken').sparse(),
  source: field.choice('Source', PHOTO_SOURCES).sparse(),
  /** The photo of which this is a marked-up copy. It is no link, since naming a file must not open it to whoever reads this one. */
  originalId: field.data<string>('Original', idSchema).sparse(),
  uploaded: field.flag('Uploaded').serverSet(),
  /** Why the server would not take its bytes. They have a fixed hash, so it never will. */
  refused: field.text('Refused').serverSet().sparse(),
};

/** The spec's File. Its bytes are stored apart, under its id. */
export type SiteFile = Sparse<RecordOf<typeof fields>>;

export type PhotoOrigin = Pick<SiteFile, 'takenAt' | 'source' | 'originalId'>;

export const fileType: RecordType<SiteFile> = defineRecord(fields, {
  table: 'file',
  noun: 'file',
  title: file => FILE_FORMATS[file.kind].noun,
  writers: [],
  grants: {
    subcontractor: {
      uploads: ({ kind }) => kind === 'photo' || kind === 'signature',
    },
  },
  whenNamed: whole,
  indexes: { uploaded: file => String(file.uploaded) },
  diary: notInDiary,
});
