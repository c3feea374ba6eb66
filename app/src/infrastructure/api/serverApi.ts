import { isBag, PROTOCOL_VERSION, Refusal } from '@site-records/domain';
import type { Platform } from '../platform';
import { gzipped, readJson } from './bodies';

const PATIENCE_MS = 60_000;

/** `fetch` does not say how much of a body has left, so one is given the time that it takes at 16 kbit/s. */
const SLOWEST_BYTES_A_MS = 2;

const GZIP_FROM_LENGTH = 2048;

/** No answer came from our server: no signal, a timeout, or something else answering in its place. */
export class Unreachable extends Error {
  /** `partWay` is set if it began to arrive, or stalled: less at a time may get through. */
  constructor(readonly partWay = false) {
    super('The server could not be reached. Check your connection.');
  }
}

/** Calls the API. Throws the server's Refusal, or Unreachable. */
export class ServerApi {
  private readonly underWay = new Set<AbortController>();
  private closed = false;

  constructor(
    private readonly platform: Pick<Platform, 'fetch'>,
    readonly url: string,
    private readonly token?: string,
  ) {}

  /** `expected` is a key of the reply, by which it is known to be our server's. */
  get<Reply>(path: string, expected: keyof Reply): Promise<Reply> {
    return this.call(path, expected, 'GET', {});
  }

  async post<Reply>(
    path: string,
    body: object,
    expected: keyof Reply,
  ): Promise<Reply> {
    const json = JSON.stringify(body);
    const headers = { 'content-type': 'application/json' };
    return json.length < GZIP_FROM_LENGTH
      ? this.call(path, expected, 'POST', headers, json)
      : this.call(
          path,
          expected,
          'POST',
          { ...headers, 'content-encoding': 'gzip' },
          await gzipped(json),
        );
  }

  /** A link from the server, at the address that this device knows it by. */
  onOwnServer(link: string): string {
    return this.url + link.slice(link.indexOf('/blobs/'));
  }

  /** Runs a request, and gives it up on `close`, at its `signal`, or after a minute in which it has not called `moved`. */
  async watched<T>(
    request: (signal: AbortSignal, moved: () => void) => Promise<T>,
    { signal, extraMs = 0 }: { signal?: AbortSignal; extraMs?: number } = {},
  ): Promise<T> {
    if (this.closed || signal?.aborted) {
      throw new Unreachable();
    }
    const control = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    let partWay = false;
    const stop = () => control.abort();
    const wait = (ms: number) => {
      clearTimeout(timer);
      if (this.underWay.has(control)) {
        timer = setTimeout(() => {
          partWay = true;
          stop();
        }, ms);
      }
    };
    const moved = () => {
      partWay = true;
      wait(PATIENCE_MS);
    };
    signal?.addEventListener('abort', stop);
    this.underWay.add(control);
    wait(PATIENCE_MS + extraMs);
    try {
      return await new Promise<T>((resolve, reject) => {
        control.signal.addEventListener('abort', reject);
        request(control.signal, moved).then(resolve, reject);
      });
    } catch {
      throw new Unreachable(partWay);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', stop);
      this.underWay.delete(control);
    }
  }

  /** Gives up every request, now and later. */
  close(): void {
    this.closed = true;
    this.underWay.forEach(control => control.abort());
  }

  private async call<Reply>(
    path: string,
    expected: keyof Reply,
    method: string,
    own: Record<string, string>,
    body?: string | Uint8Array<ArrayBuffer>,
  ): Promise<Reply> {
    const headers = {
      ...own,
      ...(this.token ? { authorization: `Bearer ${this.token}` } : {}),
      'x-protocol': String(PROTOCOL_VERSION),
    };
    const { ok, status, json } = await this.watched(
      async (signal, moved) => {
        const init = { method, body, headers, signal };
        const response = await this.platform.fetch(this.url + path, init);
        moved();
        const parsed = await readJson(response, moved);
        return { ok: response.ok, status: response.status, json: parsed };
      },
      { extraMs: (body?.length ?? 0) / SLOWEST_BYTES_A_MS },
    );
    if (isBag(json) && ok && expected in json) {
      return json as Reply;
    }
    throw isBag(json) && !ok && typeof json.code === 'string'
      ? new Refusal(status, json.code, String(json.message))
      : new Unreachable();
  }
}

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);
