const readerIds = new WeakMap<object, number>();
let readers = 0;

/** A minifier renames functions, so a read is known by its identity. */
function idOf(read: object): number {
  const id = readerIds.get(read) ?? ++readers;
  readerIds.set(read, id);
  return id;
}

/** Every React Query key. */
export const keyFor = {
  read: (read: object, args: readonly unknown[]) => [
    'read',
    idOf(read),
    ...args,
  ],
  everyRead: ['read'],
  fileUri: (id: string | null, size: string, available: boolean) => [
    'fileUri',
    id,
    size,
    available,
  ],
  workLeftElsewhere: ['workLeftElsewhere'],
  thumbnail: (fileId: string) => ['thumbnail', fileId],
  storagePersists: ['storagePersists'],
  server: (path: string) => ['server', path],
};
