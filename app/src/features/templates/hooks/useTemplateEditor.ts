import {
  blankPlan,
  blankStage,
  copyOfStage,
  editedStage,
  firstProblem,
  itpTemplateType,
  joinedStages,
  LIMITS,
  planHasProblem,
  removedAt,
  splitStage,
  STARTER_TEMPLATES,
  templateNameProblem,
  tidyStages,
  tidyWording,
  sameValue,
  withoutPoints,
  withParty,
  withPoints,
  templateWording,
  type ChecklistItem,
  type ItpTemplate,
  type Party,
  type Plan,
  type Stage,
  type TemplateWording,
} from '@site-records/domain';
import { useMemo, useState } from 'react';
import { tell, tellError, useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { messageOf } from '../../../infrastructure/api/serverApi';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useGo, useParams } from '../../../navigation/useGo';
import type { RowsChange } from '../application/outlineRows';
import { saveTemplate } from '../application/saveTemplate';
import type { TemplateDraft } from '../application/templateDraft';
import { useOutline } from './useOutline';
import { useTemplateDraft } from './useTemplateDraft';

const UNSAVED = { seq: 0, version: 0 };

function asDraft(template: Seen<ItpTemplate>): TemplateDraft {
  const from = templateWording(template);
  return {
    ...from,
    from,
    base: { seq: template.seq, version: template.version },
  };
}

const copyOf = (wording: TemplateWording): TemplateWording => ({
  ...templateWording(wording),
  name: `${wording.name} (copy)`,
  stages: wording.stages.map(copyOfStage),
});

export interface EditorSource {
  edited?: Seen<ItpTemplate>;
  copied?: TemplateWording;
}

