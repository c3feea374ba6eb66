/** How zip.js writes our ZIPs. Photos and PDFs are compressed already, and some unzippers need a stored entry's size in its header. */
export const ZIP_OPTIONS = {
  level: 0,
  dataDescriptor: false,
  extendedTimestamp: false,
  useWebWorkers: false,
};
