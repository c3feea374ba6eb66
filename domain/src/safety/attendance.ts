import { refuse } from '../errors';
import {
  defineRecord,
  field,
  onlyFields,
  STAFF,
  type RecordOf,
} from '../records';
import { workerFields } from './inductionPass';

const fields = {
  projectId: field.project(),
  personName: workerFields.personName.fixed(),
  company: workerFields.company.fixed(),
  phone: workerFields.phone.fixed(),
  passId: field.ref('Pass', 'inductionPass').optional().fixed(),
  inductionId: field.ref('Induction', 'induction').fixed(),
  wordingId: field.ref('Wording signed', 'inductionWording').optional().fixed(),
  inductedAt: field.instant('Inducted').fixed(),
  signInAt: field.instant('Signed in').fixed(),
  /** Where two devices both sign someone out, the earlier time stands. */
  signOutAt: field
    .instant('Signed out')
    .optional()
    .mergedBy<string | null>((current, incoming) =>
      current && (!incoming || current < incoming) ? current : incoming,
    ),
  /** It began with the induction being taken again, so its details replace those of the day's earlier visits. */
  renewsPass: field.flag('Inducted again').fixed().sparse(),
  /** The later of two sign-outs. It ends a visit that began between them, of which its device knew nothing. */
  laterSignOutAt: field
    .instant('Signed out again')
    .sparse()
    .mergedBy<string | undefined>((current, incoming, { record }) => {
      const times = new Set([record.signOutAt, current, incoming]);
      return [...times]
        .filter(at => typeof at === 'string')
        .sort()
        .slice(1)
        .at(-1);
    }),
  /** Staff's word on when they left, each with who gave it and when. */
  statedSignOuts: field
    .log(
      'Sign-outs by staff',
      {
        leftAt: field.instant('Left', { happened: true }),
        /** Its author had seen the worker's own sign-out. */
        corrects: field.flag('Corrects a sign-out'),
      },
      100,
    )
    .addedLater(),
  /** The stated time that stands, or else the sign-out. Release 0.1.0 stored none. */
  leftAt: field.instant('Left site').serverSet().sparse(),
  signatureImageId: field.file('Signature', 'signature').fixed(),
};

/** One visit, from sign-in to sign-out. */
export type SiteAttendance = RecordOf<typeof fields>;

const HOUR = 3_600_000;

export const MOST_VISIT_HOURS = 24;

/** The last that staff stated. A worker's own sign-out stands against one that was made without knowing of it. */
export const standingStatement = ({
  statedSignOuts,
  signOutAt,
}: SiteAttendance) =>
  statedSignOuts.filter(one => one.corrects || !signOutAt).at(-1);

function checkStated({ signInAt, statedSignOuts }: SiteAttendance) {
  for (const { leftAt } of statedSignOuts) {
    if (leftAt < signInAt) {
      throw refuse.invalid('Nobody can leave before they signed in.');
    }
    if (Date.parse(leftAt) - Date.parse(signInAt) > MOST_VISIT_HOURS * HOUR) {
      throw refuse.invalid(
        `One visit is limited to ${MOST_VISIT_HOURS} hours.`,
      );
    }
  }
}

/** A pass's first visit starts at its induction. With no pass, a sign-in within the hour counts as that. */
const followsInduction = ({ passId, inductedAt, signInAt }: SiteAttendance) =>
  Date.parse(signInAt) - Date.parse(inductedAt) <= (passId ? 0 : HOUR);

export const siteAttendanceType = defineRecord(fields, {
  table: 'siteAttendance',
  noun: 'site attendance',
  title: visit => visit.personName,
  writers: STAFF,
  withdrawable: true,
  grants: { visitor: { creates: true, changes: onlyFields('signOutAt') } },
  // The UTC date, so that a change of the site's time zone needs no new index.
  indexes: {
    utcDate: visit => visit.signInAt.slice(0, 10),
    company: visit => visit.company || null,
  },
  expand: (payload, _id, before) =>
    before?.signOutAt &&
    payload.signOutAt &&
    payload.signOutAt !== before.signOutAt
      ? { ...payload, laterSignOutAt: payload.signOutAt }
      : payload,
  rules(visit) {
    if (visit.signOutAt && visit.signOutAt < visit.signInAt) {
      throw refuse.invalid('Signed out cannot be before Signed in.');
    }
    checkStated(visit);
    const leftAt = standingStatement(visit)?.leftAt ?? visit.signOutAt;
    return leftAt ? { ...visit, leftAt } : visit;
  },
  diary(visit) {
    const event = (kind: string, words: string, at: string) => ({
      key: kind,
      kind,
      at,
      by: null,
      describe: () => ({
        title: `${words}: ${visit.personName}`,
        detail: visit.company,
      }),
    });
    const stated = standingStatement(visit);
    return [
      followsInduction(visit) &&
        event('inducted', 'Inducted', visit.inductedAt),
      event('signedIn', 'Signed in', visit.signInAt),
      stated && {
        ...event('signedOutByStaff', 'Signed out by staff', stated.leftAt),
        by: stated.by,
        enteredAt: stated.at,
      },
    ].filter(one => !!one);
  },
});
