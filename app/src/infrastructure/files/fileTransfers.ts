import {
  FILE_FORMATS,
  MEGABYTE,
  type SiteFile,
  type UploadReply,
} from '@site-records/domain';
import type { Link } from '../api/link';
import { stopwatch } from '../api/pace';
import { Unreachable, type ServerApi } from '../api/serverApi';
import { pause } from '../pause';
import type { FileStorage, Platform } from '../platform';

type Moving = Pick<SiteFile, 'id' | 'kind' | 'size' | 'sha256'>;

export const storageName = ({ id, kind }: Pick<SiteFile, 'id' | 'kind'>) =>
  `${id}.${FILE_FORMATS[kind].extension}`;

/** How a download that had been moving waits for the signal to come back, before it gives up. */
const PAUSES_MS = [500, 1000, 2000, 4000, 8000];

interface Download {
  /** Gives a fresh link for each try, since one may expire. */
  link(): Promise<string>;
  signal?: AbortSignal;
  /** Room that it must leave free. */
  reserve?: number;
}

export class DeviceFull extends Error {
  constructor(short: number) {
    super(
      `This device is too full to download the file. Free ${Math.ceil(short / MEGABYTE)} MB, then try again.`,
    );
  }
}

/** Moves files' bytes between the storage and the server's links, from wherever they stopped, and says how far each has got. */
export class FileTransfers {
  private readonly percents = new Map<string, number>();
  /** How much of each unfinished upload the server is known to hold. */
  private readonly sent = new Map<string, number>();
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly storage: FileStorage,
    private readonly api: ServerApi,
    private readonly link: Link,
    private readonly platform: Pick<Platform, 'whileAwake'>,
  ) {}

  /** Sends the rest of a file, in pieces that suit the link. Returns the status of the last reply, which is 204 if all went. */
  upload(
    file: Moving,
    { uploadUrl, offset }: UploadReply,
    signal: AbortSignal,
  ): Promise<number> {
    const url = this.api.onOwnServer(uploadUrl);
    const pace = this.link.uploads;
    return this.follow(file, offset, async reached => {
      let start = offset;
      do {
        this.sent.set(file.id, start);
        this.report();
        const piece = { start, end: Math.min(start + pace.size, file.size) };
        const elapsed = stopwatch();
        const status = await this.api
          .watched(
            (stop, moved) =>
              this.storage.upload(storageName(file), url, piece, {
                signal: stop,
                onBytes: bytes => reached(piece.start + bytes, moved),
              }),
            { signal },
          )
          .catch((error: unknown) => {
            pace.failed(pace.size);
            throw error;
          });
        if (status !== 204) {
          return status;
        }
        pace.took(piece.end - start, elapsed());
        start = piece.end;
      } while (start < file.size);
      this.sent.delete(file.id);
      return 204;
    });
  }

  /** Fetches the rest of a file, through any cuts while it gains by trying. Says whether it arrived intact. */
  async download(file: Moving, how: Download): Promise<boolean> {
    const { storage, api } = this;
    const { signal, reserve = 0 } = how;
    const name = storageName(file);
    let held = await this.checkRoom(file, reserve);
    await this.follow(file, held, async reached => {
      const fetchRest = async (start: number) => {
        const url = api.onOwnServer(await how.link());
        return api.watched(
          (stop, moved) =>
            storage.download(name, url, start, {
              signal: stop,
              onBytes: bytes => reached(start + bytes, moved),
            }),
          { signal },
        );
      };
      for (let pauses: number[] = []; held < file.size;) {
        const before = held;
        const status = await fetchRest(held).catch((error: unknown) => {
          if (signal?.aborted || !(error instanceof Unreachable)) {
            throw error;
          }
        });
        // To the adapters, a full disk looks like a cut.
        held = await this.checkRoom(file, 0);
        if (status && status >= 300) {
          throw new Error(`The server did not send the file (${status}).`);
        } else if (status) {
          return;
        } else if (held > before) {
          pauses = [...PAUSES_MS];
        } else if (pauses.length > 0) {
          await api.watched(() => pause(pauses.shift() ?? 0), { signal });
        } else {
          throw new Unreachable();
        }
      }
    });
    return storage.finishDownload(name, file.sha256);
  }

  /** Undefined unless the file is moving now. */
  percentOf(id: string): number | undefined {
    return this.percents.get(id);
  }

  bytesToSend({ id, size }: Pick<Moving, 'id' | 'size'>): number {
    return size - (this.sent.get(id) ?? 0);
  }

  onProgress = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private report(): void {
    this.listeners.forEach(listener => listener());
  }

  /** Returns how much of the file is here, and throws unless the rest would fit. */
  private async checkRoom(file: Moving, reserve: number): Promise<number> {
    const held = await this.storage.downloadedSize(storageName(file));
    const short = file.size - held + reserve - (await this.storage.freeSpace());
    if (short > 0) {
      throw new DeviceFull(short);
    }
    return held;
  }

  private async follow<T>(
    { id, size }: Moving,
    start: number,
    move: (reached: (bytes: number, moved: () => void) => void) => Promise<T>,
  ): Promise<T> {
    const show = (bytes: number) => {
      this.percents.set(id, Math.floor((100 * bytes) / (size || 1)));
      this.report();
    };
    show(start);
    try {
      return await this.platform.whileAwake(() =>
        move((bytes, moved) => {
          if (this.percents.has(id)) {
            moved();
            show(bytes);
          }
        }),
      );
    } finally {
      this.percents.delete(id);
      this.report();
    }
  }
}
