import { diaryLines, placeInDiary, type DatedLine } from '../diary';
import type { Project } from '../projects';
import { grouped, type RecordType, type RecordWrite } from '../records';
import { RECORD_TYPES } from '../registry';
import { inBatches, sortedByKey, type Pause } from './batches';
import { isOfProject } from './catalogue';
import type { RowContext } from './columns';
import { csvHeading, csvLines, csvRows } from './csv';
import { itpSheets } from './itpSheets';
import type { Layout } from './layout';
import type { DateRange } from './selection';
import { DIARY_COLUMNS, sheetsOf } from './sheets';
import { archivedValues } from './values';

/** A file that the archive itself writes. Its text comes in pieces. */
export interface ArchiveDocument {
  path: string;
  text: Iterable<string> | AsyncIterable<string>;
}

interface Parts extends Pick<RowContext, 'catalogue' | 'pathOf'> {
  layout: Layout;
  range: DateRange;
  pause: Pause;
}

/** The JSON and the spreadsheets of one project or, for null, of the company. */
export class RecordDocuments {
  /** The path of each record type's JSON, by table. */
  readonly data: Record<string, string> = {};
  readonly sheets: { name: string; path: string }[] = [];

  constructor(
    private readonly project: Project | null,
    private readonly records: readonly RecordWrite[],
    private readonly parts: Parts,
  ) {}

  async *write(): AsyncGenerator<ArchiveDocument> {
    const byType = grouped(this.records, one => one.type);
    for (const type of RECORD_TYPES) {
      if (byType.has(type) || isOfProject(type) === !!this.project) {
        const records = byType.get(type) ?? [];
        const path = this.pathOf('json', type.table);
        this.data[type.table] = path;
        yield { path, text: this.json(records) };
        yield* this.spreadsheets(type, records);
      }
    }
    if (this.project) {
      yield this.sheet('Diary entries', await this.diary(this.project));
      const { records, parts, project } = this;
      for (const one of await itpSheets(records, parts, project)) {
        yield this.sheet(one.name, csvLines(one.headings, one.rows));
      }
    }
    this.sheets.sort((a, b) => a.name.localeCompare(b.name));
  }

  private pathOf(kind: 'csv' | 'json', name: string) {
    return this.parts.layout.document(this.project?.id ?? null, kind, name);
  }

  private sheet(name: string, text: Iterable<string>): ArchiveDocument {
    const path = this.pathOf('csv', name);
    this.sheets.push({ name, path });
    return { path, text };
  }

  private async *json(records: readonly RecordWrite[]) {
    let comma = '';
    yield '[';
    for await (const batch of inBatches(records, this.parts.pause)) {
      yield (
        comma +
        batch.map(one => `\n${JSON.stringify(archivedValues(one))}`).join()
      );
      comma = ',';
    }
    yield '\n]\n';
  }

  /** A type has its sheet even with no records; a list within it has one only with rows. */
  private async *spreadsheets(type: RecordType, records: RecordWrite[]) {
    const [own] = sheetsOf(type, [], this.parts);
    const texts = new Map([[own.name, [csvHeading(own.headings)]]]);
    for await (const batch of inBatches(records, this.parts.pause)) {
      for (const sheet of sheetsOf(type, batch, this.parts)) {
        for await (const rows of inBatches(sheet.rows(), this.parts.pause)) {
          const text = texts.get(sheet.name) ?? [csvHeading(sheet.headings)];
          text.push(csvRows(rows));
          texts.set(sheet.name, text);
        }
      }
    }
    for (const [name, text] of texts) {
      yield this.sheet(name, text);
    }
  }

  private async diary({ timeZone }: Project) {
    const { range, catalogue, pathOf, pause } = this.parts;
    const days = {
      first: range.from ?? '1000-01-01',
      last: range.to ?? '2999-12-31',
      timeZone,
    };
    const lines = new Map<string, DatedLine>();
    for await (const batch of inBatches(this.records, pause)) {
      for (const line of await diaryLines(batch, days, catalogue)) {
        lines.set(placeInDiary(line), line);
      }
    }
    const cells = Object.values(DIARY_COLUMNS);
    const text = [csvHeading(Object.keys(DIARY_COLUMNS))];
    for await (const batch of inBatches(
      await sortedByKey(lines, pause),
      pause,
    )) {
      text.push(
        csvRows(
          batch.map(line =>
            cells.map(cell => cell(line, { timeZone, pathOf })),
          ),
        ),
      );
    }
    return text;
  }
}
