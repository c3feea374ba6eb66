import {
  NCR_STATUSES,
  ncrTitle,
  ncrType,
  readFamily,
  signedPastNcrs,
  type ItpStageResult,
  type RecordReader,
} from '@site-records/domain';
import { serverNotice } from '../../../sealing/documents/serverNotice';

/** The NCRs of a stage's lot that are not closed, and those that it was signed past. */
export async function readStageNcrs(
  reader: RecordReader,
  { itpId, stageId }: ItpStageResult,
) {
  const family = await readFamily(reader, itpId);
  const passed = signedPastNcrs(family)
    .filter(one => one.itpId === itpId && one.stageId === stageId)
    .map(one => one.ncrId);
  const found = [];
  for (const { id, status } of family.flatMap(line => line.ncrs ?? [])) {
    const signedPast = passed.includes(id);
    const ncr =
      (signedPast || status !== 'closed') && (await reader.get(ncrType, id));
    if (ncr) {
      const { description } = ncr;
      found.push({ id, title: ncrTitle(ncr), description, status, signedPast });
    }
  }
  return found;
}

export function ncrNotices(ncrs: Awaited<ReturnType<typeof readStageNcrs>>) {
  const linesOf = (signedPast: boolean) =>
    ncrs
      .filter(one => one.signedPast === signedPast)
      .map(({ title, status, description }) => [
        `${title}, ${NCR_STATUSES[status].toLowerCase()} when this was sealed: `,
        description,
      ]);
  return [
    serverNotice(
      'fail',
      'An NCR held this stage, and its signer had not seen that NCR approved.',
      linesOf(true),
    ),
    serverNotice('hold', 'These NCRs were open on this lot.', linesOf(false)),
  ];
}
