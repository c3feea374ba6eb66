import type { OmissionReason, PlacedFile } from '@site-records/domain';
import type { ArchiveWriter } from '../../../infrastructure/archive/archiveWriter';
import type { Device } from '../../../infrastructure/di/device';
import { storageName } from '../../../infrastructure/files/fileService';
import type { DownloadLinks } from './downloadLinks';

/** The pause before each try at a download. */
const PAUSES_MS = [0, 500, 2000];

/** After this many files in a row get no link, the server is taken to be out of reach, and the rest are not waited for. */
const PATIENCE = 6;

type Outcome = 'added' | OmissionReason;

/** Puts files into an archive: from this device where it holds them, and otherwise straight from the server. */
export class FileGatherer {
  private failedInARow = 0;

  constructor(
    private readonly device: Pick<Device, 'storage' | 'files'>,
    readonly links: DownloadLinks,
    private readonly writer: ArchiveWriter,
    private readonly localCopies: boolean,
    private readonly signal: AbortSignal,
  ) {}

  async add({ id, path, file }: PlacedFile): Promise<Outcome> {
    if (!file) {
      return 'elsewhere';
    }
    const name = storageName({ id, kind: file.kind });
    const uri = await this.device.storage.uriOf(name);
    if (!file.uploaded && !(uri && this.localCopies)) {
      return uri ? 'declined' : 'elsewhere';
    }
    const held =
      uri &&
      (await this.writer.addFile(path, { uri, held: true }, file.sha256));
    if (held === 'added') {
      return held;
    }
    return file.uploaded
      ? this.fetch(id, path, file.sha256, !uri && name)
      : 'damaged';
  }

  /** By way of the storage, where a download carries on after each cut. */
  private async fetchPatiently(
    id: string,
    path: string,
    sha256: string,
    name: string,
  ) {
    const { files, storage } = this.device;
    await files.fetchAhead(id, this.signal).catch(() => {});
    const uri = await storage.uriOf(name);
    return uri
      ? this.writer
          .addFile(path, { uri, held: true }, sha256)
          .finally(() => storage.remove(name))
      : 'unreachable';
  }

  private async fetch(
    id: string,
    path: string,
    sha256: string,
    /** Its name in the storage, if nothing is there. */
    freeName: string | false,
  ): Promise<Outcome> {
    let outcome: Outcome = 'unreachable';
    let uri: string | null = null;
    for (const pause of PAUSES_MS) {
      if (this.signal.aborted || this.failedInARow >= PATIENCE) {
        break;
      }
      if (pause) {
        await new Promise<void>(resolve => setTimeout(resolve, pause));
      }
      uri = await this.links.take(id);
      outcome = uri
        ? await this.writer.addFile(path, { uri, held: false }, sha256)
        : 'unreachable';
      if (outcome === 'unreachable' && uri && freeName) {
        outcome = await this.fetchPatiently(id, path, sha256, freeName);
      }
      if (outcome === 'added') {
        break;
      }
    }
    this.failedInARow = uri ? 0 : this.failedInARow + 1;
    return outcome;
  }
}
