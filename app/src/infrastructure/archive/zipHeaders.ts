// The records of a ZIP whose entries are stored, not compressed. Section numbers are those of PKWARE's APPNOTE.

export interface ZipEntry {
  /** UTF-8. */
  name: Uint8Array;
  crc32: number;
  /** Under 4 GB. */
  size: number;
  /** Of its local header. */
  offset: number;
  modified: Date;
}

const [MOST_16, MOST_32] = [0xffff, 0xffffffff];
const ZIP64_VERSION = 45;
const MADE_ON_UNIX = 0x0300 + ZIP64_VERSION;
const UTF8_NAMES = 0x0800;
const PLAIN_FILE = 0o100644 * 0x10000;

/** Little-endian. */
const unsigned = (width: number) => (value: number) =>
  Array.from({ length: width }, (_, i) => Math.floor(value / 256 ** i) % 256);
const [u16, u32, u64] = [unsigned(2), unsigned(4), unsigned(8)];

const dosTime = (at: Date) => [
  ...u16(at.getHours() * 2048 + at.getMinutes() * 32 + at.getSeconds() / 2),
  ...u16(
    (at.getFullYear() - 1980) * 512 + (at.getMonth() + 1) * 32 + at.getDate(),
  ),
];

const shared = ({ name, crc32, size, modified }: ZipEntry) => [
  ...u16(ZIP64_VERSION),
  ...u16(UTF8_NAMES),
  ...u16(0), // Stored.
  ...dosTime(modified),
  ...u32(crc32),
  ...u32(size),
  ...u32(size),
  ...u16(name.length),
];

function joined(head: number[], name: Uint8Array, extra: number[] = []) {
  const bytes = new Uint8Array(head.length + name.length + extra.length);
  bytes.set(head);
  bytes.set(name, head.length);
  bytes.set(extra, head.length + name.length);
  return bytes;
}

/** 4.3.7 */
export const localHeader = (entry: ZipEntry) =>
  joined([...u32(0x04034b50), ...shared(entry), ...u16(0)], entry.name);

/** 4.3.12, with 4.5.3 for an entry past 4 GB. */
export function directoryHeader(entry: ZipEntry) {
  const { offset, name } = entry;
  const extra = offset < MOST_32 ? [] : [...u16(1), ...u16(8), ...u64(offset)];
  const head = [
    ...u32(0x02014b50),
    ...u16(MADE_ON_UNIX),
    ...shared(entry),
    ...u16(extra.length),
    ...[0, 0, 0].flatMap(u16), // No comment, the first disk, binary.
    ...u32(PLAIN_FILE),
    ...u32(Math.min(offset, MOST_32)),
  ];
  return joined(head, name, extra);
}

/** 4.3.16, after 4.3.14 and 4.3.15 where its fields are too narrow. `size` and `offset` are the directory's. */
export function ending(entries: number, size: number, offset: number) {
  const zip64 = [
    ...u32(0x06064b50),
    ...u64(44),
    ...[MADE_ON_UNIX, ZIP64_VERSION].flatMap(u16),
    ...[0, 0].flatMap(u32),
    ...[entries, entries, size, offset].flatMap(u64),
    ...[0x07064b50, 0].flatMap(u32),
    ...u64(offset + size),
    ...u32(1),
  ];
  const fits = entries < MOST_16 && offset + size < MOST_32;
  const count = fits ? entries : MOST_16;
  return Uint8Array.from([
    ...(fits ? [] : zip64),
    ...u32(0x06054b50),
    ...[0, 0, count, count].flatMap(u16),
    ...(fits ? [size, offset] : [MOST_32, MOST_32]).flatMap(u32),
    ...u16(0),
  ]);
}
