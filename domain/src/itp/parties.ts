import { Field, field, type ValuesOf } from '../records';

export const MOST_PARTIES = 10;

const partyFields = {
  name: field.text('Party'),
  doesWork: field.flag('Does the work'),
  us: field.flag('Is us'),
};

/** A firm or role that takes part in a plan. One that is neither us nor does the work is outside. */
export type Party = ValuesOf<typeof partyFields>;

const parties = field.list(field.group('Parties', partyFields), {
  max: MOST_PARTIES,
}).is;

/** Points and countersignatures name their party, so no two share a name. */
export const partiesField = new Field<Party[]>({
  ...parties,
  schema: parties.schema.custom((all: Party[], helpers) =>
    new Set(all.map(party => party.name)).size === all.length
      ? all
      : helpers.message({ custom: 'Two parties have the same name' }),
  ),
});

/** "Sample Walls (does the work)" */
export const partyText = ({ name, doesWork }: Party): string =>
  doesWork ? `${name} (does the work)` : name;

export const POINT_CODES = {
  H: 'Hold',
  W: 'Witness',
  R: 'Review',
  S: 'Surveillance',
};

export type PointCode = keyof typeof POINT_CODES;

const pointFields = {
  /** A party's name. Empty where the plan marks the point and names nobody. */
  party: field.note('Party', { long: false }),
  codes: field.list(field.choice('Point', POINT_CODES), { min: 1, max: 4 }),
};

/** What one party does at one item. */
export type ItemPoint = ValuesOf<typeof pointFields>;

export const pointsField = field.list(field.group('Points', pointFields), {
  max: MOST_PARTIES + 1,
});

interface Pointed {
  points?: readonly ItemPoint[] | undefined;
}

/** What it takes to sign a stage. */
export interface SigningTerms {
  holdPoint: boolean;
  witnessPoint: boolean;
  countersigners: string[];
}

/** "Engineer: Hold, Review", or "Hold" where nobody is named. */
export const pointText = ({ party, codes }: ItemPoint): string =>
  [party, codes.map(code => POINT_CODES[code]).join(', ')]
    .filter(Boolean)
    .join(': ');

/** Who has this code on any of these items, each once. */
export const partiesWith = (code: PointCode, items: readonly Pointed[]) => [
  ...new Set(
    items
      .flatMap(item => item.points ?? [])
      .filter(point => point.codes.includes(code))
      .map(point => point.party),
  ),
];

/**
 * What these items' points ask of their stage. Anyone's H makes it a hold point, and
 * otherwise anyone's W a witness point. Each outside party that holds an item countersigns.
 */
export function termsOfPoints(
  items: readonly Pointed[],
  all: readonly Party[],
): SigningTerms {
  const holders = partiesWith('H', items);
  const inside = all.filter(one => one.us || one.doesWork).map(one => one.name);
  const inOrder = new Set([...all.map(one => one.name), ...holders]);
  return {
    holdPoint: holders.length > 0,
    witnessPoint: holders.length === 0 && partiesWith('W', items).length > 0,
    countersigners: [...inOrder].filter(
      name => name && holders.includes(name) && !inside.includes(name),
    ),
  };
}

/** A stage with what its points ask added to its own terms. Every saved template's stages have been through this. */
export function withPoints<S extends SigningTerms & { items: Pointed[] }>(
  stage: S,
  all: readonly Party[],
): S {
  if (!stage.items.some(item => item.points?.length)) {
    return stage;
  }
  const asked = termsOfPoints(stage.items, all);
  const holdPoint = stage.holdPoint || asked.holdPoint;
  return {
    ...stage,
    holdPoint,
    witnessPoint: !holdPoint && (stage.witnessPoint || asked.witnessPoint),
    countersigners: [
      ...new Set([...asked.countersigners, ...stage.countersigners]),
    ],
  };
}

/** A stage with only the terms that its points do not account for, so that an edit of the points can take theirs away. */
export function withoutPoints<S extends SigningTerms & { items: Pointed[] }>(
  stage: S,
  all: readonly Party[],
): S {
  const asked = termsOfPoints(stage.items, all);
  return {
    ...stage,
    holdPoint: stage.holdPoint && !asked.holdPoint,
    witnessPoint: stage.witnessPoint && !asked.witnessPoint,
    countersigners: stage.countersigners.filter(
      name => !asked.countersigners.includes(name),
    ),
  };
}
