import {
  counted,
  itpTemplateType,
  itpType,
  lotKey,
  readLots,
  Refusal,
} from '@site-records/domain';
import { useDevice } from '../../../hooks/useDevice';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useRead } from '../../../hooks/useRead';
import { useMay } from '../../../hooks/useRecords';
import { useGo, useParams } from '../../../navigation/useGo';
import { readStartedLots } from '../application/findItps';
import { startItp } from '../application/runItp';
import { readLikelyTemplate, startItps } from '../application/startItps';

const MOST_NAMED = 6;

const named = (lots: readonly string[]) =>
  (lots.length > MOST_NAMED
    ? [...lots.slice(0, MOST_NAMED - 2), '…', lots.at(-1)]
    : lots
  ).join(', ');

function tryReading(text: string): { lots: string[]; problem?: string } {
  try {
    return { lots: readLots(text) };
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

export function useStartItp(likelyId: string) {
  const { projectId, ...asked } = useParams<'StartItp'>();
  const device = useDevice();
  const go = useGo();
  const form = useDraftForm(`start ITP ${projectId} ${asked.templateId}`, {
    fields: itpType.fields,
    initial: {
      templateId: asked.templateId ?? likelyId,
      location: '',
      many: !!asked.many,
    },
    async onSubmit({ templateId, location, many }) {
      if (!many) {
        go.instead('ItpRun', {
          itpId: await startItp(device, { projectId, templateId, location }),
        });
        return;
      }
      const taken = new Set(
        await readStartedLots(device.records, { projectId, templateId }),
      );
      const lots = readLots(location).filter(lot => !taken.has(lotKey(lot)));
      const [itpId, ...more] = await startItps(
        device,
        { projectId, templateId },
        lots,
      );
      if (!itpId) {
        throw new Error('There is no new lot to start.');
      }
      if (more.length === 0) {
        go.instead('ItpRun', { itpId });
      } else if (templateId === asked.templateId) {
        go.back();
      } else {
        go.instead('ItpRegister', { projectId, templateId });
      }
    },
  });

  const { templateId, location, many } = form.values;
  const started = new Set(
    useRead(readStartedLots, { projectId, templateId }).data,
  );
  const { lots, problem } = tryReading(location);
  const fresh = lots.filter(lot => !started.has(lotKey(lot)));
  const repeated = lots.filter(lot => started.has(lotKey(lot)));

  return {
    form,
    many,
    setMany: (next: boolean) => form.set('many', next),
    submitLabel:
      many && fresh.length > 1 ? `Start ${fresh.length} ITPs` : 'Start ITP',
    problem: many && problem,
    preview:
      many &&
      fresh.length > 0 &&
      `${counted(fresh.length, 'lot')}: ${named(fresh)}`,
    warning: many
      ? repeated.length > 0 &&
        `Left out, since this ITP is already started there: ${named(repeated)}`
      : started.has(lotKey(location)) &&
        'This ITP is already started on that lot. This starts another.',
    /** Offered where one location reads as several lots. */
    offerMany:
      !many &&
      lots.length > 1 &&
      `Is that ${lots.length} lots? Start an ITP on each.`,
    back: go.back,
  };
}
