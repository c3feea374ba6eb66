import {
  counted,
  itpTemplateType,
  itpType,
  field,
  LocationPlan,
  MOST_LOTS,
  refuse,
  type LocationTree,
  readLots,
  Refusal,
} from '@site-records/domain';
import Joi from 'joi';
import { useDevice } from '../../../hooks/useDevice';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useRead } from '../../../hooks/useRead';
import { useMay } from '../../../hooks/useRecords';
import { useGo, useParams } from '../../../navigation/useGo';
import { startItp } from '../application/runItp';
import {
  readLikelyTemplate,
  readStartedLots,
  startItps,
} from '../application/startItps';

const MOST_NAMED = 6;

const named = (lots: readonly string[]) =>
  (lots.length > MOST_NAMED
    ? [...lots.slice(0, MOST_NAMED - 2), '…', lots.at(-1)]
    : lots
  ).join(', ');

const LOT = field.text('Location or lot').is;

const FIELDS = {
  ...itpType.fields,
  // Many lots may all be chosen from the list, with none typed.
  location: field.data<string>(
    LOT.label,
    LOT.schema.when('many', {
      is: true,
      then: Joi.when('chosenIds.0', { is: Joi.exist(), then: Joi.allow('') }),
    }),
  ),
};

/** The lots that were chosen and typed, each once. */
function lotsMeant(
  plan: LocationPlan,
  tree: LocationTree,
  chosenIds: readonly string[],
  typed: readonly string[],
) {
  const chosen = new Set(chosenIds);
  const lots = new Map(
    [
      ...tree.all.filter(({ id }) => chosen.has(id)),
      ...typed.map(text => plan.lot(text)),
    ].map(lot => [lot.id, lot]),
  );
  if (lots.size > MOST_LOTS) {
    throw refuse.invalid(`The limit is ${MOST_LOTS} lots at a time.`);
  }
  return [...lots.values()];
}

function tryReading<Lot>(read: () => Lot[]): { lots: Lot[]; problem?: string } {
  try {
    return { lots: read() };
  } catch (error) {
    if (error instanceof Refusal) {
      return { lots: [], problem: error.message };
    }
    throw error;
  }
}

/** What the form waits for. */
export function useTemplateToStart() {
  const go = useGo();
  return {
    read: useRead(readLikelyTemplate, useParams<'StartItp'>().projectId),
    addTemplate:
      useMay('create', itpTemplateType) && (() => go.to('Templates')),
    back: go.back,
  };
}

export function useStartItp(likelyId: string, tree: LocationTree) {
  const { projectId, ...asked } = useParams<'StartItp'>();
  const device = useDevice();
  const go = useGo();
  const there = tree.get(asked.locationId);
  const meant = (chosenIds: readonly string[], typed: readonly string[]) =>
    lotsMeant(new LocationPlan(tree, projectId), tree, chosenIds, typed);
  const draft = `start ITP ${projectId} ${asked.templateId}${there?.id ?? ''}`;
  const form = useDraftForm(draft, {
    fields: FIELDS,
    initial: {
      templateId: asked.templateId ?? likelyId,
      location: there && !asked.many ? there.fullName : '',
      chosenIds:
        there && asked.many ? tree.innermost(there.id).map(one => one.id) : [],
      many: !!asked.many,
    },
    async onSubmit({ templateId, location, chosenIds, many }) {
      if (!many) {
        go.instead('ItpRun', {
          itpId: await startItp(device, { projectId, templateId, location }),
        });
        return;
      }
      const taken = new Set(
        await readStartedLots(device.records, { projectId, templateId }),
      );
      const [itpId, ...more] = await startItps(
        device,
        { projectId, templateId },
        meant(chosenIds, readLots(location))
          .filter(lot => !taken.has(lot.id))
          .map(lot => tree.get(lot.id) ?? lot.fullName),
      );
      if (!itpId) {
        throw new Error('There is no new lot to start.');
      }
      if (more.length === 0) {
        go.instead('ItpRun', { itpId });
      } else if (asked.fromGrid || templateId === asked.templateId) {
        go.back();
      } else {
        go.instead('ItpRegister', { projectId, templateId });
      }
    },
  });

  const { templateId, location, chosenIds, many } = form.values;
  const started = new Set(
    useRead(readStartedLots, { projectId, templateId }).data,
  );
  const typed = location.trim();
  const { lots, problem } = tryReading(() =>
    many ? meant(chosenIds, readLots(typed)) : meant([], typed ? [typed] : []),
  );
  const names = (taken: boolean) =>
    lots.filter(lot => started.has(lot.id) === taken).map(lot => lot.fullName);
  const [fresh, repeated] = [names(false), names(true)];
  const asMany = many ? 0 : tryReading(() => readLots(typed)).lots.length;
  const known = !many && tree.get(lots[0]?.id);

  return {
    projectId,
    form,
    many,
    setMany: (next: boolean) => form.set('many', next),
    submitLabel:
      many && fresh.length > 1 ? `Start ${fresh.length} ITPs` : 'Start ITP',
    problem,
    preview: many
      ? fresh.length > 0 && `${counted(fresh.length, 'lot')}: ${named(fresh)}`
      : known && known.fullName !== typed && `At ${known.fullName}`,
    warning:
      repeated.length > 0 &&
      (many
        ? `Left out, since this ITP is already started there: ${named(repeated)}`
        : 'This ITP is already started on that lot. This starts another.'),
    /** Offered where one location reads as several lots. */
    offerMany:
      !known && asMany > 1 && `Is that ${asMany} lots? Start an ITP on each.`,
    back: go.back,
  };
}
