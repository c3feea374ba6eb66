import {
  internalMarkId,
  internalMarkType,
  type RecordReader,
} from '@site-records/domain';
import { readLot, type Inspection, type Lot } from '../itpLot';

const WITHHELD = 'Details on request';

/** What is signed or sealed stays, and so does the fact that something is outstanding. */
async function withoutInternal(reader: RecordReader, one: Inspection) {
  const { itp, attachments, defects, ncrs, conditions } = one;
  const internal = new Set<string>();
  for (const { id } of [...attachments, ...defects, ...ncrs, ...conditions]) {
    const markId = internalMarkId(itp.projectId, { recordId: id, part: '' });
    if ((await reader.get(internalMarkType, markId))?.internal) {
      internal.add(id);
    }
  }
  return {
    ...one,
    attachments: attachments.filter(({ id }) => !internal.has(id)),
    defects: defects.map(defect =>
      internal.has(defect.id)
        ? { ...defect, title: WITHHELD, history: [] }
        : defect,
    ),
    ncrs: ncrs.map(ncr =>
      internal.has(ncr.id) && !ncr.locked
        ? { ...ncr, description: WITHHELD }
        : ncr,
    ),
    conditions: conditions.map(condition =>
      internal.has(condition.id)
        ? { ...condition, evidence: WITHHELD, photoIds: [], fileId: null }
        : condition,
    ),
  };
}

/** A lot without the words and files that are marked internal. It stands just as the whole lot does. */
export async function readClientsLot(
  reader: RecordReader,
  itpId: string,
): Promise<Lot> {
  const lot = await readLot(reader, itpId);
  const copies = new Map<Inspection, Inspection>();
  for (const one of lot.family) {
    copies.set(one, await withoutInternal(reader, one));
  }
  const copyOf = (one: Inspection) => copies.get(one) ?? one;
  return {
    ...lot,
    first: copyOf(lot.first),
    inspections: lot.inspections.map(copyOf),
    family: lot.family.map(copyOf),
  };
}
