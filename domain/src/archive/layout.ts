import { FILE_FORMATS, fileType } from '../files';
import type { Project } from '../projects';
import type { RecordWrite } from '../records';
import { projectIdOf, titleOf, type Catalogue } from './catalogue';
import type { DescribedFile } from './describeFiles';
import { ROOT_FILES } from './manifest';
import { Names, pluralOf, ROOM, type NameForm } from './names';

const COMPANY = 'Company';

export interface PlacedFile extends DescribedFile {
  path: string;
}

/** The files of one record type in one project. */
export interface TypeFolder {
  projectId: string | null;
  name: string;
  path: string;
  files: PlacedFile[];
}

/** Decides where each record's files go: project, record type, record, file. */
export class Layout {
  /** By file id. */
  readonly files = new Map<string, PlacedFile>();
  readonly typeFolders = new Map<string, TypeFolder>();
  private readonly recordFolders = new Map<RecordWrite, string>();
  private readonly homes = new Map<string | null, string>();
  private readonly names = new Map<string, Names>();

  constructor(
    projects: readonly Project[],
    private readonly catalogue: Catalogue,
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
    const home = this.homeOf(projectId);
    return this.claim(home + folder, name, ROOM.file, `.${kind}`);
  }

  /** A file that has a place keeps it, so one that several records share goes with the first. */
  place(file: DescribedFile): void {
    const { id, subject, date, caption, kind } = file;
    if (!this.files.has(id)) {
      const path = this.claim(
        this.folderOf(subject),
        `${date} ${caption}`,
        ROOM.file,
        `.${FILE_FORMATS[kind].extension}`,
      );
      const placed = { ...file, path };
      this.files.set(id, placed);
      this.typeFolderOf(subject).files.push(placed);
    }
  }

  private homeOf(projectId: string | null): string {
    return `${this.homes.get(projectId) ?? COMPANY}/`;
  }

  private typeFolderOf(subject: RecordWrite): TypeFolder {
    const projectId = projectIdOf(subject);
    const key = `${projectId} ${subject.type.table}`;
    let folder = this.typeFolders.get(key);
    if (!folder) {
      const name =
        subject.type === fileType ? 'Other files' : pluralOf(subject.type);
      const path = `${this.claim(this.homeOf(projectId), name, ROOM.type)}/`;
      folder = { projectId, name, path, files: [] };
      this.typeFolders.set(key, folder);
    }
    return folder;
  }

  /** A loose file has no folder of its own. */
  private folderOf(subject: RecordWrite): string {
    const { path } = this.typeFolderOf(subject);
    if (subject.type === fileType) {
      return path;
    }
    let folder = this.recordFolders.get(subject);
    if (!folder) {
      const name = `${this.catalogue.dateOf(subject)} ${titleOf(subject)}`;
      folder = `${this.claim(path, name, ROOM.record)}/`;
      this.recordFolders.set(subject, folder);
    }
    return folder;
  }

  private claim(folder: string, ...name: Parameters<Names['claim']>): string {
    const names = this.names.get(folder) ?? new Names(this.form);
    this.names.set(folder, names);
    return folder + names.claim(...name);
  }
}
