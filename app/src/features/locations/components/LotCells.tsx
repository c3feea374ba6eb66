import { dotted } from '@site-records/domain';
import Check from 'lucide-react-native/icons/check';
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Hand from 'lucide-react-native/icons/hand';
import ListTodo from 'lucide-react-native/icons/list-todo';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Pill, type PillLook } from '../../../components/Pill';
import { Tappable } from '../../../components/Tappable';
import { TINT } from '../../../components/tones';
import { Words } from '../../../components/Words';
import { GRID_LOT, GRID_SIDES, GridEnd, type RegisterLayout } from '../../itp';
import type { GridRow } from '../application/lotGrid';
import { byUrgency, type Lot, type LotState } from '../application/readLots';

const LOOKS: Record<LotState, Required<PillLook>> = {
  complete: { label: 'Complete', tone: 'pass', icon: Check },
  open: { label: 'Under way', tone: 'primary', icon: CircleDotDashed },
  toVerify: { label: 'To verify', tone: 'primary', icon: ClipboardCheck },
  hold: { label: 'Hold point', tone: 'hold', icon: Hand },
  withOthers: { label: 'With others', tone: 'hold', icon: Send },
  result: { label: 'Result due', tone: 'hold', icon: FlaskConical },
  condition: { label: 'Condition', tone: 'hold', icon: ListTodo },
  failure: { label: 'Failed', tone: 'fail', icon: TriangleAlert },
  ncr: { label: 'NCR open', tone: 'fail', icon: OctagonAlert },
};

function lookOf({ states: [state], stage, party }: Lot) {
  const look = LOOKS[state];
  return { ...look, label: (state === 'open' ? stage : party) || look.label };
}

function Mark({
  lots: [lot, ...more],
  worded,
}: {
  lots: Lot[];
  worded: boolean;
}) {
  if (!lot) {
    return (
      <Words ink="quiet" className="text-center">
        –
      </Words>
    );
  }
  const { label, tone, icon } = lookOf(lot);
  return (
    <View
      className={`flex-row items-center justify-center gap-1 px-1 ${TINT[tone]} ${worded ? 'rounded-full py-1' : 'flex-1 rounded-xl'}`}
    >
      <Icon of={icon} ink={`${tone}-ink`} size={worded ? 14 : 18} />
      {(worded || more.length > 0) && (
        <Words
          kind="tag"
          ink={`${tone}-ink`}
          numberOfLines={2}
          className="shrink"
        >
          {[worded && label, more.length > 0 && `+${more.length}`]
            .filter(Boolean)
            .join(' ')}
        </Words>
      )}
    </View>
  );
}

interface Props {
  row: GridRow;
  layout: RegisterLayout;
  /** Whether an empty cell means that nothing is started. */
  startable: boolean;
  /** The ITP that is open beside the grid. */
  openItpId?: string;
  onOpen(locationId: string): void;
  onOpenCell(locationId: string, templateId: string, lots: Lot[]): void;
}

const INDENTS = ['', 'pl-2', 'pl-4', 'pl-6'];

export const LotRow = memo((props: Props) => {
  const { row, layout, startable, openItpId, onOpen, onOpenCell } = props;
  const inView = (lot: Lot) =>
    layout.columns.some(({ id }) => id === lot.templateId);
  const failed = row.lots.filter(
    lot => !inView(lot) && LOOKS[lot.states[0]].tone === 'fail',
  );
  const outOfView = failed.length > 0 && `${failed.length} failed`;
  return (
    <View testID="lot row" className={`${GRID_SIDES} border-b`}>
      <Tappable
        role="button"
        aria-label={dotted(row.fullName, outOfView)}
        onPress={() => onOpen(row.id)}
        className={`${GRID_LOT} ${INDENTS[row.depth] ?? INDENTS.at(-1)} min-h-[52px] justify-center py-1 pr-1 active:opacity-70`}
      >
        <Words kind={row.holdsOthers ? 'strong' : 'label'} numberOfLines={3}>
          {row.name}
        </Words>
        {!!outOfView && (
          <Words kind="tag" ink="fail-ink">
            {outOfView}
          </Words>
        )}
      </Tappable>
      {layout.columns.map(({ id, title }) => {
        const lots = row.lots.filter(lot => lot.templateId === id);
        const [lot] = lots;
        if (!lot && (row.holdsOthers || !startable)) {
          return <View key={id} style={layout.cell} />;
        }
        const open = lots.some(one =>
          [one.itpId, one.opens.itpId].includes(openItpId ?? ''),
        );
        return (
          <Tappable
            key={id}
            role="button"
            aria-label={`${row.fullName}, ${title}: ${lot ? lookOf(lot).label : 'Not started'}`}
            onPress={() => onOpenCell(row.id, id, lots)}
            style={layout.cell}
            className={`h-12 justify-center rounded-xl border-2 p-0.5 active:opacity-70 ${open ? 'border-primary' : 'border-transparent'}`}
          >
            <Mark lots={lots} worded={layout.titled} />
          </Tappable>
        );
      })}
    </View>
  );
});

/** Closes the grid, and says what the marks in these rows mean. */
export function LotKey({ rows }: { rows: readonly GridRow[] }) {
  const states = new Set(
    rows.flatMap(row => row.lots.map(lot => lot.states[0])),
  );
  return (
    <>
      <GridEnd />
      <View className="flex-row flex-wrap gap-2">
        {[...states].sort(byUrgency).map(state => (
          <Pill key={state} {...LOOKS[state]} />
        ))}
      </View>
    </>
  );
}
