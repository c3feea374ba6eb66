import Joi from 'joi';
import { rowKey, rowsIn } from './differences';
import type { Author, PastEdit } from './edits';
import { objectSchema, type Field, type Fields } from './field';
import { field } from './fieldKinds';
import { isBag, type Bag } from './json';

const reasonField = field.text('Reason', { long: true });

/** The fields of a record that can be withdrawn whole. */
export const withdrawnFields = {
  withdrawn: field.flag('Withdrawn'),
  withdrawnReason: field.note('Reason for withdrawal').sparse(),
};

/** Who last withdrew a record, and when, if its history says. */
export const withdrawalOf = ({ edits = [] }: { edits?: PastEdit[] }) =>
  edits.filter(({ path, now }) => path === 'withdrawn' && now).at(-1);

/** A file or a row, such as a photo or a revision, that was taken out of one of a record's lists. */
export interface WithdrawnPart extends Author {
  /** The file's or the row's. */
  id: string;
  reason: string;
  /** Such as `photoIds` or `history/ENTRY/photoIds`. */
  list: string;
  place: number;
  value: unknown;
  /** Those in `value`, so that they are kept and exported. */
  fileIds: string[];
}

export const withdrawnPartsField = field
  .list(
    field.group('Withdrawn parts', {
      at: field.instant('Withdrawn'),
      by: field.member('Withdrawn by'),
      reason: reasonField,
      list: field.data<string>('Taken from', Joi.string()),
      value: field.data('Value', Joi.any()),
      fileIds: field.list(
        field.file('Files', 'photo', 'pdf', 'drawing', 'signature'),
        { max: Number.MAX_SAFE_INTEGER },
      ),
    }),
    { max: Number.MAX_SAFE_INTEGER },
  )
  .serverSet()
  .sparse();

/** What an update may say besides its fields. */
export interface Withdrawals {
  withdrawn?: boolean;
  withdrawnReason?: string;
  withdrawPart?: Pick<WithdrawnPart, 'id' | 'reason'>;
  /** The part's id. */
  putBackPart?: string;
}

export const PART_KEYS = {
  withdrawPart: objectSchema({ id: field.key(), reason: reasonField }),
  putBackPart: field.key().is.schema,
} satisfies Joi.SchemaMap;

export const hasWithdrawableParts = (fields: Fields): boolean =>
  Object.values(fields).some(
    ({ is }) =>
      is.withdrawable ||
      (is.shape.kind === 'group' && hasWithdrawableParts(is.shape.fields)),
  );

export interface FoundPart extends Pick<
  WithdrawnPart,
  'list' | 'place' | 'value'
> {
  declared: Field;
  /** Whether its list must not be left without it. */
  needed: boolean;
  /** The author of the log entry that holds it, if one does. */
  addedBy: unknown;
}

/** Where a file or row with this id is, among the lists whose members can be withdrawn. */
export function findPart(
  fields: Fields,
  values: Bag,
  id: string,
  prefix = '',
): FoundPart | undefined {
  for (const [name, declared] of Object.entries(fields)) {
    const { withdrawable, required, shape } = declared.is;
    const list = values[name];
    if (!Array.isArray(list)) {
      continue;
    }
    const place = list.findIndex(one => (isBag(one) ? one.id : one) === id);
    if (withdrawable && place >= 0) {
      const needed = required && list.length === 1;
      return {
        list: prefix + name,
        place,
        value: list[place],
        declared,
        needed,
        addedBy: values.by,
      };
    }
    for (const row of rowsIn(list)) {
      const within = `${prefix}${name}/${rowKey(row)}/`;
      const found =
        shape.kind === 'group' && findPart(shape.fields, row, id, within);
      if (found) {
        return found;
      }
    }
  }
  return undefined;
}

function changeList(
  values: Bag,
  [name = '', key, ...rest]: string[],
  change: (list: unknown[]) => unknown[],
): Bag {
  const list = values[name] as unknown[];
  return {
    ...values,
    [name]:
      key === undefined
        ? change(list)
        : rowsIn(list).map(row =>
            rowKey(row) === key ? changeList(row, rest, change) : row,
          ),
  };
}

type Place = Pick<WithdrawnPart, 'list' | 'place' | 'value'>;

export const withoutPart = (record: Bag, { list, place }: Place): Bag =>
  changeList(record, list.split('/'), all => all.filter((_, i) => i !== place));

export const withPart = (record: Bag, { list, place, value }: Place): Bag =>
  changeList(record, list.split('/'), all => [
    ...all.slice(0, place),
    value,
    ...all.slice(place),
  ]);
