import { counted, grouped } from '@site-records/domain';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useReadWhileShown } from '../../../hooks/useRead';
import { useGo, useParams } from '../../../navigation/useGo';
import { readStandings } from '../application/readItps';
import {
  byLot,
  filterChoices,
  PASSES,
  registerColumns,
  type ItpFilter,
} from '../application/register';
import { shareRegister } from '../application/shareRegister';

const CELL = 48;

/** The margins, the card's padding and the least that a lot's name needs. */
const NOT_FOR_CELLS = 48 + 24 + 88;

/** One template's lots by stages: the template asked for, or else the one last started. */
export function useItpRegister() {
  const params = useParams<'ItpRegister'>();
  const { projectId } = params;
  const go = useGo();
  const device = useDevice();
  const read = useReadWhileShown(readStandings, projectId);
  const [filter, setFilter] = useState<ItpFilter>('all');
  const [page, setPage] = useState(0);
  const templateId = params.templateId ?? read.data?.at(-1)?.line.templateId;

  const { itps, columns, templates } = useMemo(() => {
    const byTemplate = grouped(read.data ?? [], itp => itp.line.templateId);
    const own = byTemplate.get(templateId ?? '') ?? [];
    return {
      itps: [...own].sort(byLot),
      columns: registerColumns(own).map((stage, index) => ({
        ...stage,
        number: index + 1,
      })),
      templates: [...byTemplate]
        .map(([id, theirs]) => ({ id, name: theirs.at(-1)?.line.name ?? '' }))
        .sort((a, b) => a.name.localeCompare(b.name)),
    };
  }, [read.data, templateId]);

  const fitting = Math.max(
    1,
    Math.floor((useWindowDimensions().width - NOT_FOR_CELLS) / CELL),
  );
  const first = Math.max(0, Math.min(page * fitting, columns.length - fitting));
  const last = Math.min(first + fitting, columns.length);
  const lots = itps.filter(itp => !itp.line.previousItpId);

  const title =
    templates.find(({ id }) => id === templateId)?.name ?? 'Register';
  const rows = useMemo(
    () => read.data && itps.filter(PASSES[filter]),
    [read.data, itps, filter],
  );

  return {
    read,
    title,
    subtitle: `Register · ${lots.filter(PASSES.complete).length} of ${counted(lots.length, 'lot')} complete`,
    rows,
    share: useAction(() => shareRegister(device, title, rows ?? [], columns)),
    any: itps.length > 0,
    columns: columns.slice(first, last),
    paging: columns.length > fitting && {
      earlier:
        first > 0 ? () => setPage(Math.ceil(first / fitting) - 1) : undefined,
      later: last < columns.length ? () => setPage(page + 1) : undefined,
    },
    filter: {
      value: filter,
      onChange: (next: ItpFilter) => setFilter(next),
      choices: filterChoices(itps, ['all', 'hold', 'failed']),
    },
    templates: templates.map(({ id, name }) => ({
      key: id,
      title: name,
      chosen: id === templateId,
      onPress() {
        setPage(0);
        go.change({ templateId: id });
      },
    })),
    open: (itpId: string, stageId?: string) =>
      go.to('ItpRun', { itpId, stageId }),
    start: () => go.to('StartItp', { projectId, templateId, many: 'yes' }),
    back: go.back,
  };
}
