import { fileType } from '../files';
import { projectType, type Project } from '../projects';
import {
  asBag,
  dotted,
  linksOf,
  type RecordType,
  type RecordWrite,
} from '../records';
import { companyType } from '../team';
import { siteDate } from '../time';
import { projectIdOf, titleOf } from './catalogue';
import { csvLines } from './csv';
import { filesShownBy, looseFile } from './describeFiles';
import { LINKS_AT_ONCE } from './downloadLinks';
import { indexPage, type IndexSection } from './indexPage';
import { Layout, type PlacedFile } from './layout';
import { RecordCache, refOf, type Ref } from './recordCache';
import {
  OMISSION_REASONS,
  ROOT_FILES,
  type ArchiveManifest,
  type Omission,
} from './manifest';
import { ROOM, shortName, type NameForm } from './names';
import {
  RecordDocuments,
  recordsList,
  type ArchiveDocument,
} from './recordDocuments';
import { selectRecords, type ArchiveScope } from './selection';
import {
  ageKey,
  type ArchiveSource,
  type Scratch,
  type ScratchRow,
} from './sources';

export interface ArchiveRequest extends ArchiveScope {
  exportedAt: string;
  /** A person's name. */
  exportedBy: string;
  synced: boolean;
  /** For records that belong to no project. */
  timeZone: string;
  nameForm?: NameForm;
}

export interface ArchivePlan {
  fileName: string;
  fileCount: number;
  /** About how large the archive will be. */
  bytes: number;
  files(): AsyncIterable<PlacedFile[]>;
  /** Signed records that have no PDF yet. */
  unsealed: Omission[];
  /** Everything but the files and SHA256SUMS. Call it once, when it is known what was left out. */
  documents(omissions: Omission[]): AsyncIterable<ArchiveDocument>;
}

/** A generous guess at a record's JSON, its rows and its line of the index. */
const BYTES_PER_RECORD = 4096;

const isUnsealed = ({ type, record }: RecordWrite) =>
  !!type.isLocked?.(record) && asBag(record).pdfId === null;

/** For the few types that have few records. Oldest first. */
async function readAll(cache: RecordCache, type: RecordType) {
  const all: RecordWrite[] = [];
  for await (const page of cache.pages(type)) {
    all.push(...page);
  }
  return all.sort((a, b) => (ageKey(a) < ageKey(b) ? -1 : 1));
}

function omissionsSheet(omissions: readonly Omission[]): ArchiveDocument[] {
  const rows = omissions.map(one => [
    one.what,
    OMISSION_REASONS[one.reason],
    one.id,
  ]);
  const text = csvLines(['What', 'Why', 'Id'], rows);
  return rows.length > 0 ? [{ path: ROOT_FILES.omissions, text }] : [];
}

/** Lists the chosen records in the scratch: by project and type, and those that show files once more. */
async function listChosen(
  batches: AsyncIterable<RecordWrite[]>,
  scratch: Scratch,
) {
  const lists = new Set<string>();
  let recordCount = 0;
  for await (const batch of batches) {
    const rows = batch.flatMap(one => {
      const own = recordsList(projectIdOf(one), one.type);
      lists.add(own);
      const showsFiles = linksOf(one.type.fields, one.record).files.length > 0;
      return (showsFiles ? [own, 'showing files'] : [own]).map(
        (list): ScratchRow => [list, ageKey(one), refOf(one)],
      );
    });
    await scratch.put(rows);
    recordCount += batch.length;
  }
  return { lists, recordCount };
}

/** Decides what goes where, holding only a page of records at a time. */
export async function planArchive(
  source: ArchiveSource,
  scratch: Scratch,
  request: ArchiveRequest,
): Promise<ArchivePlan> {
  const { from, to, exportedAt, exportedBy, synced, timeZone } = request;
  const cache = new RecordCache(
    source,
    request.projectId,
    exportedAt,
    timeZone,
  );
  const company = titleOf((await readAll(cache, companyType))[0]);
  const projects = (await readAll(cache, projectType))
    .map(one => one.record as Project)
    .filter(
      ({ id, status }) =>
        status !== 'erased' && (request.projectId ?? id) === id,
    );
  const { lists, recordCount } = await listChosen(
    selectRecords(cache, projects, request),
    scratch,
  );

  const layout = new Layout(projects, scratch, request.nameForm);
  const unsealed: Omission[] = [];
  async function placeFiles(list: string, filesOf: typeof filesShownBy) {
    for await (const refs of scratch.pages<Ref>(list)) {
      const placed = await layout.pathsOf(
        refs.flatMap(([table, id]) => (table === fileType.table ? id : [])),
      );
      const { records, catalogue } = await cache.open(
        refs.filter(([, id]) => !placed.has(id)),
      );
      await layout.place(
        catalogue,
        records.flatMap(one => filesOf(catalogue, one)),
      );
      for (const one of records.filter(isUnsealed)) {
        const what = catalogue.fullTitle(one);
        unsealed.push({ id: one.record.id, what, reason: 'unsealed' });
      }
    }
  }
  await placeFiles('showing files', filesShownBy);
  for (const { id } of projects) {
    await placeFiles(recordsList(id, fileType), looseFile);
  }
  const shelves = [...layout.shelves.values()];

  async function* documents(omissions: Omission[]) {
    const omitted = new Set(omissions.map(one => one.id));
    const parts = { cache, scratch, layout, omitted, range: request };
    const sections: IndexSection[] = [];
    const manifest: ArchiveManifest = {
      format: 1,
      company,
      exportedAt,
      exportedBy,
      from,
      to,
      synced,
      projects: [],
      omissions,
    };
    for (const project of [...projects, null]) {
      const written = new RecordDocuments(project, parts);
      yield* written.write(list => lists.has(list));
      sections.push({
        title: project?.name ?? 'Company',
        detail: project
          ? dotted(
              project.siteAddress,
              `Times are the site’s (${project.timeZone})`,
            )
          : 'People and templates',
        shelves: shelves.filter(one => one.projectId === (project?.id ?? null)),
        sheets: written.sheets,
      });
      if (project) {
        const { id, name, timeZone: zone } = project;
        manifest.projects.push({
          id,
          name,
          timeZone: zone,
          data: written.data,
        });
      }
    }
    yield* omissionsSheet(omissions);
    const json = `${JSON.stringify(manifest, null, 2)}\n`;
    yield { path: ROOT_FILES.manifest, text: [json] };
    const page = indexPage(manifest, sections, scratch, timeZone);
    yield { path: ROOT_FILES.index, text: page };
  }

  const subject = request.projectId ? (projects[0]?.name ?? '') : company;
  return {
    fileName: `${shortName(subject, ROOM.project)} ${siteDate(exportedAt, timeZone)}.zip`,
    fileCount: shelves.reduce((sum, one) => sum + one.count, 0),
    bytes: shelves.reduce(
      (sum, one) => sum + one.bytes,
      recordCount * BYTES_PER_RECORD,
    ),
    async *files() {
      for (const { path } of shelves) {
        yield* scratch.pages<PlacedFile>(path, LINKS_AT_ONCE);
      }
    },
    unsealed,
    documents,
  };
}
