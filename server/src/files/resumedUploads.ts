import type { IncomingMessage } from 'node:http';
import { refuse, type SiteFile } from '@site-records/domain';
import type { ServerContext } from '../context';
import { bytesHeld, receiveFrom } from './uploadParts';

/** The requests that this process is taking each file's bytes from. */
const arriving = new Map<IncomingMessage, [SiteFile, Promise<unknown>]>();

/** Where an upload carries on from. Whoever asks has given up any request that is still open, so its bytes are kept first. */
export async function resumeOffset(context: ServerContext, file: SiteFile) {
  for (const [request, [{ id, companyId }, kept]] of arriving) {
    if (id === file.id && companyId === file.companyId) {
      if (!request.complete) {
        request.destroy();
      }
      await kept;
    }
  }
  return bytesHeld(context, file);
}

/** Takes a request's bytes as those from `offset` on, and returns the new offset. */
export async function appendBytes(
  context: ServerContext,
  file: SiteFile,
  offset: number,
  request: IncomingMessage,
): Promise<number> {
  const held = await bytesHeld(context, file);
  if (offset !== held) {
    throw refuse.conflict(`This upload carries on from byte ${held}.`);
  }
  if (held > 0 && held === file.size) {
    return held;
  }
  // Ending the loop early must leave the socket open for the refusal.
  const bytes = request.iterator({ destroyOnReturn: false });
  const receiving = receiveFrom(context, file, offset, bytes);
  arriving.set(request, [file, receiving.catch(() => {})]);
  return receiving.finally(() => arriving.delete(request));
}
