/** For the PATCH that sends a file's bytes from `start` on. */
export const tusHeaders = (start: number) => ({
  'Tus-Resumable': '1.0.0',
  'Upload-Offset': String(start),
  'Content-Type': 'application/offset+octet-stream',
});

/** For the GET that fetches them from `start` on. */
export const rangeHeaders = (start: number): Record<string, string> =>
  start > 0 ? { Range: `bytes=${start}-` } : {};
