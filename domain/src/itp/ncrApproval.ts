import { refuse } from '../errors';
import {
  canonicalJson,
  derivedId,
  Field,
  field,
  type RuleContext,
  type SiteRecord,
  type ValuesOf,
} from '../records';
import type { FailsKnown } from './failsKnown';

export const DISPOSITIONS = {
  rework: 'Rework',
  repair: 'Repair',
  use_as_is: 'Use as is',
  reject: 'Reject',
};

export type Disposition = keyof typeof DISPOSITIONS;

const linkFields = {
  requestId: field.key('Request').bookkeeping(),
  party: field.text('Party'),
  /** Whether the decision's note is conditions, which the lot is then held to. */
  conditional: field.flag('With conditions'),
  /** Null where a member shared the link. */
  mailedTo: field.email('Link mailed to').optional(),
  sharedBy: field.member('Link shared by').optional(),
};

export const ncrDecisionFields = {
  id: field.key(),
  name: field.text('Name'),
  company: field.note('Company', { long: false }),
  approved: field.flag('Approved'),
  note: field.note('Note'),
  at: new Field({ ...field.instant('Time').is, required: false }),
  /** The member whose account sent it. Null for an answer by link. */
  by: field.member('By').optional(),
  link: field.group('By link', linkFields).optional(),
  signatureImageId: field.file('Signature', 'signature'),
  /** The `ncrFingerprint` of what they were shown. */
  covers: field.key('Fingerprint').optional(),
};

/** Someone's signed approval of an NCR's disposition, or their refusal. */
export type NcrDecision = ValuesOf<typeof ncrDecisionFields>;

/** They only add up. */
export const ncrDecisionsField = field
  .list(field.group('Decisions', ncrDecisionFields), { max: 200 })
  .mergedBy<Partial<NcrDecision>[]>((current = [], incoming, { origin }) => [
    ...current,
    ...incoming
      .filter(one => !current.some(({ id }) => id === one.id))
      .map(one => ({ at: origin.at, ...one }) as NcrDecision),
  ])
  .bookkeeping();

/** What an approver decides on. */
export interface NcrTerms {
  description: string;
  cause: string;
  disposition: Disposition | null;
  proposal: string;
  failsKnown: FailsKnown | null;
}

export interface Decided extends NcrTerms, Pick<SiteRecord, 'createdBy'> {
  decisions: NcrDecision[];
}

const FINGERPRINTS = '0c6f7d52-3b1e-4a0f-8f57-6d1b9a3e5c24';

export const ncrFingerprint = (ncr: NcrTerms): string =>
  derivedId(
    FINGERPRINTS,
    canonicalJson([
      ncr.description,
      ncr.cause,
      ncr.disposition,
      ncr.proposal,
      ncr.failsKnown ?? {},
    ]),
  );

/** Whether there is something to approve. */
export const isProposed = ({ cause, disposition }: NcrTerms): boolean =>
  !!disposition && /\S/.test(cause);

/** These leave work in place that differs from what was specified. */
export const needsAnotherApprover = ({ disposition }: NcrTerms): boolean =>
  disposition === 'repair' || disposition === 'use_as_is';

/** Each decider's last word on the NCR as it now reads. */
export function standingDecisions(ncr: Decided): NcrDecision[] {
  const fingerprint = ncrFingerprint(ncr);
  const onThese = ncr.decisions.filter(one => one.covers === fingerprint);
  const whose = ({ by, link }: NcrDecision) =>
    by ?? link?.mailedTo ?? `shared with ${link?.party}`;
  return [...new Map(onThese.map(one => [whose(one), one])).values()];
}

const mayApprove = (ncr: Decided, { by }: NcrDecision) =>
  !needsAnotherApprover(ncr) || by !== ncr.createdBy;

/** Nobody's approval overrules another's refusal: they must change their mind, or the NCR must change. */
export function isApproved(ncr: Decided): boolean {
  const standing = standingDecisions(ncr);
  return (
    isProposed(ncr) &&
    standing.every(one => one.approved) &&
    standing.some(one => mayApprove(ncr, one))
  );
}

/** Says who gave each new decision, whatever it claimed, and refuses one that its sender may not give. */
export function witnessDecisions<R extends Decided & { locked: boolean }>(
  ncr: R,
  { before, actor, receipt }: RuleContext<R>,
): R {
  const held = before?.decisions ?? [];
  const added = ncr.decisions.slice(held.length);
  if (ncr.locked && added[0]) {
    // A closing repeats the decisions that its signer saw, for a server that a restore has set back.
    const known = { ...ncr, decisions: held };
    if (!receipt?.first && !isApproved(known)) {
      throw refuse.waitingFor('the approval that this NCR was closed on');
    }
    return receipt?.first ? ncr : known;
  }
  const byLink = actor.role === 'linkHolder';
  const witnessed = added.map(given => {
    const one = {
      ...given,
      by: byLink ? null : actor.memberId,
      link: byLink ? given.link : null,
      covers: given.covers ?? ncrFingerprint(ncr),
    };
    if (!one.approved && !one.note.trim()) {
      throw refuse.invalid('Refusing an NCR’s disposition needs a reason.');
    }
    // One given for other terms is kept, and counts for nothing.
    const counts = one.covers === ncrFingerprint(ncr);
    if (counts && !isProposed(ncr)) {
      throw refuse.invalid('Give the cause and the disposition first.');
    }
    if (counts && one.approved && !mayApprove(ncr, one)) {
      throw refuse.notAllowed(
        'Repair and Use as is need an approver other than the NCR’s author.',
      );
    }
    return one;
  });
  return { ...ncr, decisions: [...held, ...witnessed] };
}
