import { refuse } from '../../errors';
import type { Stage } from '../../itp';
import { dotted, LIMITS, textSchema } from '../../records';
import {
  blankStage,
  pointOfStage,
  withPoint,
  type StagePoint,
  type TemplateWording,
} from '../blanks';
import { filledCells, oneLine, type GridRow } from '../files/grid';
import { pointInText, strongest } from './codes';
import { extendItem, itemsOfRow, pointOfRow } from './readItem';
import { RoleRow } from './roleRow';
import { isMarker, kindsOf, type RowKind } from './rowKinds';
import type { ImportPlan, ImportTable } from './tables';
import { stageTitle, templateName } from './titles';

/** Something to tell the admin about one row of their file. */
export interface RowRemark {
  /** Such as "Sheet “ITP”, row 4". */
  where: string;
  text: string;
  reason: string;
}

export interface ImportedTemplate extends TemplateWording {
  /** Every row with text that became no stage, item or heading. */
  leftOut: RowRemark[];
  /** Rows that were read, but with a guess. */
  doubts: RowRemark[];
}

const REASONS: Partial<Record<RowKind, string>> = {
  signature: 'Signature block',
  legend: 'Key to the codes',
  note: 'A note',
  total: 'A total',
};

const whereIs = ({ place, prose }: ImportTable, { number }: GridRow) =>
  place ? `${place}${prose ? '' : ', row'} ${number}` : `Row ${number}`;

const remark = (table: ImportTable, row: GridRow, reason: string) => ({
  where: whereIs(table, row),
  text: oneLine(dotted(...filledCells(row))).slice(0, 300),
  reason,
});

/** Gathers rows into stages, in the file's order. */
class Gatherer {
  readonly stages: Stage[] = [];
  readonly leftOut: RowRemark[] = [];
  readonly doubts: RowRemark[] = [];
  /** A title that no item has come under yet. */
  private waiting?: { text: string; point: StagePoint; unused?: RowRemark };

  constructor(private readonly fallbackTitle: string) {}

  private get open() {
    return this.stages.at(-1);
  }

  private isOpen(text: string): boolean {
    const title = stageTitle(text, this.stages.length);
    return title.toLowerCase() === this.open?.title.toLowerCase();
  }

  private raise(point: StagePoint): void {
    if (this.waiting) {
      this.waiting.point = strongest(this.waiting.point, point);
    } else if (this.open) {
      const raised = strongest(pointOfStage(this.open), point);
      Object.assign(this.open, withPoint(this.open, raised));
    }
  }

  /** A title with no items is dropped, and a hold point on it is never dropped silently. */
  dropWaiting(): void {
    const { unused, point } = this.waiting ?? {};
    if (unused) {
      this.leftOut.push(unused);
    }
    if (unused && point !== 'none') {
      const reason = `This ${point} point has no items under it, so it is not in the template.`;
      this.doubts.push({ ...unused, reason });
    }
    this.waiting = undefined;
  }

  private title(text: string, unused?: RowRemark): void {
    if (text !== this.waiting?.text) {
      this.dropWaiting();
      this.waiting = this.isOpen(text)
        ? undefined
        : { text, point: 'none', unused };
    }
    this.raise(pointInText(text));
  }

  private stageForItem(where: string): Stage {
    if (!this.waiting && this.open) {
      return this.open;
    }
    if (this.stages.length === LIMITS.stages) {
      throw refuse.tooLarge(
        `A template is limited to ${LIMITS.stages} stages, and ${where} starts another. Split the file, or check which column holds the stage.`,
      );
    }
    const { text = this.fallbackTitle, point = 'none' } = this.waiting ?? {};
    const title = stageTitle(text, this.stages.length + 1);
    const stage = withPoint({ ...blankStage([]), title }, point);
    this.stages.push(stage);
    this.waiting = undefined;
    return stage;
  }

  /** Rows that are not read. A Word paragraph between tables can still mark a hold point. */
  leave(table: ImportTable, reason: string): void {
    for (const row of table.rows) {
      const text = table.prose ? (row.cells[0] ?? '') : '';
      const marks = this.open && isMarker(text);
      this.leftOut.push(
        remark(table, row, (marks && this.mark(pointInText(text))) || reason),
      );
    }
  }

  /** Returns what it did, if anything. */
  private mark(point: StagePoint): string | undefined {
    const title = this.waiting?.text ?? this.open?.title;
    this.raise(point);
    return title && point !== 'none'
      ? `Not an item: it makes “${title}” a ${point} point`
      : undefined;
  }

