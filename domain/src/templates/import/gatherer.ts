import { refuse } from '../../errors';
import {
  MOST_TABLE_COLUMNS,
  partiesWith,
  type ChecklistItem,
  type ItemPoint,
} from '../../itp';
import { LIMITS, mapInSteps, textSchema, type Steps } from '../../records';
import { blankItem } from '../blanks';
import { filledCells, IMPORT_LIMITS, type GridRow } from '../files/grid';
import type { CodeKey } from './codeKey';
import { codesInText, pointOfCodes } from './codes';
import { signersIn } from './partyNames';
import { extendItem, itemsOfRow } from './readItem';
import { pointsOfRow } from './readPoints';
import { columnOfHeading } from './registers';
import {
  mayHold,
  remark,
  whereIs,
  type ImportRemark,
  type OnDoubt,
} from './remarks';
import { roleRows, type Layout, type RoleRow } from './roleRow';
import { isMarker, isSigningRow, kindsOf, type RowKind } from './rowKinds';
import { StageList } from './stageList';
import type { ImportTable } from './tables';
import { isDocumentTitle } from './titles';

const REASONS: Partial<Record<RowKind, string>> = {
  signature: 'Signature block',
  legend: 'Key to the codes',
  note: 'A note',
  total: 'A total',
  list: 'A list beside the checklist',
};

const NO_ITEM = 'Nothing in the item column';

const isTooLong = (text: unknown) =>
  typeof text === 'string' &&
  text.length > LIMITS.textCharacters &&
  !!textSchema.validate(text).error;

/** Reads rows into stages, in the file's order, and accounts for each that it does not. */
export class Gatherer {
  readonly stages: StageList;
  readonly leftOut: ImportRemark[] = [];
  readonly doubts: ImportRemark[] = [];
  readonly columnsLeftOut: ImportRemark[] = [];
  /** The rows so far since a hold-point line are those of its signers. */
  private underHold = false;

  constructor(
    parties: readonly string[],
    worker: string | null,
    private readonly key: CodeKey,
  ) {
    this.stages = new StageList(parties, worker, one => this.leftOut.push(one));
  }

  /** A line such as "HOLD POINT". Returns what it did. */
  private mark(points: ItemPoint[], ends: boolean): string {
    const point = pointOfCodes(points.flatMap(one => one.codes));
    this.stages.addPoints(points, ends);
    this.underHold = partiesWith('H', [{ points }]).length > 0;
    const { title } = this.stages;
    return `Not an item: it makes ${title ? `“${title}”` : 'its stage'} a ${point} point`;
  }

  /** Takes the names under a hold-point line. Returns what it did, if anything. */
  private readSigners(row: GridRow): string | undefined {
    const names = this.underHold ? signersIn(filledCells(row)) : [];
    if (names.length === 0) {
      this.underHold &&= isSigningRow(row);
      return undefined;
    }
    this.stages.addPoints(names.map(party => ({ party, codes: ['H'] })));
    return `Not an item: ${names.join(' and ')} must sign the hold point above`;
  }

  /** Rows that are not read. A line between tables can still mark a hold point. */
  leave(table: ImportTable, reason: string, rows = table.rows): void {
    for (const row of rows) {
      const [text = '', more] = filledCells(row);
      const marks =
        !table.skipped && !more && this.stages.begun && isMarker(text);
      const used = marks
        ? this.mark([{ party: '', codes: codesInText(text) }], true)
        : this.readSigners(row);
      this.leftOut.push(
        remark(table, row, used ?? reason, !used && mayHold(row)),
      );
    }
  }

  readRegister(table: ImportTable, id: string, name: string): void {
    const all = (table.register ?? []).filter(Boolean);
    const text = table.caption || name;
    const columns = all
      .slice(0, MOST_TABLE_COLUMNS)
      .map((heading, at) => ({ ...columnOfHeading(heading), id: `c${at}` }));
    const row = /\b(truck|load|sample|test|pile|panel)s?\b/i.exec(text);
    if (table.caption || !this.stages.begun) {
      this.stages.startSection(text);
    }
    this.stages.addItems(
      [
        {
          ...blankItem(),
          id,
          text,
          table: { rowName: row?.[1]?.toLowerCase() ?? '', columns },
        },
      ],
      table.place || 'the register',
    );
    for (const heading of all.slice(MOST_TABLE_COLUMNS)) {
      this.columnsLeftOut.push({
        where: table.place,
        text: heading,
        reason: `A table is limited to ${MOST_TABLE_COLUMNS} columns`,
      });
    }
    this.underHold = false;
    this.leave(table, 'A row of the register, to be filled in on site');
  }

