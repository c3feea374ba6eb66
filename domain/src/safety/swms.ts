import { refuse } from '../errors';
import {
  defineRecord,
  derivedId,
  field,
  isBag,
  sameValue,
  STAFF,
  type RecordOf,
  type RecordReader,
} from '../records';
import { looseName } from './looseName';
import {
  afterWithdrawal,
  distinctAcknowledgements,
  placeVersion,
} from './swmsVersions';

export const SWMS_STATUSES = {
  current: 'Current',
  /** Added without knowledge of another version. Neither is current until someone chooses. */
  clashing: 'Awaiting a choice',
  superseded: 'Superseded',
};

export const acknowledgementFields = {
  name: field.text('Name'),
  /** Null for a worker with no account, who acknowledges on a member's phone. */
  memberId: field.member('Member').optional(),
};

const fields = {
  projectId: field.project(),
  activity: field.text('Activity').fixed(),
  /** Raised where it would not be above the activity's last version. */
  version: field
    .count('Version', 9999)
    .orElse(() => 1)
    .fixed(),
  fileId: field.file('PDF', 'pdf').fixed(),
  /** Shared by its versions, however their activity is worded. Without it, the activity says which they are. */
  seriesId: field.key('Series').fixed().sparse(),
  /** The ids of the versions that its author took to be in force. Null stands for whichever is. */
  supersedes: field
    .list(field.key('Supersedes'), { max: 1000 })
    .optional()
    .addedLater(),
  status: field
    .choice('Status', SWMS_STATUSES)
    .orElse(() => 'current')
    .serverSet(),
  acknowledgements: field.log('Acknowledgements', acknowledgementFields),
};

/** One version of a safe work method statement. */
export type Swms = RecordOf<typeof fields>;

type Named = Pick<Swms, 'projectId' | 'activity' | 'seriesId'>;

export const seriesOf = ({ projectId, activity, seriesId }: Named): string =>
  seriesId ?? derivedId(projectId, looseName(activity));

/** Every version of a SWMS, or of the one that now goes by this activity. Those in force come first. */
export async function swmsVersions(
  reader: RecordReader,
  named: Omit<Named, 'seriesId'> & { seriesId?: string },
): Promise<Swms[]> {
  const { projectId, activity, seriesId } = named;
  const all = await reader.list(swmsType, { projectId });
  const rank = ({ status }: Swms) => Number(status === 'superseded');
  all.sort((a, b) => rank(a) - rank(b) || b.version - a.version);
  const namesake = all.find(
    one => looseName(one.activity) === looseName(activity),
  );
  const series = seriesId ?? (namesake && seriesOf(namesake));
  return all.filter(one => seriesOf(one) === series);
}

export const swmsType = defineRecord(fields, {
  table: 'swms',
  noun: 'SWMS',
  title: swms => `${swms.activity}, version ${swms.version}`,
  writers: STAFF,
  withdrawable: true,
  grants: {
    subcontractor: {
      reads: (swms, { memberId }) => ({
        ...swms,
        acknowledgements: swms.acknowledgements.filter(
          entry => entry.memberId === memberId,
        ),
      }),
      changes: ({ acknowledgements = [], ...rest }, { memberId }) =>
        Object.keys(rest).length === 0 &&
        acknowledgements.every(entry => entry.memberId === memberId),
    },
  },
  // An acknowledgement that brings no id takes one from the change.
  expand: (payload, changeId) =>
    Array.isArray(payload.acknowledgements)
      ? {
          ...payload,
          acknowledgements: payload.acknowledgements.map(
            (entry: unknown, index) =>
              isBag(entry) ? { id: `${changeId}.${index}`, ...entry } : entry,
          ),
        }
      : payload,
  async rules(swms, { before, actor, reader, put }): Promise<Swms> {
    const added = swms.acknowledgements.slice(before?.acknowledgements.length);
    if (added.some(({ memberId }) => memberId && memberId !== actor.memberId)) {
      throw refuse.notAllowed(
        'A member acknowledges a SWMS from their own account.',
      );
    }
    const earlier = before?.acknowledgements ?? [];
    const distinct = distinctAcknowledgements(swms.acknowledgements);
    const acknowledgements = [
      ...earlier,
      ...added.filter(one => distinct.includes(one)),
    ];
    const moved = !!before && !!before.withdrawn !== !!swms.withdrawn;
    if (before && !moved && sameValue(before.supersedes, swms.supersedes)) {
      return { ...swms, acknowledgements };
    }
    const others = (
      await swmsVersions(
        reader,
        before ? { ...swms, seriesId: seriesOf(swms) } : swms,
      )
    ).filter(({ id }) => id !== swms.id);
    const [sibling] = others;
    const { placed, changed } = moved
      ? afterWithdrawal(swms, others)
      : placeVersion({ ...swms, acknowledgements }, others, !before);
    changed.forEach(other => put(swmsType, other));
    return sibling && !before
      ? { ...placed, seriesId: seriesOf(sibling) }
      : placed;
  },
  diary: swms => [
    {
      key: 'issued',
      kind: 'swmsIssued',
      at: swms.createdAt,
      by: swms.createdBy,
      describe: () => ({ title: 'SWMS issued', detail: swms.activity }),
    },
  ],
});
