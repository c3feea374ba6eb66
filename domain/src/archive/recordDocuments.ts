import { diaryLines, placeInDiary } from '../diary';
import { fileType } from '../files';
import type { Project } from '../projects';
import { linksOf, type RecordType, type RecordWrite } from '../records';
import { RECORD_TYPES } from '../registry';
import type { RowContext } from './columns';
import { csvHeading, csvRows } from './csv';
import type { Layout } from './layout';
import { isOfProject, type RecordCache, type Ref } from './recordCache';
import type { DateRange } from './selection';
import { DIARY_COLUMNS, sheetsOf } from './sheets';
import type { Scratch, ScratchRow } from './sources';
import { archivedValues } from './values';

const DIARY_SHEET = 'Diary entries';

/** A file that the archive itself writes. Its text comes in pieces, and must be read before the next document is asked for. */
export interface ArchiveDocument {
  path: string;
  text: Iterable<string> | AsyncIterable<string>;
}

/** The scratch list of the chosen records of one type in one project. */
export const recordsList = (projectId: string | null, { table }: RecordType) =>
  `${table} ${projectId}`;

interface Parts {
  cache: RecordCache;
  scratch: Scratch;
  layout: Layout;
  range: DateRange;
  /** The ids of the files that were left out. */
  omitted: ReadonlySet<string>;
}

type Page = Pick<RowContext, 'catalogue' | 'pathOf'> & {
  records: RecordWrite[];
};

/** The JSON and the spreadsheets of one project or, for null, of the company. Each record is read once. */
export class RecordDocuments {
  /** The path of each record type's JSON, by table. */
  readonly data: Record<string, string> = {};
  readonly sheets: { name: string; path: string }[] = [];
  private readonly headings = new Map<string, string[]>();
  private readonly id: string | null;

  constructor(
    private readonly project: Project | null,
    private readonly parts: Parts,
  ) {
    this.id = project?.id ?? null;
    if (project) {
      this.headings.set(DIARY_SHEET, Object.keys(DIARY_COLUMNS));
    }
  }

  /** `has` says whether any record of a type was chosen. */
  async *write(
    has: (list: string) => boolean,
  ): AsyncGenerator<ArchiveDocument> {
    const { layout } = this.parts;
    for (const type of RECORD_TYPES) {
      if (
        has(recordsList(this.id, type)) ||
        isOfProject(type) === !!this.project
      ) {
        const path = layout.document(this.id, 'json', type.table);
        this.data[type.table] = path;
        yield { path, text: this.json(type) };
      }
    }
    for (const name of [...this.headings.keys()].sort((a, b) =>
      a.localeCompare(b),
    )) {
      const path = layout.document(this.id, 'csv', name);
      this.sheets.push({ name, path });
      yield { path, text: this.csv(name) };
    }
  }

  private async open(refs: readonly Ref[]): Promise<Page> {
    const { cache, layout, omitted } = this.parts;
    const { records, catalogue } = await cache.open(refs);
    const paths = await layout.pathsOf(
      records.flatMap(({ type, record }) =>
        type === fileType
          ? record.id
          : linksOf(type.fields, record).files.map(link => link.id),
      ),
    );
    const pathOf = (id: string) =>
      (!omitted.has(id) && paths.get(id)) || 'Not included';
    return { records, catalogue, pathOf };
  }

  /** As it goes, it puts the records' rows aside for `csv`. */
  private async *json(type: RecordType) {
    const { scratch } = this.parts;
    // A type has its sheet even with no records; a list within it has one only with rows.
    const [own] = sheetsOf(type, [], await this.open([]));
    this.headings.set(own.name, own.headings);
    let count = 0;
    yield '[';
    for await (const refs of scratch.pages<Ref>(recordsList(this.id, type))) {
      const page = await this.open(refs);
      await scratch.put([
        ...this.sheetRows(type, page, String(count).padStart(9, '0')),
        ...(await this.diaryRows(page)),
      ]);
      yield page.records
        .map(
          one =>
            `${count++ ? ',' : ''}\n${JSON.stringify(archivedValues(one))}`,
        )
        .join('');
    }
    yield '\n]\n';
  }

  private rowsList = (sheet: string) => `${sheet} rows ${this.id}`;

  private *sheetRows(
    type: RecordType,
    page: Page,
    key: string,
  ): Generator<ScratchRow> {
    for (const { name, headings, rows } of sheetsOf(type, page.records, page)) {
      const some = [...rows()];
      if (some.length > 0) {
        this.headings.set(name, headings);
        yield [this.rowsList(name), key, csvRows(some)];
      }
    }
  }

  private async diaryRows({
    records,
    catalogue,
    pathOf,
  }: Page): Promise<ScratchRow[]> {
    if (!this.project) {
      return [];
    }
    const [{ from, to }, { timeZone }] = [this.parts.range, this.project];
    const days = {
      first: from ?? '1000-01-01',
      last: to ?? '2999-12-31',
      timeZone,
    };
    const cells = Object.values(DIARY_COLUMNS);
    return (await diaryLines(records, days, catalogue)).map(entry => [
      this.rowsList(DIARY_SHEET),
      placeInDiary(entry),
      csvRows([cells.map(cell => cell(entry, { timeZone, pathOf }))]),
    ]);
  }

  private async *csv(name: string) {
    yield csvHeading(this.headings.get(name) ?? []);
    // The diary's rows are kept singly, to sort them by time. Others are kept a page to a piece.
    const atOnce = name === DIARY_SHEET ? undefined : 1;
    for await (const pieces of this.parts.scratch.pages<string>(
      this.rowsList(name),
      atOnce,
    )) {
      yield pieces.join('');
    }
  }
}
