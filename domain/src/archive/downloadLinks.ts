/** The most files that one `POST /archive/links` asks about. */
export const LINKS_AT_ONCE = 200;

export interface DownloadLinksReply {
  /** By file id. A file that the server does not hold is left out. */
  downloadUrls: Record<string, string>;
}
