/** The server's reply when it has made a PDF or ZIP on request. The link is short-lived. */
export interface Handout {
  downloadUrl: string;
  size: number;
  sha256: string;
  fileName: string;
  mediaType: string;
}
