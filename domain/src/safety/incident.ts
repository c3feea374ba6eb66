import { refuse } from '../errors';
import {
  defineRecord,
  field,
  STAFF,
  statusLogField,
  type DiaryEvent,
  type Merge,
  type RecordOf,
  type Slot,
  type StatusChange,
} from '../records';

export const INCIDENT_TYPES = {
  injury: 'Injury',
  near_miss: 'Near miss',
  property_damage: 'Property damage',
  environmental: 'Environmental',
};

export const INCIDENT_STATUSES = {
  reported: 'Reported',
  investigating: 'Investigating',
  closed: 'Closed',
};

export type IncidentStatus = keyof typeof INCIDENT_STATUSES;

const ORDER = Object.keys(INCIDENT_STATUSES) as IncidentStatus[];

export const nextIncidentStatus = (
  status: IncidentStatus,
): IncidentStatus | undefined => ORDER[ORDER.indexOf(status) + 1];

interface Logged {
  history: StatusChange<IncidentStatus>[];
}

const STATUS_SLOT: Slot<IncidentStatus> = {
  path: 'status',
  label: 'Status',
  asUpdate: status => ({ status }),
  holds: () => true,
};

/** A step that another device has already taken moves nothing. */
function mergeStatus(
  current: IncidentStatus | undefined,
  incoming: IncidentStatus,
  merge: Merge,
): IncidentStatus {
  const behind = current && ORDER.indexOf(incoming) <= ORDER.indexOf(current);
  if (behind && (incoming === current || merge.unseen('status'))) {
    // Once it has been reopened, this may be a reopening that has met a later closing.
    const { history = [] } = merge.record as Partial<Logged>;
    return history.filter(({ status }) => status === 'closed').length > 1
      ? merge.value(STATUS_SLOT, current, incoming)
      : current;
  }
  merge.touch('status');
  return incoming;
}

const fields = {
  projectId: field.project(),
  occurredAt: field.instant('Date and time', { happened: true }),
  type: field.choice('Type', INCIDENT_TYPES),
  description: field.text('Description', { long: true }),
  people: field.note('People involved'),
  actions: field.note('Immediate actions'),
  /** What the investigation found, and what will stop it happening again. */
  findings: field.note('Findings').addedLater(),
  photoIds: field.files('Photos', 'photo'),
  status: field
    .choice('Status', INCIDENT_STATUSES)
    .orElse(() => 'reported')
    .mergedBy(mergeStatus),
  reportedBy: field.member('Reported by').serverSet(),
  investigatedBy: field.member('Investigated by').optional().serverSet(),
  investigatedAt: field.instant('Investigation began').optional().serverSet(),
  closedBy: field.member('Closed by').optional().serverSet(),
  closedAt: field.instant('Closed').optional().serverSet(),
  history: statusLogField(INCIDENT_STATUSES).sparse(),
};

export type Incident = RecordOf<typeof fields>;

/** Each status that it has had. One that stored format 1 holds has no log, and was never reopened. */
export const incidentSteps = (incident: Incident): Logged['history'] =>
  incident.history ??
  (
    [
      ['reported', incident.createdAt, incident.reportedBy],
      ['investigating', incident.investigatedAt, incident.investigatedBy],
      ['closed', incident.closedAt, incident.closedBy],
    ] as const
  ).flatMap(([status, at, by]) => (at && by ? [{ status, at, by }] : []));

function incidentEvents(incident: Incident): DiaryEvent[] {
  const { description: detail } = incident;
  const saying = (words: string) => () => ({
    title: `${words}: ${INCIDENT_TYPES[incident.type]}`,
    detail,
  });
  const occurred = {
    key: 'occurred',
    kind: 'incident',
    at: incident.occurredAt,
    by: incident.reportedBy,
    enteredAt: incident.createdAt,
    photoIds: incident.photoIds,
    describe: saying('Incident'),
  };
  const steps = incidentSteps(incident);
  const firstClosed = steps.findIndex(({ status }) => status === 'closed');
  const sinceThen = firstClosed < 0 ? [] : steps.slice(firstClosed);
  return [
    occurred,
    ...sinceThen.map(({ status, at, by }, index) => ({
      key: index === 0 ? 'closed' : `${status} ${index}`,
      at,
      by,
      ...(status === 'closed'
        ? { kind: 'incidentClosed', describe: saying('Incident closed') }
        : { kind: 'incidentReopened', describe: saying('Incident reopened') }),
    })),
  ];
}

/** What taking the step from one status to another records. */
function stepped(
  from: IncidentStatus,
  to: IncidentStatus,
  by: string,
  at: string,
) {
  if (from === 'closed' && to === 'investigating') {
    return { closedBy: null, closedAt: null };
  }
  if (to !== nextIncidentStatus(from)) {
    throw refuse.invalid(
      `An incident cannot go from ${INCIDENT_STATUSES[from]} to ${INCIDENT_STATUSES[to]}.`,
    );
  }
  return to === 'closed'
    ? { closedBy: by, closedAt: at }
    : { investigatedBy: by, investigatedAt: at };
}

export const incidentType = defineRecord(fields, {
  table: 'incident',
  noun: 'incident',
  title: incident => INCIDENT_TYPES[incident.type],
  writers: STAFF,
  withdrawable: true,
  isClosed: incident => incident.status === 'closed',
  adminReopens: () => ({ status: 'investigating' as const }),
  rules(merged, { before, actor, at }) {
    const incident = { ...merged, reportedBy: merged.createdBy };
    const [from, to] = [before?.status ?? 'reported', incident.status];
    if (from === to) {
      return incident;
    }
    const step = { status: to, at, by: actor.memberId };
    return {
      ...incident,
      ...stepped(from, to, step.by, at),
      history: [...incidentSteps(before ?? incident), step],
    };
  },
  diary: incidentEvents,
});
