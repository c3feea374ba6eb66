import {
  firmsWithNoWork,
  itpStageResultType,
  labourDay,
  looseName,
  newId,
  workFields,
  type FirmDay,
  type NamedLocation,
  type WorkDone,
} from '@site-records/domain';
import { useAction } from '../../../hooks/useAction';
import { useChangesForm } from '../../../hooks/useChangesForm';
import { useRead } from '../../../hooks/useRead';
import {
  readStagesWorked,
  type StageWorked,
} from '../application/readStagesWorked';
import { useDayWriter, type DaySheetProps } from './useDayForms';
import { useNames } from './useNames';

const NOWHERE: NamedLocation[] = [];

const WORKED = ['stageSigned', 'stageSubmitted'];

/** `firm` starts a new line for that firm. */
export function useWorkForm(props: DaySheetProps, row?: WorkDone, firm = '') {
  const { day } = props;
  const { draftKey, write } = useDayWriter(props, `work ${row?.id ?? firm}`);
  const { company = firm, text = '', locations = NOWHERE } = row ?? {};
  const form = useChangesForm(draftKey, {
    fields: workFields,
    seen: { company, text, locations },
    seq: day.seq,
    onSave: ({ values, seq }) =>
      write(
        { work: [{ id: newId(), removed: false, ...row, ...values }] },
        seq,
      ),
  });
  const remove = useAction((one: WorkDone) =>
    write({ work: [{ ...one, removed: true }] }),
  );

  const names = useNames(day.projectId);
  const labour = labourDay(day, names);
  const stageIds = day.entries
    .filter(one => one.table === itpStageResultType.table)
    .filter(one => WORKED.includes(one.kind))
    .map(one => one.recordId);
  const stages = useRead(readStagesWorked, stageIds).data ?? [];
  const { values } = form;
  const key = names.firms.key(values.company);
  const isBy = (
    stage: StageWorked,
    { key: own, people }: Pick<FirmDay, 'key' | 'people'>,
  ) =>
    stage.doneBy.some(
      name =>
        names.firms.key(name) === own ||
        people.some(one => looseName(one.personName) === looseName(name)),
    );
  const chosen = labour.firms.find(one => one.key === key) ?? {
    key,
    people: [],
  };
  const hasText = (stage: StageWorked) =>
    values.text.split('\n').includes(stage.text);
  const lacksPlace = ({ location }: StageWorked) =>
    !!location && !values.locations.some(({ id }) => id === location.id);
  const unused = stages.filter(one => !hasText(one) || lacksPlace(one));

  return {
    form,
    remove: row && (() => remove.run(row)),
    likelyFirms: firmsWithNoWork(labour).map(one => one.name),
    /** This firm's stages, then those that are known to be no other's. */
    stages: [
      ...unused.filter(stage => isBy(stage, chosen)),
      ...unused.filter(
        stage => ![chosen, ...labour.firms].some(one => isBy(stage, one)),
      ),
    ],
    addStage: (stage: StageWorked) =>
      form.setAll({
        ...values,
        text: [values.text.trim(), !hasText(stage) && stage.text]
          .filter(Boolean)
          .join('\n'),
        locations:
          stage.location && lacksPlace(stage)
            ? [...values.locations, stage.location]
            : values.locations,
      }),
  };
}
