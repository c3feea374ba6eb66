import {
  checkFileSize,
  FILE_FORMATS,
  fileType,
  legalFileName,
  MEGABYTE,
  nextId,
  type FileKind,
  type Handout,
} from '@site-records/domain';
import { Unreachable, type ServerApi } from '../api/serverApi';
import { readFact, writeFact } from '../database/facts';
import type { LocalDatabase } from '../database/localDatabase';
import { ownFiles } from '../database/schema';
import type { FileVault, Platform } from '../platform';
import { LocalRecords } from '../records/localRecords';
import { vaultName, type FileTransfers } from './fileTransfers';
import { thumbnailName } from './removeFile';

export { vaultName };

/** Large files whose download has begun, to carry on with after a restart. */
const WANTED_FACT = 'wantedFiles';

/** The one place in the vault for whatever the server last made on request. */
const HANDOUT = { id: 'handout', kind: 'pdf' } as const;

/** What is known of a file, whichever device made it. Null if it has not been heard of yet. */
export async function describeFile(records: LocalRecords, id: string) {
  const own = await records.ownFile(id);
  const file = own ?? (await records.get(fileType, id));
  if (!file) {
    return null;
  }
  const { kind, size, sha256 } = file;
  const uploaded = 'state' in file ? file.state === 'uploaded' : file.uploaded;
  return { id, kind, size, sha256, uploaded };
}

/** Photos, signatures and PDFs: kept on the device, and fetched from the server when first wanted. */
export class FileShelf {
  private readonly opening = new Map<string, Promise<string>>();

  constructor(
    private readonly db: LocalDatabase,
    private readonly vault: FileVault,
    private readonly api: ServerApi,
    private readonly platform: Platform,
    private readonly transfers: FileTransfers,
  ) {}

  /** Copies a file into durable storage, and returns its id. It uploads once a saved record refers to it. */
  async keep(
    projectId: string,
    kind: FileKind,
    sourceUri: string,
  ): Promise<string> {
    const id = nextId();
    const name = vaultName({ id, kind });
    const digest = await this.vault.keep(name, sourceUri);
    try {
      checkFileSize(kind, digest.size);
    } catch (error) {
      await this.vault.remove(name);
      throw error;
    }
    const createdAt = this.platform.now().toISOString();
    await this.db.write(async tx => {
      await tx.sql
        .insert(ownFiles)
        .values({ id, projectId, kind, ...digest, createdAt, state: 'draft' });
      tx.changed.add('files');
    });
    return id;
  }

  /** A local URI for the file. One that is not held is downloaded, and checked against its hash. */
  open(id: string): Promise<string> {
    return this.once(id, () => this.find(id));
  }

  /** A local URI for a photo in a list: its thumbnail, fetched unless the photo itself is held. */
  openSmall(id: string): Promise<string> {
    return this.once(thumbnailName(id), () => this.findSmall(id));
  }

  async share(id: string, title: string): Promise<void> {
    const uri = await this.open(id);
    const { mediaType, extension } =
      FILE_FORMATS[(await this.described(id)).kind];
    const fileName = `${legalFileName(title)}.${extension}`;
    await this.platform.share({ uri, fileName, mediaType });
  }

  /** Asks the server to make a PDF or ZIP, by a POST to `path`, and shares it. It needs a signal. */
  async shareFromServer(path: string, body: object = {}): Promise<void> {
    const { downloadUrl, size, sha256, fileName, mediaType } =
      await this.api.post<Handout>(path, body, 'downloadUrl');
    // The last one is kept until now, since the share sheet may have been reading it.
    await this.vault.remove(vaultName(HANDOUT));
    const uri = await this.fetch({ ...HANDOUT, size, sha256 }, downloadUrl);
    await this.platform.share({ uri, fileName, mediaType });
  }

  /** Fetches the large files whose download was cut short. */
  async resume(): Promise<void> {
    const wanted = await readFact<string[]>(this.db.sql, WANTED_FACT);
    for (const id of wanted ?? []) {
      await this.open(id).catch((error: unknown) => {
        if (error instanceof Unreachable) {
          throw error;
        }
      });
      await this.markWanted(id, false);
    }
  }

  private once(key: string, find: () => Promise<string>): Promise<string> {
    const opening =
      this.opening.get(key) ?? find().finally(() => this.opening.delete(key));
    this.opening.set(key, opening);
    return opening;
  }

  private markWanted(id: string, wanted: boolean): Promise<void> {
    return this.db.write(async tx => {
      const ids = (await readFact<string[]>(tx.sql, WANTED_FACT)) ?? [];
      const others = ids.filter(other => other !== id);
      await writeFact(tx, WANTED_FACT, wanted ? [...others, id] : others);
    });
  }

  private async described(id: string) {
    const file = await describeFile(new LocalRecords(this.db.sql), id);
    if (!file) {
      throw new Error('This file is still on the device that made it.');
    }
    return file;
  }

  private async find(id: string): Promise<string> {
    const file = await this.described(id);
    const name = vaultName(file);
    const held = await this.vault.uriOf(name);
    if (held) {
      return held;
    }
    const link = await this.api.get<{ downloadUrl: string }>(
      `/files/${id}`,
      'downloadUrl',
    );
    if (file.size > MEGABYTE) {
      await this.markWanted(id, true);
    }
    return this.fetch(file, link.downloadUrl);
  }

  private async findSmall(id: string): Promise<string> {
    const name = thumbnailName(id);
    const held =
      (await this.vault.uriOf(name)) ??
      (await this.vault.uriOf(vaultName({ id, kind: 'photo' })));
    if (held) {
      return held;
    }
    const { dataUrl } = await this.api.get<{ dataUrl: string }>(
      `/files/${id}/thumbnail`,
      'dataUrl',
    );
    // The vault would copy in any other kind of URI too.
    if (!dataUrl.startsWith('data:')) {
      throw new Unreachable();
    }
    await this.vault.keep(name, dataUrl);
    return (await this.vault.uriOf(name)) ?? dataUrl;
  }

  private async fetch(...[file, link]: Parameters<FileTransfers['download']>) {
    await this.transfers.download(file, link);
    const fetched = await this.vault.uriOf(vaultName(file));
    if (!fetched) {
      throw new Error('The download did not arrive intact. Try again.');
    }
    return fetched;
  }
}
