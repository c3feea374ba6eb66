import { useMemo, useState } from 'react';
import { usePaneWidth } from '../../../navigation/panes';
import type { RegisterColumn } from '../application/register';

export type GridColumn = Pick<RegisterColumn, 'id' | 'title' | 'number'> &
  Partial<RegisterColumn>;

/** The screen's margins and the card's padding. */
const EDGES = 48 + 26;

const CELL = { numbered: 48, titled: 112 };

const LOT = { short: 88, long: 136 };

/** The stages that fit beside the lots: all of them under their titles, or a few at a time by number. */
export function useRegisterLayout(
  columns: readonly GridColumn[] | undefined,
  longLots: boolean,
) {
  const [wanted, setWanted] = useState(0);
  const count = columns?.length ?? 0;
  const room = usePaneWidth() - EDGES - LOT[longLots ? 'long' : 'short'];
  const titled = count * CELL.titled <= room;
  const fitting = Math.max(1, Math.floor(room / CELL.numbered));
  const first = Math.max(0, Math.min(wanted, count - fitting));
  return {
    layout: useMemo(
      () => ({
        columns: columns?.slice(first, first + fitting) ?? [],
        titled,
        cell: { width: CELL[titled ? 'titled' : 'numbered'] },
      }),
      [columns, first, fitting, titled],
    ),
    paging: count > fitting && {
      earlier: {
        disabled: first === 0,
        onPress: () => setWanted(first - fitting),
      },
      later: {
        disabled: first + fitting >= count,
        onPress: () => setWanted(first + fitting),
      },
    },
    toFirstStage: () => setWanted(0),
  };
}

export type RegisterLayout = ReturnType<typeof useRegisterLayout>['layout'];

export type RegisterPaging = ReturnType<typeof useRegisterLayout>['paging'];
