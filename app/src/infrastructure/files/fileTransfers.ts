import { FILE_FORMATS, type SiteFile } from '@site-records/domain';
import type { ServerApi } from '../api/serverApi';
import type { FileStorage, TransferWatch } from '../platform';

type Moving = Pick<SiteFile, 'id' | 'kind' | 'size' | 'sha256'>;

export const storageName = ({ id, kind }: Pick<SiteFile, 'id' | 'kind'>) =>
  `${id}.${FILE_FORMATS[kind].extension}`;

/** Moves files' bytes between the storage and the server's links, and says how far each has got. */
export class FileTransfers {
  private readonly percents = new Map<string, number>();
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly storage: FileStorage,
    private readonly api: ServerApi,
  ) {}

  /** Returns the reply's status. */
  upload(file: Moving, link: string): Promise<number> {
    return this.follow(file, watch =>
      this.storage.upload(storageName(file), this.api.onOwnServer(link), watch),
    );
  }

  /** Says whether the file arrived intact. */
  download(file: Moving, link: string): Promise<boolean> {
    const url = this.api.onOwnServer(link);
    return this.follow(file, watch =>
      this.storage.download(storageName(file), url, file.sha256, watch),
    );
  }

  /** Undefined unless the file is moving now. */
  percentOf(id: string): number | undefined {
    return this.percents.get(id);
  }

  onProgress = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private async follow<T>(
    { id, size }: Moving,
    move: (watch: TransferWatch) => Promise<T>,
  ): Promise<T> {
    const report = () => this.listeners.forEach(listener => listener());
    this.percents.set(id, 0);
    report();
    try {
      return await this.api.watched((signal, moved) =>
        move({
          signal,
          onBytes: bytes => {
            if (this.percents.has(id)) {
              moved();
              this.percents.set(id, Math.floor((100 * bytes) / (size || 1)));
              report();
            }
          },
        }),
      );
    } finally {
      this.percents.delete(id);
      report();
    }
  }
}
