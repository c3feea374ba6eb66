import { refuse } from '../errors';
import {
  canonicalJson,
  derivedId,
  field,
  type Field,
  type SiteRecord,
  type Sparse,
  type ValuesOf,
} from '../records';
import type { Stage } from './checklist';
import { filledDetailsField, type FilledDetail } from './lotDetails';
import { linkWayFields } from './releaseAnswer';
import { isRecorded, type ItemResult } from './results';

export const countersignatureFields = {
  id: field.key(),
  /** Whom they sign as: one of the stage's `countersigners`, or anyone else. */
  party: field.text('Signing as'),
  name: field.text('Name'),
  company: field.text('Company'),
  role: field.text('Role'),
  registration: field.note('Registration number', { long: false }),
  signedAt: field.instant('Countersigned'),
  signatureImageId: field.file('Signature', 'signature').optional(),
  /** In place of a signature. */
  certificateId: field.file('Certificate', 'pdf', 'photo').optional(),
  /** The `resultsFingerprint` of what they were shown. */
  covers: field.key('Results fingerprint').optional().bookkeeping(),
  /** The lot details that they were shown or, if none are given, that the ITP had when this arrived. */
  details: filledDetailsField.sparse().bookkeeping(),
  /** Set where it was given by a link. `signedAt` is then the server's time. */
  link: field
    .group('By link', {
      requestId: field.key('Request'),
      ...linkWayFields,
      conditions: field.note('Conditions'),
    })
    .sparse(),
};

export type Countersignature = Sparse<ValuesOf<typeof countersignatureFields>>;

const countersignatureField: Field<Countersignature> = field.group(
  'Countersignatures',
  countersignatureFields,
);

export const countersignatureList = field.list(countersignatureField, {
  max: 20,
});

/** They add up, even under a signature that had not seen one. One person's newer replaces their older. */
export const countersignaturesField = countersignatureList
  .withdrawable()
  .mergedBy<Countersignature[]>((current = [], incoming) => [
    ...new Map(
      [...current, ...incoming].map(one => [
        JSON.stringify([one.party, one.name]),
        one,
      ]),
    ).values(),
  ]);

const FINGERPRINTS = '5b0f1c1e-6f0a-4c57-9d53-0d5f0e7c2a41';

/** The same for results that read the same, whoever entered them and in whatever order. */
export const resultsFingerprint = (results: readonly ItemResult[]): string =>
  derivedId(
    FINGERPRINTS,
    canonicalJson(
      results
        .filter(isRecorded)
        .map(({ itemId, outcome, reading, note, photoIds, rows = [] }) =>
          JSON.stringify([
            itemId,
            outcome,
            reading,
            note,
            [...photoIds].sort(),
            ...rows
              .map(({ id, cells }) => [id, ...cells.map(canonicalJson).sort()])
              .sort(),
          ]),
        )
        .sort(),
    ),
  );

export const missingCountersigners = (
  stage: Stage,
  countersignatures: readonly Countersignature[] = [],
): string[] =>
  stage.countersigners.filter(
    party => !countersignatures.some(one => one.party === party),
  );

export interface Countersigned extends Pick<
  SiteRecord,
  'edits' | 'withdrawnParts'
> {
  results: ItemResult[];
  countersignatures: Countersignature[];
  clearedCountersignatures: Countersignature[];
}

/** Fixes each countersignature's lot details when it first arrives. Sending it again does not change them. */
export function withDetailsShown(
  countersignatures: readonly Countersignature[],
  before: Countersigned | undefined,
  current: FilledDetail[],
): Countersignature[] {
  const held = [
    ...(before?.countersignatures ?? []),
    ...(before?.clearedCountersignatures ?? []),
  ];
  return countersignatures.map(({ details: sent, ...one }) => {
    const first = held.find(({ id }) => id === one.id);
    const details = first ? first.details : (sent ?? current);
    return details?.[0] ? { ...one, details } : one;
  });
}

/** Leaves standing only the countersignatures given for these very results, and sets the rest aside. */
export function settleCountersignatures<R extends Countersigned>(
  merged: R,
  before: R | undefined,
): R {
  const earlier = (before?.countersignatures ?? []).filter(
    one => !merged.withdrawnParts?.some(({ id }) => id === one.id),
  );
  if (merged.countersignatures.length + earlier.length === 0) {
    return merged;
  }
  const fingerprint = resultsFingerprint(merged.results);
  const given = merged.countersignatures.map(one => {
    if (!one.signatureImageId === !one.certificateId) {
      throw refuse.invalid(
        'A countersignature takes either a signatureImageId or a certificateId.',
      );
    }
    return { ...one, covers: one.covers ?? fingerprint };
  });
  const standing = given.filter(one => one.covers === fingerprint);
  const cleared = new Map(
    [...merged.clearedCountersignatures, ...earlier, ...given].map(one => [
      one.id,
      one,
    ]),
  );
  standing.forEach(one => cleared.delete(one.id));
  return {
    ...merged,
    countersignatures: standing,
    clearedCountersignatures: [...cleared.values()],
  };
}