  /** Its items' ids follow from `id` and their rows, so that a choice in the preview outlives a change of columns. */
  *read(
    table: ImportTable,
    id: string,
    layout: Layout,
    caption: string,
  ): Steps {
    if (caption) {
      this.stages.startSection(caption);
    }
    const rows = yield* roleRows(table.rows, layout);
    const kinds = yield* kindsOf(rows);
    // Where the file has a Stage column, its stages stand.
    const ends = !rows.some(row => row.stage);
    yield* mapInSteps(rows, (row, at) => {
      const { source } = row;
      const onDoubt: OnDoubt = (doubt, mayBeHold) =>
        this.doubts.push(remark(table, source, doubt, mayBeHold));
      const kind = kinds[at] ?? 'stray';
      const used =
        (row.number ? undefined : this.readSigners(source)) ??
        (kind === 'marker' && this.stages.begun
          ? this.mark(pointsOfRow(row, this.key, onDoubt), ends)
          : undefined);
      const reason =
        used ?? this.readRow(table, row, kind, `${id}.${at}`, ends, onDoubt);
      if (reason) {
        const held = !used && kind !== 'legend' && mayHold(source);
        this.leftOut.push(remark(table, source, reason, held));
      } else if (
        source.cut ||
        (source.cells.length > layout.columns.length && !row.lone)
      ) {
        onDoubt(
          `It has text past ${source.cut ? `column ${IMPORT_LIMITS.columns}` : 'the last heading'}, which was not imported. Check that its cells are in the right columns.`,
        );
      }
    });
  }

  /** Returns why the row was left out, if it was. */
  private readRow(
    table: ImportTable,
    row: RoleRow,
    kind: RowKind,
    id: string,
    ends: boolean,
    onDoubt: OnDoubt,
  ): string | undefined {
    const { stages } = this;
    const { lone, source } = row;
    const titled = kind === 'section' || (!row.number && !row.coded);
    if (lone && titled && isDocumentTitle(lone.text)) {
      return 'The plan’s title';
    }
    if (!['section', 'marker', 'item', 'more'].includes(kind)) {
      return REASONS[kind] ?? NO_ITEM;
    }
    this.underHold = false;
    if (kind === 'section' || kind === 'marker') {
      stages.startSection(
        lone?.text ?? (row.stage || source.cells.join(' ')),
        remark(table, source, 'A heading with no items under it'),
      );
      stages.addPoints(pointsOfRow(row, this.key, onDoubt));
      return undefined;
    }
    if (row.stage) {
      stages.startSection(row.stage);
    }
    const where = whereIs(table, source);
    const above = stages.lastItem;
    let items: ChecklistItem[];
    if (kind === 'more' && above) {
      items = [above];
      extendItem(above, row, onDoubt);
      if (row.number && row.own('number').length > 0) {
        onDoubt('It has no item of its own, so it was added to the one above.');
      }
    } else if (row.item || row.stage) {
      items = itemsOfRow(row, id, onDoubt);
      if (items[0]?.text === '') {
        items[0].text = stages.title;
        onDoubt('It has no item text, so the stage’s title was used.');
      }
      stages.addItems(items, where.replace('Row', 'row'));
    } else {
      stages.addPoints(pointsOfRow(row, this.key, onDoubt));
      return NO_ITEM;
    }
    this.underHold = /^hp/i.test(row.first) || isMarker(row.item);
    stages.point(items, pointsOfRow(row, this.key, onDoubt), ends);
    if (
      isTooLong(stages.title) ||
      items.some(
        item =>
          Object.values(item).some(isTooLong) ||
          isTooLong(item.measurement?.unit),
      )
    ) {
      throw refuse.tooLarge(
        `${where} has text past the limit of 4,000 characters. Shorten it, then import the file again.`,
      );
    }
    return undefined;
  }
}
