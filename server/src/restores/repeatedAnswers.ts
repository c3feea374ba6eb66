import {
  asBag,
  findRecordType,
  isBag,
  sameValue,
  type Change,
  type RecordReader,
} from '@site-records/domain';

const rowsOf = (list: unknown) =>
  Array.isArray(list) ? list.filter(isBag) : [];

/**
 * What a change repeats of other people's answers: those given by link, and the decisions that an NCR is closed on.
 * A server keeps to its own copies of these, but a restored one believes a change that has a receipt.
 */
export const repeatedAnswers = ({ payload }: Change) => [
  ...rowsOf(payload.countersignatures).filter(one => one.link),
  ...rowsOf(payload.decisions).filter(one => one.link || payload.locked),
];

/** Whether its record holds each of those, word for word. */
export async function repeatsTruly(reader: RecordReader, change: Change) {
  const repeated = repeatedAnswers(change);
  const type = repeated[0] && findRecordType(change.table);
  const record = type && (await reader.get(type, change.recordId));
  const held = Object.values(asBag(record ?? {})).flatMap(rowsOf);
  return repeated.every(one => held.some(own => sameValue(own, one)));
}
