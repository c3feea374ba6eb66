import { LINKS_AT_ONCE, type DownloadLinksReply } from '@site-records/domain';
import type { ServerApi } from '../../../infrastructure/api/serverApi';
import { orNull } from './orNull';

type Batch = Promise<DownloadLinksReply | null>;

/** Links to files, asked for in batches ahead of need, so that each file costs one round trip and not two. */
export class DownloadLinks {
  private ids: readonly string[] = [];
  private readonly asked = new Map<string, Batch>();

  constructor(
    private readonly api: ServerApi,
    private readonly signal: AbortSignal,
  ) {}

  /** Names the files that will be wanted next, in about that order. */
  expect(ids: readonly string[]): void {
    this.ids = ids;
    this.asked.clear();
  }

  /** Null if there is none to be had. Asking again renews it, and those after it, which may have expired too. */
  async take(id: string): Promise<string | null> {
    const batch = this.asked.get(id) ?? this.askFrom(id);
    this.asked.delete(id);
    const link = (await batch)?.downloadUrls[id];
    return link ? this.api.onOwnServer(link) : null;
  }

  private askFrom(id: string): Batch {
    const place = this.ids.indexOf(id);
    const ids = this.ids.slice(place, place + LINKS_AT_ONCE);
    const batch = orNull(
      this.api.post<DownloadLinksReply>(
        '/archive/links',
        { ids },
        'downloadUrls',
      ),
      this.signal,
    );
    ids.forEach(one => this.asked.set(one, batch));
    return batch;
  }
}
