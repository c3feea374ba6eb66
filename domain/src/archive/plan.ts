import { fileType } from '../files';
import { projectType, type Project } from '../projects';
import { asBag, dotted, grouped, type RecordWrite } from '../records';
import { companyType } from '../team';
import { formatAtSite } from '../time';
import {
  flatMapInBatches,
  inBatches,
  sortedByKey,
  type Pause,
} from './batches';
import {
  ageKey,
  Catalogue,
  oldestFirst,
  projectIdOf,
  titleOf,
} from './catalogue';
import { csvLines } from './csv';
import { filesShownBy, looseFile } from './describeFiles';
import { indexPage, type IndexSection } from './indexPage';
import { Layout, type PlacedFile } from './layout';
import {
  OMISSION_REASONS,
  ROOT_FILES,
  type ArchiveManifest,
  type Omission,
} from './manifest';
import { ROOM, shortName, type NameForm } from './names';
import { RecordDocuments, type ArchiveDocument } from './recordDocuments';
import { selectRecords, type ArchiveScope } from './selection';

export interface ArchiveRequest extends ArchiveScope {
  exportedAt: string;
  /** A person's name. */
  exportedBy: string;
  synced: boolean;
  lastSeals?: ArchiveManifest['lastSeals'];
  /** For records that belong to no project. */
  timeZone: string;
  nameForm?: NameForm;
}

export interface ArchivePlan {
  fileName: string;
  /** About how large the archive will be. */
  bytes: number;
  files: PlacedFile[];
  /** Signed records that have no PDF yet. */
  unsealed: Omission[];
  /** Everything but the files and SHA256SUMS. Call it once, when it is known what was left out. */
  documents(omissions: Omission[]): AsyncIterable<ArchiveDocument>;
}

/** A generous guess at a record's JSON, its rows and its line of the index. */
const BYTES_PER_RECORD = 4096;

const isUnsealed = ({ type, record }: RecordWrite) =>
  !!type.isLocked?.(record) && asBag(record).pdfId === null;

function omissionsSheet(omissions: readonly Omission[]): ArchiveDocument[] {
  const rows = omissions.map(one => [
    one.what,
    OMISSION_REASONS[one.reason],
    one.id,
  ]);
  const text = csvLines(['What', 'Why', 'Id'], rows);
  return rows.length > 0 ? [{ path: ROOT_FILES.omissions, text }] : [];
}

/** Decides what goes where. `held` is every record that the device shows, as of one moment. */
export async function planArchive(
  held: readonly RecordWrite[],
  request: ArchiveRequest,
  pause: Pause,
): Promise<ArchivePlan> {
  const { from, to, exportedAt, exportedBy, synced, timeZone } = request;
  // Given a project, nothing of another can be found, even to name it.
  const catalogue = new Catalogue(timeZone);
  const all = await flatMapInBatches(held, pause, one => {
    if (
      request.projectId &&
      ![null, request.projectId].includes(projectIdOf(one))
    ) {
      return [];
    }
    const { type, record } = one;
    const now = { type, record: type.asOf?.(record, exportedAt) ?? record };
    catalogue.add(now);
    return [now];
  });
  await pause();
  const company = titleOf(all.find(one => one.type === companyType));
  const projects = all
    .filter(one => one.type === projectType)
    .sort(oldestFirst)
    .map(one => one.record as Project)
    .filter(({ status }) => status !== 'erased');
  const selected = await selectRecords(
    all,
    { catalogue, projects },
    request,
    pause,
  );
  const byAge = new Map<string, RecordWrite>();
  for await (const batch of inBatches(selected, pause)) {
    batch.forEach(one => byAge.set(ageKey(one) + one.type.table, one));
  }
  const chosen = await sortedByKey(byAge, pause);

  const byProject = new Map<string | null, RecordWrite[]>();
  const layout = new Layout(projects, catalogue, request.nameForm);
  for await (const batch of inBatches(chosen, pause)) {
    batch
      .flatMap(one => filesShownBy(catalogue, one))
      .forEach(file => layout.place(file));
    for (const [id, some] of grouped(batch, projectIdOf)) {
      const its = byProject.get(id) ?? [];
      its.push(...some);
      byProject.set(id, its);
    }
  }
  const loose = chosen.filter(
    ({ type, record }) => type === fileType && !layout.files.has(record.id),
  );
  for await (const batch of inBatches(loose, pause)) {
    batch.forEach(one => layout.place(looseFile(catalogue, one)));
  }
  const folders = [...layout.typeFolders.values()];
  const files = folders.flatMap(folder => folder.files);

  async function* documents(omissions: Omission[]) {
    const omitted = new Set(omissions.map(one => one.id));
    const pathOf = (id: string) =>
      (!omitted.has(id) && layout.files.get(id)?.path) || 'Not included';
    const parts = { catalogue, layout, pathOf, range: request, pause };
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
      lastSeals: request.lastSeals ?? null,
    };
    for (const project of [...projects, null]) {
      const projectId = project?.id ?? null;
      const records = byProject.get(projectId) ?? [];
      const written = new RecordDocuments(project, records, parts);
      yield* written.write();
      sections.push({
        title: project?.name ?? 'Company',
        detail: project
          ? dotted(
              project.siteAddress,
              `Times are the site’s (${project.timeZone})`,
            )
          : 'People and templates',
        folders: folders.filter(one => one.projectId === projectId),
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
    const page = indexPage(manifest, sections, timeZone);
    yield { path: ROOT_FILES.index, text: page };
  }

  const subject = request.projectId ? (projects[0]?.name ?? '') : company;
  const dates =
    from || to ? `${from ?? 'start'} to ${to ?? 'end'}` : 'all dates';
  const exported = formatAtSite(exportedAt, timeZone, 'YYYY-MM-DD HHmm');
  return {
    fileName: `${shortName(subject, ROOM.project)}, ${dates}, exported ${exported}.zip`,
    bytes: files.reduce(
      (sum, one) => sum + (one.file?.size ?? 0),
      chosen.length * BYTES_PER_RECORD,
    ),
    files,
    unsealed: await flatMapInBatches(chosen, pause, (one): Omission[] =>
      isUnsealed(one)
        ? [
            {
              id: one.record.id,
              what: catalogue.fullTitle(one),
              reason: 'unsealed',
            },
          ]
        : [],
    ),
    documents,
  };
}