export function useTemplateEditor({ edited, copied }: EditorSource) {
  const device = useDevice();
  const go = useGo();
  const params = useParams<'TemplateEditor'>();
  const starter = STARTER_TEMPLATES.find(one => one.key === params.starter);

  const saved = useMemo(() => edited && asDraft(edited), [edited]);

  function fresh(): TemplateDraft {
    const blank = { ...blankPlan(), name: '', stages: [blankStage()] };
    return (
      saved ?? {
        ...(copied ? copyOf(copied) : (starter?.wording() ?? blank)),
        base: UNSAVED,
      }
    );
  }

  const key = edited?.id ?? `new ${params.copyOf ?? starter?.key ?? 'blank'}`;
  const { start, draft, restored, change, reset, written, erase } =
    useTemplateDraft(key, fresh, saved);
  const { name, stages, base } = draft;
  const outline = useOutline(
    stages,
    stages.length === 1 ? stages[0]?.id : null,
  );
  const [planOpen, setPlanOpen] = useState(false);
  const [tried, setTried] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  /** The row just added, which takes the keyboard. */
  const [newRowId, setNewRowId] = useState<string>();

  const changeStage = (id: string, edit: (stage: Stage) => Stage) =>
    change(now => ({
      stages: now.stages.map(stage =>
        stage.id === id ? editedStage(stage, now.parties, edit) : stage,
      ),
    }));

  function changeStages(next: Stage[], { shown, added }: RowsChange = {}) {
    change(() => ({ stages: next }));
    setNewRowId(added ? shown : undefined);
    if (shown && added) {
      outline.show(shown);
    }
  }

  function changeItems(
    id: string,
    items: ChecklistItem[],
    { shown, added }: RowsChange = {},
  ) {
    changeStage(id, stage => ({ ...stage, items }));
    setNewRowId(added ? shown : undefined);
    if (shown) {
      outline.show(id, shown);
    }
  }

  function sendItem(from: Stage, at: number, to: Stage) {
    const moved = from.items.slice(at, at + 1);
    changeStage(to.id, stage => ({
      ...stage,
      items: [...stage.items, ...moved],
    }));
    changeStage(from.id, stage => ({
      ...stage,
      items: removedAt(stage.items, at),
    }));
    tell(`Moved to the end of “${to.title}”.`);
  }

  /** Puts what `recut` makes of `count` stages in their place. */
  function recutStages(
    at: number,
    count: number,
    recut: (own: Stage[]) => Stage[],
  ) {
    const own = stages
      .slice(at, at + count)
      .map(one => withoutPoints(one, draft.parties));
    const made = recut(own).map(one => withPoints(one, draft.parties));
    changeStages([
      ...stages.slice(0, at),
      ...made,
      ...stages.slice(at + count),
    ]);
    made.slice(-1).forEach(one => outline.show(one.id));
  }

  const toTop = () =>
    outline.list.listRef.current?.scrollToOffset({ offset: 0 });

  /** What there is to mend. Stages as they were last saved need no check. */
  function problems() {
    const sound = new Set(
      edited &&
        start.stages.filter(one => stages.includes(one)).map(one => one.id),
    );
    return {
      nameless: templateNameProblem(name),
      inPlan: planHasProblem(draft),
      found: firstProblem(tidyStages(stages).filter(one => !sound.has(one.id))),
    };
  }

  /** Shows the first thing to mend, if there is one. */
  function showProblem(): boolean {
    const { nameless, inPlan, found } = problems();
    if (nameless || inPlan) {
      setPlanOpen(planOpen || inPlan);
      toTop();
    } else if (found) {
      outline.show(found.stageId, found.itemId);
    }
    return inPlan || !!(nameless ?? found);
  }

  const save = useAction(async () => {
    const wording = tidyWording(draft);
    setTried(true);
    setFailure(null);
    if (showProblem()) {
      return;
    }
    try {
      if (edited && sameValue(wording, templateWording(edited))) {
        tell('Nothing changed, so there is no new version.');
      } else {
        await saveTemplate(
          device,
          wording,
          edited && { id: edited.id, seq: base.seq },
        );
      }
    } catch (error) {
      return setFailure(messageOf(error));
    }
    await erase();
    go.to('Templates');
  });

  const retired = edited?.status === 'removed';
  const retire = useAction(async (seen: Seen<ItpTemplate>) => {
    await device.writer.update(itpTemplateType, seen, {
      status: retired ? 'active' : 'removed',
    });
    tell(
      retired
        ? 'It is offered for new ITPs again.'
        : 'Retired. ITPs already started carry on.',
    );
  });

  const reload = () => void reset().catch(tellError);

  const addStage = () => {
    const stage = blankStage();
    changeStages([...stages, stage], { shown: stage.id, added: true });
  };

  return {
    edited,
    fromStarter: !!starter,
    /** The version that someone saved after this draft was begun. */
    overtakenBy:
      edited && !save.busy && edited.version > base.version
        ? edited.version
        : undefined,
    name: {
      value: name,
      onChange: (value: string) => change(() => ({ name: value })),
      error: tried ? templateNameProblem(name) : undefined,
    },
    plan: {
      value: draft,
      open: planOpen,
      toggle() {
        setPlanOpen(!planOpen);
        toTop();
      },
      change: (part: Partial<Plan>) => change(() => part),
      changeParty: (was: string | undefined, party: Party | null) =>
        change(now => withParty(now, was, party)),
    },
    stages,
    outline,
    showErrors: tried,
    newRowId,
    settleNewRow: () => setNewRowId(undefined),
    changeStage,
    changeStages,
    changeItems,
    sendItem,
    joinAbove: (at: number) =>
      recutStages(at - 1, 2, own => [own.reduce(joinedStages)]),
    splitAt: (at: number, itemAt: number) =>
      recutStages(at, 1, own =>
        own.flatMap(stage => splitStage(stage, itemAt)),
      ),
    addStage: stages.length < LIMITS.stages ? addStage : undefined,
    retirement: edited && {
      label: retired ? 'Use this template again' : 'Retire this template',
      onPress: () => retire.run(edited),
    },
    reload,
    form: {
      errors: {},
      failure:
        tried && Object.values(problems()).some(Boolean)
          ? 'Check the marked fields.'
          : failure,
      busy: save.busy,
      submit: () => void save.run(),
      discardDraft: restored ? reload : undefined,
    },
    back: go.back,
    openVersions: (templateId: string) =>
      go.to('TemplateVersions', { templateId }),
    copy: (id: string) =>
      void written().then(
        () => go.instead('TemplateEditor', { copyOf: id }),
        tellError,
      ),
  };
}

export type TemplateEditing = ReturnType<typeof useTemplateEditor>;
