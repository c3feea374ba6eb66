import {
  checkFileSize,
  FILE_FORMATS,
  fileType,
  sharedFileName,
  MEGABYTE,
  nextId,
  possibleTakenAt,
  type PhotoOrigin,
  type FileKind,
  type Handout,
} from '@site-records/domain';
import type { Link } from '../api/link';
import { Unreachable, type ServerApi } from '../api/serverApi';
import { readSetting, writeSetting } from '../database/settings';
import type { LocalDatabase } from '../database/localDatabase';
import { ownFiles } from '../database/schema';
import type { FileStorage, Platform } from '../platform';
import { LocalRecords } from '../records/localRecords';
import { checkSignature } from './checkSignature';
import { storageName, type FileTransfers } from './fileTransfers';
import { thumbnailName } from './removeFile';

export { storageName };

/** Large files whose download has begun, to carry on with after a restart. */
const WANTED_SETTING = 'wantedFiles';

/** What fetching ahead leaves free, for photos and records. */
const ROOM_FOR_NEW_WORK = 200 * MEGABYTE;

/** The one place in the storage for whatever the server last made on request. */
const HANDOUT = { id: 'handout', kind: 'pdf' } as const;

/** Without the nulls of the device's own table. */
export const originOf = (file: {
  [Name in keyof PhotoOrigin]: PhotoOrigin[Name] | null;
}): PhotoOrigin => ({
  takenAt: file.takenAt ?? undefined,
  source: file.source ?? undefined,
  originalId: file.originalId ?? undefined,
});

/** What is known of a file, whichever device made it. Null if it has not been heard of yet. */
export async function describeFile(records: LocalRecords, id: string) {
  const own = await records.ownFile(id);
  const file = own ?? (await records.get(fileType, id));
  if (!file) {
    return null;
  }
  const { projectId, kind, size, sha256, createdAt } = file;
  const uploaded = 'state' in file ? file.state === 'uploaded' : file.uploaded;
  return {
    id,
    projectId,
    kind,
    size,
    sha256,
    uploaded,
    name: file.name,
    createdAt,
    /** Null for one that was made on this device. */
    createdBy: 'createdBy' in file ? file.createdBy : null,
    ...originOf(file),
  };
}

/** Photos, signatures and PDFs: kept on the device, and fetched from the server when first wanted. */
export class FileService {
  private readonly finding = new Map<string, Promise<string>>();

  constructor(
    private readonly db: LocalDatabase,
    private readonly storage: FileStorage,
    private readonly api: ServerApi,
    private readonly platform: Platform,
    private readonly transfers: FileTransfers,
    private readonly link: Link,
  ) {}

  /** Copies a file into durable storage, and returns its id. It uploads once a saved record refers to it. */
  async keep(
    projectId: string,
    kind: FileKind,
    sourceUri: string,
    ownName?: string,
    origin: PhotoOrigin = {},
  ): Promise<string> {
    if (kind === 'signature') {
      checkSignature(sourceUri);
    }
    const id = nextId();
    const name = storageName({ id, kind });
    const digest = await this.storage.keep(name, sourceUri);
    try {
      checkFileSize(kind, digest.size);
    } catch (error) {
      await this.storage.remove(name);
      throw error;
    }
    const createdAt = this.platform.now().toISOString();
    await this.db.write(async tx => {
      await tx.sql.insert(ownFiles).values({
        id,
        projectId,
        kind,
        ...digest,
        name: ownName && sharedFileName(ownName),
        ...origin,
        takenAt: possibleTakenAt(origin.takenAt, createdAt),
        createdAt,
        state: 'draft',
      });
      tx.changed.add('files');
    });
    return id;
  }

  /** A local URI for the file. One that is not held is downloaded, and checked against its hash. */
  async open(id: string): Promise<string> {
    const file = await this.described(id);
    const link = async () => {
      const url = await this.linkTo(id);
      if (file.size > MEGABYTE) {
        await this.markWanted(id, true);
      }
      return url;
    };
    return (
      (await this.storage.uriOf(storageName(file))) ??
      this.link.first(() => this.fetch(file, { link }))
    );
  }

