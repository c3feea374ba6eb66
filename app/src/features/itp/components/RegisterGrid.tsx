import type { StageSummary } from '@site-records/domain';
import Check from 'lucide-react-native/icons/check';
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import Hand from 'lucide-react-native/icons/hand';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Pill, type PillLook } from '../../../components/Pill';
import { TINT } from '../../../components/tones';
import { Words } from '../../../components/Words';
import type { Tone } from '../../../pages/theme';
import type { ItpStanding } from '../application/readItps';
import {
  CELL_STATES,
  cellState,
  type CellState,
} from '../application/register';

const LOOKS: Record<CellState, PillLook & { tone: Tone }> = {
  signed: { label: CELL_STATES.signed, tone: 'pass', icon: Check },
  failed: { label: CELL_STATES.failed, tone: 'fail', icon: TriangleAlert },
  hold: { label: CELL_STATES.hold, tone: 'hold', icon: Hand },
  started: {
    label: CELL_STATES.started,
    tone: 'primary',
    icon: CircleDotDashed,
  },
  blank: { label: CELL_STATES.blank, tone: 'quiet' },
};

type Column = StageSummary & { number: number };

const SIDES = 'flex-row items-center border-x border-border bg-card pl-4 pr-2';

/** In a wide window the lots stay beside their cells. */
const LOT = 'max-w-xs flex-1';

const pointOf = ({ holdPoint, witnessPoint }: Column) =>
  (holdPoint && ' H') || (witnessPoint && ' W') || '';

export function RegisterHeading({ columns }: { columns: readonly Column[] }) {
  return (
    <View className={`${SIDES} rounded-t-2xl border-t pb-1 pt-3`}>
      <Words kind="section" ink="quiet" className={LOT}>
        Lot
      </Words>
      {columns.map(column => (
        <Words
          key={column.id}
          kind="tag"
          ink="quiet"
          className="w-12 text-center"
        >
          {`${column.number}${pointOf(column)}`}
        </Words>
      ))}
    </View>
  );
}

interface RowProps {
  itp: ItpStanding;
  columns: readonly Column[];
  onOpen(itpId: string, stageId?: string): void;
}

export function RegisterRow({ itp, columns, onOpen }: RowProps) {
  const { itpId, location, previousItpId } = itp.line;
  const lot = previousItpId ? `${location} re-inspection` : location;
  return (
    <View className={SIDES}>
      <Pressable
        role="button"
        aria-label={lot}
        onPress={() => onOpen(itpId)}
        className={`${LOT} min-h-12 justify-center active:opacity-70`}
      >
        <Words kind="label" numberOfLines={2}>
          {location}
        </Words>
        {!!previousItpId && (
          <Words kind="caption" ink="quiet" numberOfLines={1}>
            Re-inspection
          </Words>
        )}
      </Pressable>
      {columns.map(({ id, title }) => {
        const state = cellState(itp, id);
        if (!state) {
          return <View key={id} className="w-12" />;
        }
        const { label, tone, icon } = LOOKS[state];
        return (
          <Pressable
            key={id}
            role="button"
            aria-label={`${lot}, ${title}: ${label}`}
            onPress={() => onOpen(itpId, id)}
            className="h-12 w-12 p-1 active:opacity-70"
          >
            <View
              className={`flex-1 items-center justify-center rounded-xl ${TINT[tone]}`}
            >
              {icon && <Icon of={icon} ink={tone} size={18} />}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

/** Closes the grid, and says what its marks mean. */
export function RegisterKey() {
  return (
    <>
      <View className="h-4 rounded-b-2xl border-x border-b border-border bg-card" />
      <View className="flex-row flex-wrap gap-2">
        {Object.values(LOOKS).map(
          look => look.icon && <Pill key={look.label} {...look} />,
        )}
      </View>
      <Words kind="small" ink="quiet">
        H is a hold point, and W a witness point.
      </Words>
    </>
  );
}
