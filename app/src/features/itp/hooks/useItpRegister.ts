import { counted, dotted } from '@site-records/domain';
import { useCallback, useState } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { usePages } from '../../../hooks/usePages';
import { useRead } from '../../../hooks/useRead';
import { useGo, useParams } from '../../../navigation/useGo';
import type { ItpFilter } from '../application/findItps';
import { readRegister, readUsedTemplates } from '../application/register';
import { shareRegister } from '../application/shareRegister';
import { useItpCounts } from './useItpCounts';
import { useRegisterLayout } from './useRegisterLayout';

const SHORT_LOT_CHARACTERS = 18;

export function useItpRegister() {
  const asked = useParams<'ItpRegister'>();
  const { projectId } = asked;
  const go = useGo();
  const device = useDevice();
  const [filter, setFilter] = useState<ItpFilter>('all');
  const [choosing, setChoosing] = useState(false);
  const read = usePages(readRegister, asked, filter);
  const { templateId, name, retired, itps, columns } = read.data ?? {};
  const scope = { projectId, templateId };
  const { counts, chipsFor } = useItpCounts(scope, !!templateId);
  const { toFirstStage, ...grid } = useRegisterLayout(
    columns,
    !!itps?.some(itp => itp.line.location.length > SHORT_LOT_CHARACTERS),
  );

  return {
    ...grid,
    read,
    rows: itps,
    title: name ?? 'Register',
    subtitle:
      name &&
      dotted(
        'Register',
        retired && 'Retired template',
        counts &&
          `${counts.lots - counts.openLots} of ${counted(counts.lots, 'lot')} complete`,
      ),
    any: !!itps?.length || !!counts?.all,
    filter: {
      value: filter,
      onChange: (next: ItpFilter) => setFilter(next),
      choices: chipsFor(['all', 'hold', 'failed'], filter),
    },
    choosing,
    setChoosing,
    templates: (useRead(readUsedTemplates, projectId).data ?? []).map(one => ({
      key: one.id,
      title: one.name,
      chosen: one.id === templateId,
      onPress() {
        toFirstStage();
        go.change({ templateId: one.id });
      },
    })),
    share: useAction(() => shareRegister(device, scope, filter)),
    open: useCallback(
      (itpId: string, stageId?: string) => go.to('ItpRun', { itpId, stageId }),
      [go],
    ),
    start: !retired && (() => go.to('StartItp', { ...scope, many: 'yes' })),
    back: go.back,
  };
}
