import {
  buildTemplate,
  checkImportSize,
  planImport,
  replacedAt,
  templateNameProblem,
  withPoint,
  type ColumnRole,
  type ImportPlan,
  type Stage,
  type StagePoint,
} from '@site-records/domain';
import { useMemo, useState } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { messageOf } from '../../../infrastructure/api/serverApi';
import { useGo } from '../../../navigation/useGo';
import { saveTemplate } from '../application/saveTemplate';
import { useOutline } from './useOutline';

export function useImportFile() {
  const { documents } = useDevice().platform;
  const [file, setFile] = useState<{ uri: string; plan: ImportPlan }>();
  const [refusal, setRefusal] = useState<string>();
  const choose = useAction(async () => {
    const picked = await documents.pick('any');
    if (!picked) {
      return;
    }
    try {
      checkImportSize(picked.size);
      const bytes = await documents.read(picked, picked.size);
      setFile({ uri: picked.uri, plan: planImport(picked.name, bytes) });
    } catch (error) {
      setFile(undefined);
      setRefusal(`${picked.name}: ${messageOf(error)}`);
    }
  });
  return { file, refusal, choose, back: useGo().back };
}

function attempt(plan: ImportPlan) {
  try {
    return { built: buildTemplate(plan) };
  } catch (error) {
    return { problem: messageOf(error) };
  }
}

export type PreviewTab = 'stages' | 'columns' | 'leftOut';

/** A choice outlives a change of columns for as long as its stage does. */
const choiceKey = (stage: Stage, at: number) => `${at} ${stage.title}`;

export function useImportPreview(guessed: ImportPlan) {
  const device = useDevice();
  const go = useGo();
  const [plan, setPlan] = useState(guessed);
  const { built, problem } = useMemo(() => attempt(plan), [plan]);
  const [tab, setTab] = useState<PreviewTab>(built ? 'stages' : 'columns');
  const [typedName, setName] = useState<string>();
  const [points, setPoints] = useState<Record<string, StagePoint>>({});
  const name = typedName ?? built?.name ?? '';
  const nameError = built && templateNameProblem(name);

  const stages = useMemo(
    () =>
      (built?.stages ?? []).map((stage, at) => {
        const chosen = points[choiceKey(stage, at)];
        return chosen ? withPoint(stage, chosen) : stage;
      }),
    [built, points],
  );
  const outline = useOutline(stages);

  const save = useAction(async () => {
    if (!built || nameError) {
      outline.list.listRef.current?.scrollToOffset({ offset: 0 });
      return setTab(built ? 'stages' : 'columns');
    }
    await saveTemplate(device, { name: name.trim(), stages });
    go.to('Templates');
  });

  return {
    plan,
    problem,
    stages,
    outline,
    doubts: built?.doubts ?? [],
    leftOut: built?.leftOut ?? [],
    tab,
    setTab,
    name: { value: name, onChange: setName, error: nameError },
    setPoint: (stage: Stage, at: number, point: StagePoint) =>
      setPoints({ ...points, [choiceKey(stage, at)]: point }),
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
    setSkipped: (place: string, skipped: boolean) =>
      setPlan({
        ...plan,
        tables: plan.tables.map(table =>
          table.place === place ? { ...table, skipped } : table,
        ),
      }),
    save,
    back: go.back,
  };
}

export type ImportPreviewing = ReturnType<typeof useImportPreview>;
