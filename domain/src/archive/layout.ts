import { FILE_FORMATS, fileType, type SiteFile } from '../files';
import { projectType } from '../projects';
import { asBag, dotted, type RecordWrite } from '../records';
import {
  captionOf,
  isKeyField,
  projectIdOf,
  titleOf,
  type Catalogue,
} from './catalogue';
import { ROOT_FILES } from './manifest';
import { capitalised, Paths, pluralOf, ROOM, type NameForm } from './names';
import { leavesOf, type Leaf } from './values';

const COMPANY_FOLDER = 'Company/';

export interface PlacedFile {
  id: string;
  path: string;
  /** Undefined if a record names it but this device has not heard of it. */
  file?: SiteFile;
  /** What it is, within its subject: "Set-out · Signature". */
  caption: string;
  date: string;
  sealed: boolean;
  /** The record whose folder it is in: an ITP, for a stage's PDF. */
  subject: RecordWrite;
}

/** Decides where each record's files go: project, record type, record, file. */
export class Layout {
  readonly files = new Map<string, PlacedFile>();
  private readonly paths: Paths;
  private readonly folders = new Map<unknown, string>([[null, COMPANY_FOLDER]]);

  /** `records` come oldest first, so a file that several share goes with the first to use it. */
  constructor(
    private readonly catalogue: Catalogue,
    records: readonly RecordWrite[],
    form?: NameForm,
  ) {
    this.paths = new Paths(form);
    for (const name of [...Object.values(ROOT_FILES), 'Company']) {
      this.paths.claim('', name, Infinity);
    }
    for (const { type, record } of records) {
      if (type === projectType) {
        this.folder(record.id, '', type.title(record), ROOM.project);
      }
    }
    records.forEach(one => this.placeLinked(one));
    records
      .filter(one => one.type === fileType && !this.files.has(one.record.id))
      .forEach(one => this.placeLoose(one));
    // Documents have folders of their own, so the files' names need not stay in memory.
    this.paths = new Paths(form);
  }

  /** A project's folder or, for null, the company's. */
  homeOf(projectId: string | null): string {
    return this.folders.get(projectId) ?? COMPANY_FOLDER;
  }

  /** A path for a document that the archive itself writes. */
  document(projectId: string | null, kind: 'csv' | 'json', name: string) {
    const folder = kind === 'csv' ? 'Spreadsheets/' : 'Data/';
    const home = this.homeOf(projectId);
    return this.paths.claim(home + folder, name, ROOM.file, `.${kind}`);
  }

  private folder(key: unknown, within: string, name: string, room: number) {
    const folder =
      this.folders.get(key) ?? `${this.paths.claim(within, name, room)}/`;
    this.folders.set(key, folder);
    return folder;
  }

  private typeFolder(one: RecordWrite, name: string): string {
    const home = this.homeOf(projectIdOf(one));
    return this.folder(home + name, home, name, ROOM.type);
  }

  private subjectOf(one: RecordWrite): RecordWrite {
    const line = new Set([one]);
    for (const link of line) {
      line.add(this.catalogue.parentOf(link) ?? link);
    }
    return [...line].pop() ?? one;
  }

  /** What the group around a file says of it: the item that a photo shows, a drawing's revision. */
  private qualifier(one: RecordWrite, { group }: Leaf): string {
    if (!group) {
      return '';
    }
    const { fields, values } = group;
    const key = Object.keys(fields).find(name => isKeyField(fields, name));
    return key
      ? this.catalogue.nameOfKey(this.catalogue.scopesOf(one), values[key])
      : captionOf(group, false);
  }

  private placeLinked(one: RecordWrite): void {
    const { catalogue } = this;
    for (const leaf of leavesOf(one.type.fields, one.record)) {
      const { shape, label, many } = leaf.field.is;
      const id = String(leaf.value);
      if (shape.kind !== 'file' || this.files.has(id)) {
        continue;
      }
      const file = catalogue.find(fileType.table, id)?.record as
        SiteFile | undefined;
      const { noun, extension } =
        FILE_FORMATS[file?.kind ?? shape.fileKinds[0] ?? 'pdf'];
      const sealed = id === asBag(one.record).pdfId && !!one.type.isLocked;
      const caption = dotted(
        titleOf(one),
        this.qualifier(one, leaf),
        !sealed && label !== 'PDF' && (many ? capitalised(noun) : label),
      );
      const subject = this.subjectOf(one);
      const folder = this.folder(
        subject,
        this.typeFolder(subject, pluralOf(subject.type)),
        `${catalogue.dateOf(subject)} ${titleOf(subject)}`,
        ROOM.record,
      );
      const date = catalogue.dateOf(one);
      const name = `${date} ${caption}`;
      const path = this.paths.claim(folder, name, ROOM.file, `.${extension}`);
      this.files.set(id, { id, path, file, caption, date, sealed, subject });
    }
  }

  /** A file that no record in the archive shows any more, such as a photo that was taken off an item. */
  private placeLoose(one: RecordWrite): void {
    const file = one.record as SiteFile;
    const { noun, extension } = FILE_FORMATS[file.kind];
    const [date, caption] = [this.catalogue.dateOf(one), capitalised(noun)];
    const path = this.paths.claim(
      this.typeFolder(one, 'Other files'),
      `${date} ${caption}`,
      ROOM.file,
      `.${extension}`,
    );
    const { id } = file;
    const placed = { id, path, file, caption, date, subject: one };
    this.files.set(id, { ...placed, sealed: false });
  }
}
