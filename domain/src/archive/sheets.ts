import type { DiaryEntry } from '../diary';
import { fileType } from '../files';
import {
  asBag,
  dotted,
  field,
  isBag,
  type Bag,
  type Fields,
  type RecordType,
  type RecordWrite,
} from '../records';
import { captionOf, titleOf, type Catalogue } from './catalogue';
import { columnsOf, sheetTime, type RowContext } from './columns';
import type { Cell } from './csv';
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

/** "Slab on ground · Lot 4 · Set-out" */
const fullTitle = (catalogue: Catalogue, one: RecordWrite) =>
  dotted(titleOf(catalogue.parentOf(one)), titleOf(one));

function sheetOf({ name, fields, lead, rows }: Level): Sheet {
  const columns = columnsOf(fields);
  return {
    name,
    headings: [...lead, ...columns.map(column => column.heading), 'Time zone'],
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

/** A record type's sheet, and one for each of its lists that has rows. */
export function sheetsOf(
  type: RecordType,
  records: readonly RecordWrite[],
  source: Source,
): Sheet[] {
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
          lead: [
            type === fileType ? pathOf(id) : fullTitle(catalogue, one),
            id,
          ],
          values: asBag(one.record),
          context: { ...source, timeZone: catalogue.zoneOf(one), scopes },
        };
      }
    },
  };
  const lists = levelsUnder(top, {
    headings: [noun, `${noun} id`],
    cells: row => row.lead,
  }).filter(level => !level.rows()[Symbol.iterator]().next().done);
  return [top, ...lists].map(sheetOf);
}

export function diarySheet(
  entries: readonly DiaryEntry[],
  timeZone: string,
  pathOf: Source['pathOf'],
): Sheet {
  const columns: Record<string, (entry: DiaryEntry) => Cell> = {
    Time: entry => sheetTime(entry.at, timeZone),
    Entry: entry => entry.title,
    Detail: entry => entry.detail,
    By: entry => entry.byName,
    Entered: ({ enteredAt }) => enteredAt && sheetTime(enteredAt, timeZone),
    Photos: entry => entry.photoIds.map(pathOf).join('\n'),
    'Record type': entry => entry.table,
    'Record id': entry => entry.recordId,
    'Time zone': () => timeZone,
  };
  return {
    name: 'Diary entries',
    headings: Object.keys(columns),
    rows: () =>
      entries.map(entry => Object.values(columns).map(cell => cell(entry))),
  };
}
