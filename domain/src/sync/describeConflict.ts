import {
  asBag,
  dotted,
  isBag,
  rowKey,
  sameValue,
  type Bag,
  type Field,
  type Fields,
  type RecordReader,
} from '../records';
import { recordTypeOf } from '../registry';
import { memberName, memberType } from '../team';
import type { Conflict } from './conflict';
import { ValueWording, type DescribedValues } from './describeValues';
import { describeVersions } from './describeVersions';

export interface ConflictSide extends DescribedValues {
  /** Whose value it is, and whether it stands. */
  caption: string;
}

export interface DescribedConflict {
  title: string;
  explanation: string;
  /** Null where a whole change was kept out. */
  standing: ConflictSide | null;
  other: ConflictSide;
  /** Whether the other value can still be put in place. */
  restorable: boolean;
}

const EXPLANATIONS: Record<Conflict['reason'], string> = {
  same_field: 'This was changed on two devices. Both values are kept.',
  unseen_by_signer:
    'The signer had not seen this. The signature stands, and this is kept with it.',
  after_signing:
    'This arrived after the signature. The signature stands, and this is kept with it.',
  after_closing:
    'This arrived after the record was closed. It can be applied once the record is reopened.',
  after_withdrawal:
    'This arrived after the record was withdrawn. It can be applied once the record is put back.',
  results_changed:
    'The results had changed before this arrived, so it does not count. It must be given again.',
  after_reassignment: 'This arrived after it had been given to someone else.',
  moved_on:
    'Someone else had already moved this on, so the step was not taken. Its note and photos are kept.',
};

/** Follows a path such as `weather`, `crews/ID` or `results/ITEM/outcome` to its declaration and present value. */
function follow(
  fields: Fields,
  record: Bag | undefined,
  [name = '', key, ...rest]: string[],
): { declared?: Field; value: unknown } {
  const [declared, value] = [fields[name], record?.[name]];
  const shape = declared?.is.shape;
  if (shape?.kind !== 'group' || key === undefined) {
    return { declared, value };
  }
  const rows: unknown[] = Array.isArray(value) ? value : [];
  const row = rows.filter(isBag).find(one => rowKey(one) === key);
  return rest.length > 0
    ? follow(shape.fields, row, rest)
    : { declared, value: row };
}

/** A conflict in plain words, with both values. */
export async function describeConflict(
  reader: RecordReader,
  conflict: Conflict,
): Promise<DescribedConflict> {
  const { reason, label, other, standingBy, otherBy } = conflict;
  const type = recordTypeOf(conflict.table);
  const record = await reader.get(type, conflict.recordId);
  const values = asBag(record ?? {});
  const wording = await ValueWording.for(reader, type, values);
  const nameOf = async (id: string | null) => {
    const member = id && (await reader.get(memberType, id));
    return member ? memberName(member) : '';
  };
  const otherCaption = dotted('Not applied', await nameOf(otherBy));
  const explanation = EXPLANATIONS[reason];

  const locked = record !== undefined && type.isLocked?.(record) === true;
  const restorable =
    conflict.restore !== null &&
    record !== undefined &&
    !locked &&
    !record.withdrawn &&
    !type.isClosed?.(record);

  const path = conflict.path.split('/');
  const { declared, value = conflict.standing } = follow(
    type.fields,
    values,
    path,
  );
  if (!declared) {
    const patch = isBag(other) ? other : {};
    return {
      title: dotted('Late change', record && type.title(record)),
      explanation,
      standing: null,
      other: {
        caption: otherCaption,
        ...(await wording.ofPatch(type.fields, patch, {
          cleared: conflict.restore !== null,
        })),
      },
      restorable,
    };
  }
  const { many, shape } = declared.is;
  const [standingWords, otherWords] =
    many && shape.kind === 'group' && path.length === 1
      ? await describeVersions(
          wording,
          type.fields,
          { [conflict.path]: value },
          { [conflict.path]: other },
        )
      : [
          await wording.within(path[1]).ofValue(declared, value),
          await wording.within(path[1]).ofValue(declared, other),
        ];
  const unchanged = sameValue(value, conflict.standing);
  return {
    title: dotted(wording.ownerOf(conflict), label),
    explanation,
    standing: {
      caption: dotted(
        locked ? 'As signed' : 'On the record',
        unchanged && (await nameOf(standingBy)),
      ),
      ...standingWords,
    },
    other: { caption: otherCaption, ...otherWords },
    restorable,
  };
}