  read(table: ImportTable, rows: RoleRow[], width: number, caption?: string) {
    if (caption) {
      this.title(caption);
    }
    const kinds = kindsOf(rows);
    rows.forEach((row, at) => {
      const say = (reason: string) => remark(table, row.source, reason);
      const reason = this.readRow(row, kinds[at] ?? 'stray', say);
      if (reason) {
        this.leftOut.push(say(reason));
      } else if (row.source.cells.length > width && !row.lone) {
        this.doubts.push(
          say(
            'It has text past the last heading, which was not imported. Check that its cells are in the right columns.',
          ),
        );
      }
    });
  }

  /** Returns why the row was left out, if it was. */
  private readRow(
    row: RoleRow,
    kind: RowKind,
    say: (reason: string) => RowRemark,
  ): string | undefined {
    const onDoubt = (doubt: string) => this.doubts.push(say(doubt));
    if (kind === 'marker' && (this.open || this.waiting)) {
      return this.mark(pointOfRow(row, onDoubt));
    }
    if (kind === 'section' || kind === 'marker') {
      const text = row.lone?.text ?? (row.stage || row.source.cells.join(' '));
      this.title(text, say('A heading with no items under it'));
      this.raise(pointOfRow(row, onDoubt));
      return undefined;
    }
    if (kind !== 'item' && kind !== 'more') {
      return REASONS[kind] ?? 'Nothing in the item column';
    }
    if (row.stage) {
      this.title(row.stage);
    }
    const above = this.waiting ? undefined : this.open?.items.at(-1);
    const { where } = say('');
    let items = above ? [above] : [];
    if (kind === 'more' && above) {
      extendItem(above, row, onDoubt);
      if (row.number && row.own('number').length > 0) {
        onDoubt('It has no item of its own, so it was added to the one above.');
      }
    } else if (row.item || row.stage) {
      const stage = this.stageForItem(where.replace('Row', 'row'));
      items = itemsOfRow(row, onDoubt);
      if (items[0]?.text === '') {
        items[0].text = stage.title;
        onDoubt('It has no item text, so the stage’s title was used.');
      }
      if (stage.items.push(...items) > LIMITS.stageItems) {
        throw refuse.tooLarge(
          `A stage is limited to ${LIMITS.stageItems} items, and “${stage.title.slice(0, 80)}” has more. Split it into stages.`,
        );
      }
    }
    this.raise(pointOfRow(row, onDoubt));
    if (items.length === 0) {
      return 'Nothing in the item column';
    }
    const texts = items.flatMap(item => [
      this.open?.title,
      item.text,
      item.criteria,
      item.reference,
      item.measurement?.unit,
    ]);
    if (texts.some(isTooLong)) {
      throw refuse.tooLarge(
        `${where} has text past the limit of 4,000 characters. Shorten it, then import the file again.`,
      );
    }
    return undefined;
  }
}

const isTooLong = (text = '') =>
  text.length > LIMITS.textCharacters && !!textSchema.validate(text).error;

/** Reads a plan's rows as a template, or refuses with what to change. */
export function buildTemplate(plan: ImportPlan): ImportedTemplate {
  const name = templateName(plan);
  const gatherer = new Gatherer('Inspection');
  const used = plan.tables.filter(t => t.layout !== undefined && !t.skipped);
  const several = used.length > 1;
  const roles = plan.layouts.map(columns => columns.map(one => one.role));
  const captions = new Set(several ? used.map(table => table.caption) : []);

  for (const table of plan.tables) {
    const own = roles[table.layout ?? -1];
    if (table.prose && captions.has(table.rows[0]?.cells[0] ?? '')) {
      continue;
    }
    if (!own || table.skipped) {
      const skipped = table.hidden
        ? 'A hidden sheet'
        : 'Not chosen under Columns';
      gatherer.leave(table, table.reason ?? skipped);
    } else if (!own.includes('item')) {
      gatherer.leave(table, 'No column holds the items');
    } else {
      const rows = table.rows.map(row => new RoleRow(row, own));
      gatherer.read(table, rows, own.length, several ? table.caption : '');
    }
  }
  gatherer.dropWaiting();

  const { stages, leftOut, doubts } = gatherer;
  if (stages.length === 0) {
    throw refuse.badFile(
      roles.some(own => own.includes('item'))
        ? 'The checklist’s headings were found, but no items under them.'
        : 'No checklist was found. The import looks for a row of headings with an Item column (or Check, Inspection, Question, Description or Activity), and reads Stage, Acceptance criteria, Reference, Hold point and Photo required columns beside it.',
    );
  }
  return { name, stages, leftOut, doubts };
}
