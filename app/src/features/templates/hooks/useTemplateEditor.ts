import {
  blankStage,
  copyOfStage,
  firstProblem,
  itpTemplateType,
  LIMITS,
  removedAt,
  STARTER_TEMPLATES,
  templateNameProblem,
  tidyStages,
  sameValue,
  type ChecklistItem,
  type ItpTemplate,
  type Stage,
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

function asDraft({
  name,
  stages,
  seq,
  version,
}: Seen<ItpTemplate>): TemplateDraft {
  const from = { name, stages };
  return { ...from, from, base: { seq, version } };
}

/** `source` is the template being edited or copied. */
export function useTemplateEditor(source?: Seen<ItpTemplate>) {
  const device = useDevice();
  const go = useGo();
  const params = useParams<'TemplateEditor'>();
  const starter = STARTER_TEMPLATES.find(one => one.key === params.starter);
  const edited = params.templateId ? source : undefined;

  const saved = useMemo(() => edited && asDraft(edited), [edited]);

  function fresh(): TemplateDraft {
    return (
      saved ?? {
        name: source ? `${source.name} (copy)` : (starter?.name ?? ''),
        stages: source?.stages.map(copyOfStage) ??
          starter?.stages() ?? [blankStage()],
        base: UNSAVED,
      }
    );
  }

  const key = edited?.id ?? `new ${source?.id ?? starter?.key ?? 'blank'}`;
  const { start, draft, restored, change, reset, erase } = useTemplateDraft(
    key,
    fresh,
    saved,
  );
  const { name, stages, base } = draft;
  const outline = useOutline(
    stages,
    stages.length === 1 ? stages[0]?.id : null,
  );
  const [tried, setTried] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  /** The row just added, which takes the keyboard. */
  const [newRowId, setNewRowId] = useState<string>();

  const changeStage = (id: string, edit: (stage: Stage) => Stage) =>
    change(now => ({
      stages: now.stages.map(stage => (stage.id === id ? edit(stage) : stage)),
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

  /** What there is to mend. Stages as they were last saved need no check. */
  function problems() {
    const sound = new Set(
      source &&
        start.stages.filter(one => stages.includes(one)).map(one => one.id),
    );
    return {
      nameless: templateNameProblem(name),
      found: firstProblem(tidyStages(stages).filter(one => !sound.has(one.id))),
    };
  }

  /** Shows the first thing to mend, if there is one. */
  function showProblem(): boolean {
    const { nameless, found } = problems();
    if (nameless) {
      outline.list.listRef.current?.scrollToOffset({ offset: 0 });
    } else if (found) {
      outline.show(found.stageId, found.itemId);
    }
    return !!(nameless ?? found);
  }

  const save = useAction(async () => {
    const wording = { name: name.trim(), stages: tidyStages(stages) };
    setTried(true);
    setFailure(null);
    if (showProblem()) {
      return;
    }
    try {
      if (
        edited &&
        sameValue(wording, { name: edited.name, stages: edited.stages })
      ) {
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
    stages,
    outline,
    showErrors: tried,
    newRowId,
    settleNewRow: () => setNewRowId(undefined),
    changeStage,
    changeStages,
    changeItems,
    sendItem,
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
    copy: (copyOf: string) => go.instead('TemplateEditor', { copyOf }),
  };
}

export type TemplateEditing = ReturnType<typeof useTemplateEditor>;
