/** A page cannot tell when a download has ended, so an archive is kept for longer than one can take. */
const KEEP_MS = 15 * 60_000;

export const archiveFolder = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('archives', {
    create: true,
  });

/** Removes earlier archives, and what a closed tab left half-written. */
export async function clearOldArchives(keepMs = KEEP_MS): Promise<void> {
  const folder = await archiveFolder();
  const old: string[] = [];
  for await (const [name, handle] of folder.entries()) {
    const { lastModified } = await (handle as FileSystemFileHandle).getFile();
    if (Date.now() - lastModified > keepMs) {
      old.push(name);
    }
  }
  await Promise.all(old.map(name => folder.removeEntry(name)));
}
