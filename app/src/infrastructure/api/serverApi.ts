import { isBag, Refusal } from '@site-records/domain';
import { gzipSync, strToU8 } from 'fflate';
import type { Platform } from '../platform';

const TIMEOUT_MS = 60_000;
const GZIP_FROM_LENGTH = 2048;

/** No answer came from our server: no signal, a timeout, or something else answering in its place. */
export class Unreachable extends Error {
  constructor() {
    super('The server could not be reached. Check your connection.');
  }
}

/** Calls the API. Throws the server's Refusal, or Unreachable. */
export class ServerApi {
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
          gzipSync(strToU8(json), { level: 1 }),
        );
  }

  /** A link from the server, at the address that this device knows it by. */
  onOwnServer(link: string): string {
    return this.url + link.slice(link.indexOf('/blobs/'));
  }

  private async call<Reply>(
    path: string,
    expected: keyof Reply,
    method: string,
    headers: Record<string, string>,
    body?: RequestInit['body'],
  ): Promise<Reply> {
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
    const answer = await this.platform
      .fetch(this.url + path, {
        method,
        body,
        headers: this.token
          ? { ...headers, authorization: `Bearer ${this.token}` }
          : headers,
        signal: timeout.signal,
      })
      .then(async response => ({
        response,
        json: (await response.json()) as unknown,
      }))
      .catch(() => null)
      .finally(() => clearTimeout(timer));
    if (answer && isBag(answer.json)) {
      const { response, json } = answer;
      if (response.ok && expected in json) {
        return json as Reply;
      }
      if (!response.ok && typeof json.code === 'string') {
        throw new Refusal(response.status, json.code, String(json.message));
      }
    }
    throw new Unreachable();
  }
}

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);
