import { diaryEntries, type DiaryEntry } from '../diary';
import { projectType, type Project } from '../projects';
import {
  asBag,
  dotted,
  grouped,
  type RecordType,
  type RecordWrite,
} from '../records';
import { RECORD_TYPES } from '../registry';
import { companyType } from '../team';
import { siteDate, siteDaysSpan } from '../time';
import { Catalogue, projectIdOf, titleOf } from './catalogue';
import { csvLines } from './csv';
import { indexPage, type IndexSection } from './indexPage';
import { Layout, type PlacedFile } from './layout';
import {
  OMISSION_REASONS,
  ROOT_FILES,
  type ArchiveManifest,
  type Omission,
} from './manifest';
import { ROOM, shortName, type NameForm } from './names';
import { selectRecords, type ArchiveScope } from './selection';
import { diarySheet, sheetsOf } from './sheets';
import { archivedValues } from './values';

export interface ArchiveRequest extends ArchiveScope {
  exportedAt: string;
  /** A person's name. */
  exportedBy: string;
  synced: boolean;
  /** For records that belong to no project. */
  timeZone: string;
  nameForm?: NameForm;
}

/** A file that the archive itself writes. Its text comes in pieces, so that none is held whole. */
export interface ArchiveDocument {
  path: string;
  text: Iterable<string>;
}

export interface ArchivePlan {
  fileName: string;
  recordCount: number;
  files: PlacedFile[];
  /** Signed records that have no PDF yet. */
  unsealed: Omission[];
  /** Everything but the files and SHA256SUMS. Call it once, when it is known what was left out. */
  documents(omissions: Omission[]): Generator<ArchiveDocument>;
}

const isOfProject = (type: RecordType) =>
  type === projectType || 'projectId' in type.fields;

function* jsonLines(records: readonly RecordWrite[]) {
  yield '[';
  for (const [index, one] of records.entries()) {
    yield `${index ? ',' : ''}\n${JSON.stringify(archivedValues(one))}`;
  }
  yield '\n]\n';
}

const unsealedAmong = (catalogue: Catalogue, records: RecordWrite[]) =>
  records
    .filter(
      ({ type, record }) =>
        type.isLocked?.(record) && asBag(record).pdfId === null,
    )
    .map((one): Omission => ({
      id: one.record.id,
      what: dotted(titleOf(catalogue.parentOf(one)), titleOf(one)),
      reason: 'unsealed',
    }));

/** Decides what goes where. `all` holds the records of the projects in scope, and the company's own. */
export async function planArchive(
  all: readonly RecordWrite[],
  request: ArchiveRequest,
): Promise<ArchivePlan> {
  const { from, to, exportedAt, exportedBy, timeZone } = request;
  const catalogue = new Catalogue(
    all.map(({ type, record }) => ({
      type,
      record: type.asOf?.(record, exportedAt) ?? record,
    })),
    timeZone,
  );
  const records = selectRecords(catalogue, request);
  const layout = new Layout(catalogue, records, request.nameForm);
  const files = [...layout.files.values()];
  const homes = grouped(records, projectIdOf);
  const company = titleOf(records.find(one => one.type === companyType));
  const projects = records
    .filter(one => one.type === projectType)
    .map(one => one.record as Project);

  const diaries = new Map<Project, DiaryEntry[]>();
  for (const project of projects) {
    const [first, last] = [from ?? '1000-01-01', to ?? '2999-12-31'];
    const span = siteDaysSpan(first, last, project.timeZone);
    const own = homes.get(project.id) ?? [];
    diaries.set(project, await diaryEntries(own, span, catalogue));
  }

  function* documents(omissions: Omission[]) {
    const omitted = new Set(omissions.map(one => one.id));
    const pathOf = (id: string) =>
      (!omitted.has(id) && layout.files.get(id)?.path) || 'Not included';
    const present = grouped(
      files.filter(file => !omitted.has(file.id)),
      file => projectIdOf(file.subject),
    );
    const sections: IndexSection[] = [];
    const manifest: ArchiveManifest = {
      format: 1,
      company,
      exportedAt,
      exportedBy,
      from,
      to,
      synced: request.synced,
      projects: [],
      omissions,
    };

    for (const project of [...projects, null]) {
      const id = project?.id ?? null;
      const byType = grouped(homes.get(id) ?? [], one => one.type);
      const data: Record<string, string> = {};
      const sheets = project
        ? [diarySheet(diaries.get(project) ?? [], project.timeZone, pathOf)]
        : [];
      for (const type of RECORD_TYPES) {
        const some = byType.get(type) ?? [];
        if (some.length > 0 || isOfProject(type) === !!project) {
          const path = layout.document(id, 'json', type.table);
          data[type.table] = path;
          yield { path, text: jsonLines(some) };
          sheets.push(...sheetsOf(type, some, { catalogue, pathOf }));
        }
      }
      const placed = sheets
        .sort((a, b) => a.name.localeCompare(b.name))
        .map(one => ({ ...one, path: layout.document(id, 'csv', one.name) }));
      for (const { path, headings, rows } of placed) {
        yield { path, text: csvLines(headings, rows()) };
      }
      sections.push({
        title: project?.name ?? 'Company',
        detail: project
          ? dotted(project.siteAddress, `Times are ${project.timeZone}`)
          : 'People and templates',
        files: present.get(id) ?? [],
        sheets: placed,
      });
      if (project) {
        const { name, timeZone: zone } = project;
        manifest.projects.push({ id: project.id, name, timeZone: zone, data });
      }
    }

    if (omissions.length > 0) {
      const rows = omissions.map(one => [
        one.what,
        OMISSION_REASONS[one.reason],
        one.id,
      ]);
      const text = csvLines(['What', 'Why', 'Id'], rows);
      yield { path: ROOT_FILES.omissions, text };
    }
    const json = `${JSON.stringify(manifest, null, 2)}\n`;
    yield { path: ROOT_FILES.manifest, text: [json] };
    const page = indexPage(manifest, sections, timeZone);
    yield { path: ROOT_FILES.index, text: page };
  }

  const subject = request.projectId ? (projects[0]?.name ?? '') : company;
  return {
    fileName: `${shortName(subject, ROOM.project)} ${siteDate(exportedAt, timeZone)}.zip`,
    recordCount: records.length,
    files,
    unsealed: unsealedAmong(catalogue, records),
    documents,
  };
}
