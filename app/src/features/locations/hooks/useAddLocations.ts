import {
  counted,
  field,
  LocationPlan,
  locationType,
  readLocations,
  Refusal,
  type LocationTree,
} from '@site-records/domain';
import Joi from 'joi';
import { useDeferredValue, useMemo } from 'react';
import { tell } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useLocations } from '../../../hooks/useLocations';
import { planLocations } from '../../../infrastructure/records/locations';
import { useGo, useParams } from '../../../navigation/useGo';

const FIELDS = {
  ...locationType.fields,
  // A pasted schedule is longer than a text field allows.
  list: field.data<string>('Locations', Joi.string()),
};

const MOST_NAMED = 8;

interface Typed {
  list: string;
  parentId: string | null;
}

const planAll = (plan: LocationPlan, { list, parentId }: Typed) =>
  readLocations(list).map(path => plan.path(path, parentId));

function preview(tree: LocationTree, projectId: string, typed: Typed) {
  const plan = new LocationPlan(tree, projectId);
  try {
    const there = planAll(plan, typed).length - plan.added.length;
    const names = plan.added.map(one => one.fullName);
    const named =
      names.length > MOST_NAMED
        ? [...names.slice(0, MOST_NAMED - 3), '…', ...names.slice(-2)]
        : names;
    return { count: names.length, named, there };
  } catch (error) {
    if (error instanceof Refusal) {
      return { count: 0, named: [], there: 0, problem: error.message };
    }
    throw error;
  }
}

export function useAddLocations() {
  const { projectId, insideId } = useParams<'AddLocations'>();
  const { records, writer } = useDevice();
  const { back } = useGo();
  const tree = useLocations(projectId);
  const form = useDraftForm(`locations ${projectId} ${insideId}`, {
    fields: FIELDS,
    initial: { list: '', parentId: insideId ?? null },
    async onSubmit(typed) {
      const { edits } = await planLocations(records, projectId, plan =>
        planAll(plan, typed),
      );
      if (edits.length === 0) {
        throw new Error('There is no new location in that list.');
      }
      await writer.commit(edits);
      back();
      tell(`${counted(edits.length, 'location')} added`);
    },
  });
  const typed = useDeferredValue(form.values);
  return {
    projectId,
    form,
    any: tree.all.length > 0,
    ...useMemo(() => preview(tree, projectId, typed), [tree, projectId, typed]),
    back,
  };
}
