import {
  asBag,
  isBag,
  type Bag,
  type Fields,
  type RecordType,
  type SiteRecord,
} from '../records';

/** A file that a record shows, and that may be a photo. */
export interface ShownPhoto {
  id: string;
  /** False where the field also takes other kinds of file. */
  surely: boolean;
  /** The checklist item that it is on. */
  itemId: string | null;
  /** The words around it: its record's, and those of the rows that it is in. */
  words: string[];
}

const holdsPhotos = (fields: Fields): boolean =>
  Object.values(fields).some(({ is: { shape } }) =>
    shape.kind === 'group'
      ? holdsPhotos(shape.fields)
      : shape.kind === 'file' && shape.fileKinds.includes('photo'),
  );

const ownFields = ({ fields: { withdrawnParts: _, ...own } }: RecordType) =>
  own;

/** These only repeat the photos of other records. */
const REPEATERS = ['diarySignoff', 'clientCopy', 'letter'];

export const showsPhotos = (type: RecordType) =>
  !REPEATERS.includes(type.table) && holdsPhotos(ownFields(type));

function wordsIn(fields: Fields, values: Bag): string[] {
  return Object.entries(fields).flatMap(([name, { is }]) => {
    const value = values[name];
    if (typeof value !== 'string' || !value || is.secret) {
      return [];
    }
    if (is.shape.kind === 'choice' && name !== 'status') {
      return is.shape.choices[value] ?? [];
    }
    return is.shape.kind === 'text' && is.setBy !== 'server' ? value : [];
  });
}

function photosIn(
  fields: Fields,
  values: Bag,
  outer: Pick<ShownPhoto, 'itemId' | 'words'>,
): ShownPhoto[] {
  const around = {
    itemId: typeof values.itemId === 'string' ? values.itemId : outer.itemId,
    words: [...wordsIn(fields, values), ...outer.words],
  };
  return Object.entries(fields).flatMap(([name, { is }]) => {
    const { shape } = is;
    return [values[name]].flat().flatMap(one => {
      if (shape.kind === 'group' && isBag(one)) {
        return photosIn(shape.fields, one, around);
      }
      return shape.kind === 'file' &&
        shape.fileKinds.includes('photo') &&
        typeof one === 'string'
        ? [{ id: one, surely: shape.fileKinds.length === 1, ...around }]
        : [];
    });
  });
}

/** The photos on a record, at any depth. What was withdrawn has none. */
export const photosOn = (type: RecordType, record: SiteRecord): ShownPhoto[] =>
  record.withdrawn
    ? []
    : photosIn(ownFields(type), asBag(record), {
        itemId: null,
        words: [type.title(record)],
      });
