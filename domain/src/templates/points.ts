import {
  POINT_CODES,
  termsOfPoints,
  withoutPoints,
  withPoints,
  type Party,
  type ChecklistItem,
  type ItemPoint,
  type PointCode,
  type Stage,
} from '../itp';
import {
  pointOfStage,
  withPoint,
  type StagePoint,
  type TemplateWording,
} from './blanks';

export const ALL_CODES = Object.keys(POINT_CODES) as PointCode[];

/** One point for each party that has any code. */
export function mergedPoints(points: readonly ItemPoint[]): ItemPoint[] {
  const byParty = new Map<string, PointCode[]>();
  for (const { party, codes } of points) {
    byParty.set(party, [...new Set([...(byParty.get(party) ?? []), ...codes])]);
  }
  return [...byParty]
    .map(([party, codes]) => ({
      party,
      codes: ALL_CODES.filter(code => codes.includes(code)),
    }))
    .filter(point => point.codes.length > 0);
}

export function withItemPoints(
  { points: _, ...item }: ChecklistItem,
  points: readonly ItemPoint[],
): ChecklistItem {
  const merged = mergedPoints(points);
  return merged.length > 0 ? { ...item, points: merged } : item;
}

/** Rewrites the points of each item that has any. */
export const mapPoints = (
  stage: Stage,
  change: (point: ItemPoint) => ItemPoint,
): Stage =>
  stage.items.some(item => item.points)
    ? {
        ...stage,
        items: stage.items.map(item =>
          item.points ? withItemPoints(item, item.points.map(change)) : item,
        ),
      }
    : stage;

/** The least that a stage can be, given the points of the parties that its items name. */
export function leastPoint({ items }: Stage): StagePoint {
  const named = items.map(({ points }) => ({
    points: points?.filter(point => point.party),
  }));
  return pointOfStage(termsOfPoints(named, []));
}

const OVERRULED: Record<StagePoint, PointCode[]> = {
  hold: [],
  witness: ['H'],
  none: ['H', 'W'],
};

/** Makes a stage a hold point, a witness point or neither. Stronger points that name nobody come off its items. */
export const withChosenPoint = (stage: Stage, point: StagePoint): Stage =>
  mapPoints(withPoint(stage, point), ({ party, codes }) => ({
    party,
    codes: codes.filter(code => party || !OVERRULED[point].includes(code)),
  }));

/** Edits a stage so that what it takes to sign follows its items' points. */
export const editedStage = (
  stage: Stage,
  parties: readonly Party[],
  edit: (own: Stage) => Stage,
): Stage => withPoints(edit(withoutPoints(stage, parties)), parties);

/** Adds a party, changes the one that `was` so named, or with null removes it and its points. Only one party is us. */
export function withParty(
  { parties: before, stages }: TemplateWording,
  was: string | undefined,
  party: Party | null,
): Pick<TemplateWording, 'parties' | 'stages'> {
  const parties = [
    ...before.flatMap(one =>
      one.name === was ? (party ?? []) : { ...one, us: one.us && !party?.us },
    ),
    ...(was === undefined && party ? [party] : []),
  ];
  const follow = (stage: Stage) => ({
    ...mapPoints(stage, point =>
      point.party === was
        ? { party: party?.name ?? '', codes: party ? point.codes : [] }
        : point,
    ),
    countersigners: [
      ...new Set(
        stage.countersigners.flatMap(name =>
          name === was ? (party?.name ?? []) : name,
        ),
      ),
    ],
  });
  return {
    parties,
    stages: stages.map(stage =>
      withPoints(follow(withoutPoints(stage, before)), parties),
    ),
  };
}

/** "Does the work", "Us", "Us, and does the work" or "Outside". */
export function partyRole({ us, doesWork }: Party): string {
  if (us) {
    return doesWork ? 'Us, and does the work' : 'Us';
  }
  return doesWork ? 'Does the work' : 'Outside';
}