  /** Downloads a file that nobody is waiting for yet, while the link is free and there is room to spare. */
  async fetchAhead(id: string, unwanted?: AbortSignal): Promise<void> {
    const file = await this.described(id);
    const how = { link: () => this.linkTo(id), reserve: ROOM_FOR_NEW_WORK };
    await this.link.givingWay(
      signal => this.fetch(file, { ...how, signal }),
      unwanted,
    );
  }

  /** A local URI for a photo in a list: its thumbnail, fetched unless the photo itself is held. */
  openSmall(id: string): Promise<string> {
    return this.inTurn(thumbnailName(id), () => this.findSmall(id));
  }

  async share(id: string, title: string): Promise<void> {
    const uri = await this.open(id);
    const { kind } = await this.described(id);
    const { mediaType, extension } = FILE_FORMATS[kind];
    // Every photo of a record has the same title.
    const name = kind === 'photo' ? `${title} ${id.slice(-6)}` : title;
    const fileName = `${sharedFileName(name)}.${extension}`;
    await this.platform.share({ uri, fileName, mediaType });
  }

  /** Asks the server to make a PDF or ZIP, by a POST to `path`, and shares it. It needs a signal. */
  async shareFromServer(path: string, body: object = {}): Promise<void> {
    const { downloadUrl, size, sha256, fileName, mediaType } =
      await this.api.post<Handout>(path, body, 'downloadUrl');
    // The last one is kept until now, since the share sheet may have been reading it.
    await this.storage.remove(storageName(HANDOUT));
    const uri = await this.link.first(() =>
      this.fetch(
        { ...HANDOUT, size, sha256 },
        { link: async () => downloadUrl },
      ),
    );
    await this.platform.share({ uri, fileName, mediaType });
  }

  /** Fetches the large files whose download was cut short. */
  async resume(): Promise<void> {
    const wanted = await readSetting<string[]>(this.db.sql, WANTED_SETTING);
    for (const id of wanted ?? []) {
      await this.fetchAhead(id).catch((error: unknown) => {
        if (error instanceof Unreachable) {
          throw error;
        }
      });
      await this.markWanted(id, false);
    }
  }

  /** So that whoever comes second finds the file there. */
  private inTurn(name: string, find: () => Promise<string>): Promise<string> {
    const finding = (
      this.finding.get(name)?.then(find, find) ?? find()
    ).finally(
      () => this.finding.get(name) === finding && this.finding.delete(name),
    );
    this.finding.set(name, finding);
    return finding;
  }

  private markWanted(id: string, wanted: boolean): Promise<void> {
    return this.db.write(async tx => {
      const ids = (await readSetting<string[]>(tx.sql, WANTED_SETTING)) ?? [];
      const others = ids.filter(other => other !== id);
      await writeSetting(tx, WANTED_SETTING, wanted ? [...others, id] : others);
    });
  }

  private async described(id: string) {
    const file = await describeFile(new LocalRecords(this.db.sql), id);
    if (!file) {
      throw new Error('This file is still on the device that made it.');
    }
    return file;
  }

  private async linkTo(id: string): Promise<string> {
    const path = `/files/${id}`;
    return (await this.api.get<{ downloadUrl: string }>(path, 'downloadUrl'))
      .downloadUrl;
  }

  private async findSmall(id: string): Promise<string> {
    const name = thumbnailName(id);
    const held =
      (await this.storage.uriOf(name)) ??
      (await this.storage.uriOf(storageName({ id, kind: 'photo' })));
    if (held) {
      return held;
    }
    const { dataUrl } = await this.api.get<{ dataUrl: string }>(
      `/files/${id}/thumbnail`,
      'dataUrl',
    );
    // The storage would copy in any other kind of URI too.
    if (!dataUrl.startsWith('data:')) {
      throw new Unreachable();
    }
    await this.storage.keep(name, dataUrl);
    return (await this.storage.uriOf(name)) ?? dataUrl;
  }

  private fetch(...[file, how]: Parameters<FileTransfers['download']>) {
    const name = storageName(file);
    return this.inTurn(name, async () => {
      const uri =
        (await this.storage.uriOf(name)) ??
        ((await this.transfers.download(file, how)) &&
          (await this.storage.uriOf(name)));
      if (!uri) {
        throw new Error('The download did not arrive intact. Try again.');
      }
      return uri;
    });
  }
}
