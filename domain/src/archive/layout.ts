import { FILE_FORMATS, fileType, type SiteFile } from '../files';
import type { Project } from '../projects';
import { grouped, type RecordWrite } from '../records';
import { projectIdOf, titleOf, type Catalogue } from './catalogue';
import type { DescribedFile } from './describeFiles';
import { ROOT_FILES } from './manifest';
import { Names, pluralOf, ROOM, type NameForm } from './names';
import { ageKey, type Scratch, type ScratchRow } from './sources';

const COMPANY = 'Company';

export interface PlacedFile extends Pick<
  DescribedFile,
  'id' | 'caption' | 'date' | 'sealed'
> {
  path: string;
  /** Undefined if a record names it but this device has not heard of it. */
  file?: Pick<SiteFile, 'kind' | 'size' | 'sha256' | 'uploaded'>;
  /** The title of the record whose folder it is in. */
  subject: string;
}

/** The files of one record type in one project. Its path names the scratch list of its `PlacedFile`s. */
export interface Shelf {
  projectId: string | null;
  name: string;
  path: string;
  count: number;
  bytes: number;
  hasSeals: boolean;
}

/** A name that starts with a date, so that it can clash only with those of its folder and day. */
interface DatedName {
  folder: string;
  date: string;
  text: string;
  extension?: string;
}

/** Decides where each record's files go: project, record type, record, file. */
export class Layout {
  readonly shelves = new Map<string, Shelf>();
  private readonly homes = new Map<string | null, string>();
  private readonly undated = new Map<string, Names>();

  constructor(
    projects: readonly Project[],
    private readonly scratch: Scratch,
    private readonly form?: NameForm,
  ) {
    for (const name of [...Object.values(ROOT_FILES), COMPANY]) {
      this.claim('', name, Infinity);
    }
    for (const { id, name } of projects) {
      this.homes.set(id, this.claim('', name, ROOM.project));
    }
  }

  /** A path for a document that the archive itself writes. */
  document(projectId: string | null, kind: 'csv' | 'json', name: string) {
    const folder = kind === 'csv' ? 'Spreadsheets/' : 'Data/';
    return this.claim(
      this.homeOf(projectId) + folder,
      name,
      ROOM.file,
      `.${kind}`,
    );
  }

  /** By file id. */
  pathsOf(fileIds: readonly string[]) {
    return this.scratch.get<string>('paths', fileIds);
  }

  /** A file that has a place keeps it, so one that several records share goes with the first. */
  async place(catalogue: Catalogue, described: readonly DescribedFile[]) {
    const known = await this.pathsOf(described.map(one => one.id));
    const files = described.filter(
      ({ id }) => !known.has(id) && known.set(id, ''),
    );
    const folders = await this.foldersOf(
      catalogue,
      files.map(one => one.subject),
    );
    const named = await this.claimDated(files, ROOM.file, one => ({
      folder:
        folders.get(ageKey(one.subject)) ?? this.shelfOf(one.subject).path,
      date: one.date,
      text: one.caption,
      extension: `.${FILE_FORMATS[one.kind].extension}`,
    }));
    await this.scratch.put(
      named.flatMap(([one, path]) => this.shelve(one, path)),
    );
  }

  private shelve(described: DescribedFile, path: string): ScratchRow[] {
    const { id, file, caption, date, sealed, subject } = described;
    const shelf = this.shelfOf(subject);
    const turn = String(++shelf.count).padStart(9, '0');
    shelf.bytes += file?.size ?? 0;
    shelf.hasSeals ||= sealed;
    const title = subject.type === fileType ? '' : titleOf(subject);
    const placed: PlacedFile = {
      id,
      path,
      caption,
      date,
      sealed,
      subject: title,
    };
    if (file) {
      const { kind, size, sha256, uploaded } = file;
      placed.file = { kind, size, sha256, uploaded };
    }
    return [
      ['paths', id, path],
      [shelf.path, `${ageKey(subject)} ${turn}`, placed],
    ];
  }

  private homeOf(projectId: string | null): string {
    return `${this.homes.get(projectId) ?? COMPANY}/`;
  }

  private shelfOf(subject: RecordWrite): Shelf {
    const projectId = projectIdOf(subject);
    const key = `${projectId} ${subject.type.table}`;
    let shelf = this.shelves.get(key);
    if (!shelf) {
      const name =
        subject.type === fileType ? 'Other files' : pluralOf(subject.type);
      const path = `${this.claim(this.homeOf(projectId), name, ROOM.type)}/`;
      shelf = { projectId, name, path, count: 0, bytes: 0, hasSeals: false };
      this.shelves.set(key, shelf);
    }
    return shelf;
  }

  /** Each subject's folder, by its `ageKey`. A loose file has none of its own. */
  private async foldersOf(catalogue: Catalogue, all: readonly RecordWrite[]) {
    const subjects = [...new Set(all)].filter(one => one.type !== fileType);
    const known = await this.scratch.get<string>(
      'folders',
      subjects.map(ageKey),
    );
    const named = await this.claimDated(
      subjects.filter(one => !known.has(ageKey(one))),
      ROOM.record,
      one => ({
        folder: this.shelfOf(one).path,
        date: catalogue.dateOf(one),
        text: titleOf(one),
      }),
    );
    const added = named.map(
      ([one, path]) => [ageKey(one), `${path}/`] as const,
    );
    await this.scratch.put(added.map(row => ['folders', ...row]));
    return new Map([...known, ...added]);
  }

  private claim(folder: string, ...name: Parameters<Names['claim']>): string {
    const names = this.undated.get(folder) ?? new Names(this.form);
    this.undated.set(folder, names);
    return folder + names.claim(...name);
  }

  /** Each thing with its path. Only the names taken on these folders' days are read. */
  private async claimDated<T>(
    things: readonly T[],
    room: number,
    nameOf: (thing: T) => DatedName,
  ) {
    const wanted = things.map(thing => ({ thing, path: '', ...nameOf(thing) }));
    const days = grouped(wanted, ({ folder, date }) => date + folder);
    const taken = await this.scratch.get<[string, number][]>('names', [
      ...days.keys(),
    ]);
    const rows = [...days].map(([day, some]): ScratchRow => {
      const names = new Names(this.form, new Map(taken.get(day)));
      for (const one of some) {
        one.path =
          one.folder +
          names.claim(`${one.date} ${one.text}`, room, one.extension);
      }
      return ['names', day, [...names.taken]];
    });
    await this.scratch.put(rows);
    return wanted.map(({ thing, path }) => [thing, path] as const);
  }
}
