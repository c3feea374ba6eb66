import {
  planOf,
  withoutPoints,
  withPoints,
  type ChecklistItem,
  type Stage,
} from '../../itp';
import { LIMITS } from '../../records';
import { pointOfStage, type StagePoint, type TemplateWording } from '../blanks';
import { joinedStages, splitStage } from '../editing';
import { withChosenPoint } from '../points';
import type { ImportedTemplate } from './buildTemplate';

/** What the admin said in the preview. Items keep their ids when columns change, so these stay good. */
export interface ImportChoices {
  /** Which party is us: null for none, and undefined until it is said. */
  us?: string | null;
  /** By an item's id: whether a stage starts with it, where the import had it otherwise. */
  starts: Readonly<Record<string, boolean>>;
  /** By a stage's id. */
  points: Readonly<Record<string, StagePoint>>;
  /** The items whose suggested limits are accepted. */
  limits: ReadonlySet<string>;
  /** The lot details that are not wanted. */
  dropped: ReadonlySet<string>;
}

export const NO_CHOICES: ImportChoices = {
  starts: {},
  points: {},
  limits: new Set(),
  dropped: new Set(),
};

const stageIdAt = (item: ChecklistItem) => `stage-${item.id}`;

/** A point that was chosen for the whole goes with the later part. */
export function splitAt(
  choices: ImportChoices,
  stage: Stage,
  item: ChecklistItem,
): ImportChoices {
  const { [stage.id]: chosen, ...points } = choices.points;
  return {
    ...choices,
    starts: { ...choices.starts, [item.id]: true },
    points: chosen ? { ...points, [stageIdAt(item)]: chosen } : points,
  };
}

/** The whole is the stronger point of the two, whatever was chosen for either. */
export const joinedTo = (
  choices: ImportChoices,
  above: Stage,
  stage: Stage,
): ImportChoices => ({
  ...choices,
  starts: { ...choices.starts, [stage.items[0]?.id ?? '']: false },
  points:
    (choices.points[above.id] ?? choices.points[stage.id])
      ? {
          ...choices.points,
          [above.id]: pointOfStage(joinedStages(above, stage)),
        }
      : choices.points,
});

function recut(stages: Stage[], starts: ImportChoices['starts']): Stage[] {
  const cut: Stage[] = [];
  for (const whole of stages) {
    let rest = whole;
    const above = cut.at(-1);
    if (
      above &&
      starts[whole.items[0]?.id ?? ''] === false &&
      above.items.length + whole.items.length <= LIMITS.stageItems
    ) {
      cut.pop();
      rest = joinedStages(above, whole);
    }
    for (const item of whole.items.slice(1).filter(one => starts[one.id])) {
      const [first, second] = splitStage(rest, rest.items.indexOf(item));
      cut.push(first);
      rest = { ...second, id: stageIdAt(item) };
    }
    cut.push(rest);
  }
  return cut;
}

/** The template that an import is saved as. */
export function chosenWording(
  imported: ImportedTemplate,
  { us, starts, points, limits, dropped }: ImportChoices,
): TemplateWording {
  const parties = imported.parties.map(one => ({
    ...one,
    us: one.name === us,
  }));
  const own = imported.stages.map(stage => ({
    ...withoutPoints(stage, imported.parties),
    items: stage.items.map(item => {
      const measurement =
        limits.has(item.id) && imported.suggestions.get(item.id);
      return measurement ? { ...item, measurement } : item;
    }),
  }));
  return {
    ...planOf(imported),
    name: imported.name,
    parties,
    details: imported.details.filter(detail => !dropped.has(detail.label)),
    stages: recut(own, starts).map(stage => {
      const point = points[stage.id];
      return withPoints(point ? withChosenPoint(stage, point) : stage, parties);
    }),
  };
}
