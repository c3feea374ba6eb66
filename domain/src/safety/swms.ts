import { refuse } from '../errors';
import {
  defineRecord,
  derivedId,
  field,
  isBag,
  type RecordOf,
  type RecordReader,
} from '../records';
import { restorationsIn } from '../restores';
import { looseName } from './looseName';

export const SWMS_STATUSES = { current: 'Current', superseded: 'Superseded' };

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
  status: field
    .choice('Status', SWMS_STATUSES)
    .orElse(() => 'current')
    .serverSet(),
  acknowledgements: field.log('Acknowledgements', acknowledgementFields),
};

/** One version of a safe work method statement. A project's versions of it share their activity. */
export type Swms = RecordOf<typeof fields>;

type Activity = Pick<Swms, 'projectId' | 'activity'>;

const activityKey = ({ projectId, activity }: Activity) =>
  derivedId(projectId, looseName(activity));

/** Every version for an activity, the current one first. */
export async function swmsVersions(
  reader: RecordReader,
  activity: Activity,
): Promise<Swms[]> {
  const by = { activity: activityKey(activity) };
  const versions = await reader.list(swmsType, { by });
  const rank = ({ status }: Swms) => Number(status === 'superseded');
  return versions.sort((a, b) => rank(a) - rank(b) || b.version - a.version);
}

/** After a restore, devices resend in any order, so a version can arrive after the one that superseded it. */
async function isOvertaken(swms: Swms, current: Swms, reader: RecordReader) {
  return (
    swms.version <= current.version &&
    swms.createdAt < current.createdAt &&
    (await restorationsIn(reader)).some(
      restore => swms.createdAt < restore.createdAt,
    )
  );
}

export const swmsType = defineRecord(fields, {
  table: 'swms',
  noun: 'SWMS',
  title: swms => `${swms.activity}, version ${swms.version}`,
  writers: ['admin', 'member', 'subcontractor'],
  allows: ({ role, memberId }, before, { acknowledgements = [], ...rest }) =>
    role !== 'subcontractor' ||
    (before !== undefined &&
      Object.keys(rest).length === 0 &&
      acknowledgements.every(entry => entry.memberId === memberId)),
  forSubcontractor: (swms, { memberId, projectIds }) =>
    projectIds.has(swms.projectId)
      ? {
          ...swms,
          acknowledgements: swms.acknowledgements.filter(
            entry => entry.memberId === memberId,
          ),
        }
      : undefined,
  indexes: { activity: activityKey },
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
    if (before) {
      return swms;
    }
    const [last] = await swmsVersions(reader, swms);
    const version = Math.max(swms.version, (last?.version ?? 0) + 1);
    if (!last) {
      return { ...swms, version };
    }
    if (await isOvertaken(swms, last, reader)) {
      return { ...swms, status: 'superseded' };
    }
    put(swmsType, { ...last, status: 'superseded' });
    return { ...swms, version, acknowledgements: [] };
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
