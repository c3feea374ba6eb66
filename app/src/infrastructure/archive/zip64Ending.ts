const MOST_ENTRIES = 0xffff;
const BEYOND_32_BITS = 0xffffffff;

/**
 * client-zip adds ZIP64's closing records only past 4 GB, so a smaller archive
 * of over 65,534 entries would state the wrong count. This gives those records
 * (APPNOTE 4.3.14 and 4.3.15) to put before its `end`; no bytes if none are needed.
 */
export function zip64Ending(end: Uint8Array, entries: number): Uint8Array {
  const stated = new DataView(end.buffer, end.byteOffset);
  const size = stated.getUint32(12, true);
  const offset = stated.getUint32(16, true);
  if (entries < MOST_ENTRIES || offset === BEYOND_32_BITS) {
    return new Uint8Array();
  }
  const view = new DataView(new ArrayBuffer(76));
  const put64 = (at: number, value: number) =>
    view.setBigUint64(at, BigInt(value), true);
  view.setUint32(0, 0x06064b50, true);
  put64(4, 44);
  view.setUint16(12, 45, true);
  view.setUint16(14, 45, true);
  put64(24, entries);
  put64(32, entries);
  put64(40, size);
  put64(48, offset);
  view.setUint32(56, 0x07064b50, true);
  put64(64, offset + size);
  view.setUint32(72, 1, true);
  return new Uint8Array(view.buffer);
}
