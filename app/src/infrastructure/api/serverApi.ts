import { isBag, PROTOCOL_VERSION, Refusal } from '@site-records/domain';
import { gzipSync, strToU8 } from 'fflate';
import type { Platform } from '../platform';

const PATIENCE_MS = 60_000;
const GZIP_FROM_LENGTH = 2048;

/** No answer came from our server: no signal, a timeout, or something else answering in its place. */
export class Unreachable extends Error {
  constructor() {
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

  post<Reply>(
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
          gzipSync(strToU8(json), { level: 1, mem: 4 }),
        );
  }

  /** A link from the server, at the address that this device knows it by. */
  onOwnServer(link: string): string {
    return this.url + link.slice(link.indexOf('/blobs/'));
  }

  /** Runs a request, and gives it up on `close` or after a minute in which it has not called `moved`. */
  async watched<T>(
    request: (signal: AbortSignal, moved: () => void) => Promise<T>,
  ): Promise<T> {
    if (this.closed) {
      throw new Unreachable();
    }
    const control = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const moved = () => {
      clearTimeout(timer);
      timer = setTimeout(() => control.abort(), PATIENCE_MS);
    };
    moved();
    this.underWay.add(control);
    try {
      return await new Promise<T>((resolve, reject) => {
        control.signal.addEventListener('abort', reject);
        request(control.signal, moved).then(resolve, reject);
      });
    } catch {
      throw new Unreachable();
    } finally {
      clearTimeout(timer);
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
    body?: RequestInit['body'],
  ): Promise<Reply> {
    const headers = {
      ...own,
      ...(this.token ? { authorization: `Bearer ${this.token}` } : {}),
      'x-protocol': String(PROTOCOL_VERSION),
    };
    const { ok, status, json } = await this.watched(async (signal, moved) => {
      const init = { method, body, headers, signal };
      const response = await this.platform.fetch(this.url + path, init);
      moved();
      const parsed: unknown = await response.json();
      return { ok: response.ok, status: response.status, json: parsed };
    });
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
