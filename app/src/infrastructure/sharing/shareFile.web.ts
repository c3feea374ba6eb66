import { zipSync } from 'fflate';
import type { SharedFile } from '../platform';

const download = (href: string, fileName: string) =>
  Object.assign(document.createElement('a'), {
    href,
    download: fileName,
  }).click();

const KEPT_MS = 60_000;

/** In a browser, sharing is a download. Several files go as one ZIP, since a browser blocks a run of downloads. */
export async function shareFile(first: SharedFile, ...more: SharedFile[]) {
  if (more.length === 0) {
    download(first.uri, first.fileName);
    return;
  }
  const entries: Record<string, Uint8Array> = {};
  for (const { uri, fileName } of [first, ...more]) {
    entries[fileName] = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  }
  const zip = zipSync(entries, { level: 0 }) as Uint8Array<ArrayBuffer>;
  const href = URL.createObjectURL(new Blob([zip]));
  download(
    href,
    `${first.fileName.replace(/\.\w+$/, '')} and ${more.length} more.zip`,
  );
  setTimeout(() => URL.revokeObjectURL(href), KEPT_MS);
}
