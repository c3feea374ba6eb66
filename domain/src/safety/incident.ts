import { refuse } from '../errors';
import {
  defineRecord,
  field,
  STAFF,
  type DiaryEvent,
  type Merge,
  type RecordOf,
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

/** A step that another device has already taken moves nothing. */
function mergeStatus(
  current: IncidentStatus | undefined,
  incoming: IncidentStatus,
  merge: Merge,
): IncidentStatus {
  const behind = current && ORDER.indexOf(incoming) <= ORDER.indexOf(current);
  if (behind && (incoming === current || merge.unseen('status'))) {
    return current;
  }
  if (merge.outOfTurn && current === 'reported' && incoming === 'closed') {
    throw refuse.waitingFor('the investigation to begin');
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
};

export type Incident = RecordOf<typeof fields>;

function incidentEvents(incident: Incident): DiaryEvent[] {
  const { closedAt, closedBy, description: detail } = incident;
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
  return closedAt
    ? [
        occurred,
        {
          key: 'closed',
          kind: 'incidentClosed',
          at: closedAt,
          by: closedBy,
          describe: saying('Incident closed'),
        },
      ]
    : [occurred];
}

export const incidentType = defineRecord(fields, {
  table: 'incident',
  noun: 'incident',
  title: incident => INCIDENT_TYPES[incident.type],
  writers: STAFF,
  rules(merged, { before, actor, at }) {
    const incident = { ...merged, reportedBy: merged.createdBy };
    const [from, to] = [before?.status ?? 'reported', incident.status];
    if (from === to) {
      return incident;
    }
    if (to !== nextIncidentStatus(from)) {
      throw refuse.invalid(
        `An incident cannot go from ${INCIDENT_STATUSES[from]} to ${INCIDENT_STATUSES[to]}.`,
      );
    }
    return to === 'closed'
      ? { ...incident, closedBy: actor.memberId, closedAt: at }
      : { ...incident, investigatedBy: actor.memberId, investigatedAt: at };
  },
  diary: incidentEvents,
});
