import {
  chosenWording,
  joinedTo,
  LIMITS,
  NO_CHOICES,
  replacedAt,
  splitAt,
  templateNameProblem,
  type ColumnRole,
  type ImportChoices,
  type ImportTable,
  type Stage,
  type StagePoint,
} from '@site-records/domain';
import { useEffect, useMemo, useState } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useGo } from '../../../navigation/useGo';
import type { OutlineRow } from '../application/outlineRows';
import { readPlan, type ImportReading } from '../application/readImport';
import { saveTemplate } from '../application/saveTemplate';
import { useOutline } from './useOutline';

export type PreviewTab = 'stages' | 'columns' | 'leftOut' | 'limits';

const NO_STAGES: Stage[] = [];

const toggled = (all: ReadonlySet<string>, some: string[], on: boolean) => {
  const next = new Set(all);
  some.forEach(one => (on ? next.add(one) : next.delete(one)));
  return next;
};

export function useImportPreview(guessed: ImportReading) {
  const device = useDevice();
  const go = useGo();
  const [plan, setPlan] = useState(guessed.plan);
  const [reading, setReading] = useState(guessed);
  const { built, problem } = reading;
  const behind = reading.plan !== plan;
  useEffect(() => {
    let wanted = behind;
    if (wanted) {
      void readPlan(plan).then(next => wanted && setReading(next));
    }
    return () => {
      wanted = false;
    };
  }, [plan, behind]);
  const [tab, setTab] = useState<PreviewTab>(built ? 'stages' : 'columns');
  const [choices, setChoices] = useState(NO_CHOICES);
  const choose = (part: (now: ImportChoices) => Partial<ImportChoices>) =>
    setChoices(now => ({ ...now, ...part(now) }));
  const wording = useMemo(
    () => built && chosenWording(built, choices),
    [built, choices],
  );
  const stages = wording?.stages ?? NO_STAGES;
  const outline = useOutline(stages);

  const [typedName, setName] = useState<string>();
  const name = typedName ?? built?.name ?? '';
  const nameError = built && templateNameProblem(name);

  const possibleHolds = useMemo(
    () =>
      [...(built?.doubts ?? []), ...(built?.leftOut ?? [])].filter(
        row => row.mayBeHold,
      ),
    [built],
  );
  // A change of columns may lose another, which needs its own look.
  const [seenHolds, setSeenHolds] = useState<ReadonlySet<string>>(new Set());
  const holdKeys = possibleHolds.map(({ where, text }) => `${where} ${text}`);
  const holdsSeen = holdKeys.every(key => seenHolds.has(key));

  const suggested = useMemo(
    () =>
      (built?.stages ?? [])
        .flatMap(stage => stage.items)
        .flatMap(item => {
          const limits = built?.suggestions.get(item.id);
          return limits
            ? { item, limits, on: choices.limits.has(item.id) }
            : [];
        }),
    [built, choices.limits],
  );

  const save = useAction(async () => {
    if (behind || !wording || nameError || !holdsSeen) {
      outline.list.listRef.current?.scrollToOffset({ offset: 0 });
      return setTab(built ? 'stages' : 'columns');
    }
    await saveTemplate(device, { ...wording, name: name.trim() });
    go.to('Templates');
  });

  /** Joins a stage to the one above, or starts a stage at an item, where the limits allow. */
  function recutting(row: OutlineRow) {
    const { stage } = row;
    if (row.kind === 'item') {
      const room = row.itemAt > 0 && stages.length < LIMITS.stages;
      return room
        ? () => choose(now => splitAt(now, stage, row.item))
        : undefined;
    }
    const above = stages[row.stageAt - 1];
    return above && above.items.length + stage.items.length <= LIMITS.stageItems
      ? () => choose(now => joinedTo(now, above, stage))
      : undefined;
  }

  return {
    plan,
    /** The plan has changed, and is still being read again. */
    behind,
    problem,
    wording,
    outline,
    doubts: built?.doubts.filter(row => !row.mayBeHold) ?? [],
    leftOut: built?.leftOut ?? [],
    columnsLeftOut: built?.columnsLeftOut ?? [],
    tab,
    setTab,
    name: { value: name, onChange: setName, error: nameError },
    holds: {
      remarks: possibleHolds,
      seen: holdsSeen,
      see() {
        setSeenHolds(toggled(seenHolds, holdKeys, true));
        setTab('leftOut');
      },
    },
    parties: {
      names: wording?.parties.map(party => party.name) ?? [],
      us: choices.us,
      setUs: (us: string | null) => choose(() => ({ us })),
      worker: wording?.parties.find(party => party.doesWork)?.name ?? null,
      setWorker: (worker: string | null) => setPlan({ ...plan, worker }),
    },
    details: (built?.details ?? []).map(detail => ({
      detail,
      value: !choices.dropped.has(detail.label),
      onChange: (on: boolean) =>
        choose(now => ({ dropped: toggled(now.dropped, [detail.label], !on) })),
    })),
    limits: {
      items: suggested,
      accepted: suggested.filter(one => one.on).length,
      accept: (ids: string[], on: boolean) =>
        choose(now => ({ limits: toggled(now.limits, ids, on) })),
    },
    recutting,
    setPoint: (stage: Stage, point: StagePoint) =>
      choose(now => ({ points: { ...now.points, [stage.id]: point } })),
    setRole: (layout: number, column: number, role: ColumnRole) =>
      setPlan({
        ...plan,
        layouts: replacedAt(
          plan.layouts,
          layout,
          (plan.layouts[layout] ?? []).map((one, at) =>
            at === column ? { ...one, role } : one,
          ),
        ),
      }),
    setSkipped: (tables: readonly ImportTable[], skipped: boolean) =>
      setPlan({
        ...plan,
        tables: plan.tables.map(table =>
          tables.includes(table) ? { ...table, skipped } : table,
        ),
      }),
    save,
    back: go.back,
  };
}

export type ImportPreviewing = ReturnType<typeof useImportPreview>;
