import {
  declaredAt,
  dotted,
  field,
  isBag,
  isBlank,
  type Field,
  type Fields,
  type PastEdit,
  type WithdrawnPart,
} from '../records';
import { isKeyField } from './catalogue';
import { columnsOf, type RowContext } from './columns';

/** The columns of a record type's history. */
export const EDIT_FIELDS: Fields = {
  at: field.instant('Time'),
  by: field.member('By'),
  what: field.note('Field'),
  was: field.note('Old value'),
  now: field.note('New value'),
};

/** A value as its own column would show it. A whole row gives each of its cells. */
function inWords(declared: Field, value: unknown, context: RowContext) {
  const { shape } = declared.is;
  if (shape.kind === 'group' && isBag(value)) {
    const cells = columnsOf(shape.fields).map(({ heading, cell }) => {
      const shown = cell(value, context);
      return !isBlank(shown) && `${heading}: ${shown}`;
    });
    return cells.filter(Boolean).join('\n');
  }
  if (shape.kind === 'group') {
    return Array.isArray(value) ? value.join('\n') : null;
  }
  const [named, id] = columnsOf({ value: declared }).map(({ cell }) =>
    cell({ value }, context),
  );
  return isBlank(named) ? id : named;
}

/** One edit's values, in words, under `EDIT_FIELDS`. */
export function editRow(fields: Fields, edit: PastEdit, context: RowContext) {
  const { at, by, path, of, was, now } = edit;
  const [name = '', key] = path.split('/');
  if (name === 'withdrawnParts') {
    const { list, value, reason } = (now ?? was) as WithdrawnPart;
    const from = declaredAt(fields, list);
    const part = from && inWords(from, isBag(value) ? value : [value], context);
    const what = dotted(
      from?.is.label,
      now ? `withdrawn: ${reason}` : 'put back',
    );
    return { at, by, what, [now ? 'was' : 'now']: part };
  }
  const declared = declaredAt(fields, path);
  const list = fields[name]?.is.shape;
  const item =
    list?.kind === 'group' &&
    isKeyField(list.fields, 'itemId') &&
    context.catalogue.nameOfKey(context.scopes, key);
  return {
    at,
    by,
    what: dotted(item, of, declared?.is.label ?? path),
    was: declared ? inWords(declared, was, context) : was,
    now: declared ? inWords(declared, now, context) : now,
  };
}
