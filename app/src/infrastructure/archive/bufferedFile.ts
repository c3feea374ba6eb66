import { MEGABYTE } from '@site-records/domain';

const BUFFER = MEGABYTE;

/** A new file on disk. */
export interface DiskFile {
  write(bytes: Uint8Array<ArrayBuffer>, position: number): Promise<void>;
  /** Cuts it to `length`, and returns its URI. */
  close(length: number): Promise<string>;
  discard(): Promise<void>;
}

/** Each write to disk has a fixed cost, so one buffer fills while the other is written. */
export class BufferedFile {
  private buffer = new Uint8Array(BUFFER);
  private spare = new Uint8Array(BUFFER);
  /** Where in the file the buffer starts. */
  private start = 0;
  private filled = 0;
  private writing = Promise.resolve();

  constructor(private readonly file: DiskFile) {}

  get length(): number {
    return this.start + this.filled;
  }

  async append(bytes: Uint8Array): Promise<void> {
    for (let taken = 0; taken < bytes.length;) {
      const part = bytes.subarray(taken, taken + BUFFER - this.filled);
      this.buffer.set(part, this.filled);
      this.filled += part.length;
      taken += part.length;
      if (this.filled === BUFFER) {
        await this.flush();
      }
    }
  }

  /** Replaces bytes that were appended earlier. */
  async overwrite(bytes: Uint8Array<ArrayBuffer>, position: number) {
    if (position >= this.start) {
      this.buffer.set(bytes, position - this.start);
    } else {
      await this.flush();
      await this.writing;
      await this.file.write(bytes, position);
    }
  }

  /** Takes back all that was appended from `position` on. */
  rewind(position: number): void {
    this.start = Math.min(this.start, position);
    this.filled = position - this.start;
  }

  async close(): Promise<string> {
    await this.flush();
    await this.writing;
    return this.file.close(this.length);
  }

  async discard(): Promise<void> {
    await this.writing.catch(() => {});
    await this.file.discard();
  }

  private async flush(): Promise<void> {
    await this.writing;
    this.writing = this.file.write(
      this.buffer.subarray(0, this.filled),
      this.start,
    );
    // A failure is thrown by whatever next waits for the disk.
    this.writing.catch(() => {});
    [this.buffer, this.spare] = [this.spare, this.buffer];
    this.start += this.filled;
    this.filled = 0;
  }
}
