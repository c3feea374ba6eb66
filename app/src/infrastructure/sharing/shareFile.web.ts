import type { SharedFile } from '../platform';

/** In a browser, sharing is a download. */
export async function shareFile({ uri, fileName }: SharedFile) {
  Object.assign(document.createElement('a'), {
    href: uri,
    download: fileName,
  }).click();
}
