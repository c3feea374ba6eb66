import type { DatedLine } from '../diary';
import { fileType } from '../files';
import {
  asBag,
  field,
  isBag,
  type Bag,
  type Fields,
  type PastEdit,
  type RecordType,
  type RecordWrite,
} from '../records';
import { recordTypeOf } from '../registry';
import { captionOf } from './catalogue';
import { columnsOf, sheetTime, type RowContext } from './columns';
import type { Cell } from './csv';
import { EDIT_FIELDS, editRow } from './editRows';
import { capitalised, pluralOf } from './names';
import { archivedFields, eachOf } from './values';

export interface Sheet {
  name: string;
  headings: string[];
  rows(): Iterable<Cell[]>;
}

type Source = Pick<RowContext, 'catalogue' | 'pathOf'>;

interface Row {
  /** The cells that say whose row it is. */
  lead: Cell[];
  values: Bag;
  context: RowContext;
}

/** One level of a record type: the records themselves, or the groups in one of their lists. */
interface Level {
  name: string;
  fields: Fields;
  lead: string[];
  rows(): Iterable<Row>;
}

const HEAD_FIELDS: Fields = {
  createdAt: field.instant('Created'),
  createdBy: field.member('Created by'),
};

function sheetOf({ name, fields, lead, rows }: Level): Sheet {
  const columns = columnsOf(fields);
  const taken = columns.map(column => column.heading);
  return {
    name,
    headings: [
      ...lead.map(one => (taken.includes(one) ? `${one} title` : one)),
      ...taken,
      taken.includes('Time zone') ? 'Time zone of this row' : 'Time zone',
    ],
    *rows() {
      for (const { lead: cells, values, context } of rows()) {
        const own = columns.map(column => column.cell(values, context));
        yield [...cells, ...own, context.timeZone];
      }
    },
  };
}

/** A level for each list of groups, at any depth. `owner` names a row for the rows beneath it. */
function levelsUnder(
  above: Level,
  owner: { headings: string[]; cells(row: Row): Cell[] },
): Level[] {
  return archivedFields(above.fields).flatMap(([name, list]) => {
    const { shape, label, many } = list.is;
    if (shape.kind !== 'group') {
      return [];
    }
    const { fields } = shape;
    const level: Level = {
      name: `${above.name} - ${label}`,
      fields,
      lead: [...owner.headings, 'Position'],
      *rows() {
        for (const row of above.rows()) {
          const groups = eachOf(list, row.values[name]).filter(isBag);
          const { catalogue } = row.context;
          for (const [index, values] of groups.entries()) {
            const scopes = catalogue.narrowed(row.context.scopes, {
              fields,
              values,
            });
            const lead = [...owner.cells(row), index + 1];
            yield { lead, values, context: { ...row.context, scopes } };
          }
        }
      },
    };
    const deeper = levelsUnder(level, {
      headings: [...owner.headings, `${label}: position`, label],
      cells: ({ lead, values }) => [...lead, captionOf({ fields, values })],
    });
    return many ? [level, ...deeper] : deeper;
  });
}

/** A record type's sheet, one for each of its lists, and one for its history. */
export function sheetsOf(
  type: RecordType,
  records: readonly RecordWrite[],
  source: Source,
): [Sheet, ...Sheet[]] {
  const { catalogue, pathOf } = source;
  const noun = capitalised(type.noun);
  const top: Level = {
    name: pluralOf(type),
    fields: { ...type.fields, ...HEAD_FIELDS },
    lead: [noun, 'Id'],
    *rows() {
      for (const one of records) {
        const { id } = one.record;
        const scopes = catalogue.scopesOf(one);
        yield {
          lead: [type === fileType ? pathOf(id) : catalogue.fullTitle(one), id],
          values: asBag(one.record),
          context: {
            catalogue,
            pathOf,
            timeZone: catalogue.zoneOf(one),
            scopes,
          },
        };
      }
    },
  };
  const headings = [noun, `${noun} id`];
  const { edits: _inWordsBelow, ...fields } = top.fields;
  const lists = levelsUnder(
    { ...top, fields },
    { headings, cells: row => row.lead },
  );
  const history: Level = {
    name: `${top.name} - Edits`,
    fields: EDIT_FIELDS,
    lead: headings,
    *rows() {
      for (const { lead, values, context } of top.rows()) {
        for (const edit of (values.edits ?? []) as PastEdit[]) {
          yield { lead, values: editRow(type.fields, edit, context), context };
        }
      }
    },
  };
  return [sheetOf(top), ...[...lists, history].map(sheetOf)];
}

type DiaryCell = (
  entry: DatedLine,
  row: Pick<RowContext, 'timeZone' | 'pathOf'>,
) => Cell;

export const DIARY_COLUMNS: Record<string, DiaryCell> = {
  Date: entry => entry.date,
  Time: ({ at }, row) => at && sheetTime(at, row.timeZone),
  Entry: entry => entry.title,
  Detail: entry => entry.detail,
  By: entry => entry.byName,
  Entered: ({ enteredAt }, row) =>
    enteredAt && sheetTime(enteredAt, row.timeZone),
  Photos: (entry, row) => entry.photoIds.map(row.pathOf).join('\n'),
  'Record type': entry => capitalised(recordTypeOf(entry.table).noun),
  'Record id': entry => entry.recordId,
  'Time zone': (_entry, row) => row.timeZone,
};
