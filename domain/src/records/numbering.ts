import { field } from './fieldKinds';
import type { RecordOf, RecordType, RuleContext } from './recordType';

/** For records that the server numbers from 1 within their project. Declare `issuedNumber` too. */
export const numberFields = {
  /** Null until the server has it. */
  number: field.count('Number').optional().serverSet().addedLater(),
  /** The server gave this number out again before the record that first had it was resent. */
  duplicateNumber: field.flag('Duplicate number').serverSet().addedLater(),
};

export type Numbered = RecordOf<typeof numberFields> & { projectId: string };

export const lastNumberOf = (records: readonly Numbered[]) =>
  records.reduce((most, one) => Math.max(most, one.number ?? 0), 0);

/** Gives a record that is new to the server the next number or, after a restore, the one that it first had. */
export async function numbered<R extends Numbered>(
  type: RecordType<R>,
  record: R,
  { before, reader, receipt, put }: RuleContext<R>,
): Promise<R> {
  if (before || !receipt) {
    return record;
  }
  const others = await reader.list(type, {
    projectId: record.projectId,
    withdrawn: 'also',
  });
  const number = receipt.first?.number ?? lastNumberOf(others) + 1;
  const twins = others.filter(other => other.number === number);
  twins
    .filter(twin => !type.isLocked?.(twin))
    .forEach(twin => put(type, { ...twin, duplicateNumber: true }));
  return { ...record, number, duplicateNumber: twins.length > 0 };
}
