import { dotted, failedItems, followUpKind } from '@site-records/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { Tappable } from '../../../components/Tappable';
import { FIXED_TEXT_SCALE } from '../../../components/textScale';
import { TINT } from '../../../components/tones';
import { Words } from '../../../components/Words';
import type { ItpStanding } from '../application/readItps';
import { cellState } from '../application/register';
import type {
  GridColumn,
  RegisterLayout,
  RegisterPaging,
} from '../hooks/useRegisterLayout';
import { CELL_LOOKS } from './cellLooks';

export const GRID_SIDES =
  'flex-row items-center border-x border-border bg-card pl-4 pr-2';

/** In a wide window the lots stay beside their cells. */
export const GRID_LOT = 'max-w-xs flex-1';

const pointOf = ({ holdPoint, witnessPoint }: GridColumn) =>
  (holdPoint && ' H') || (witnessPoint && ' W') || '';

interface HeadingProps {
  layout: RegisterLayout;
  paging: RegisterPaging;
  /** What its rows and columns are. */
  rows?: string;
  columns?: string;
}

export function RegisterHeading({
  layout,
  paging,
  rows = 'Lot',
  columns: what = 'stages',
}: HeadingProps) {
  const { columns, titled, cell } = layout;
  return (
    <>
      <View className={`${GRID_SIDES} mt-1 rounded-t-2xl border-t pt-2`}>
        {!titled && (
          <Words
            kind="caption"
            ink="quiet"
            numberOfLines={4}
            className="flex-1 py-1"
          >
            {dotted(...columns.map(one => `${one.number}\u00a0${one.title}`))}
          </Words>
        )}
        {paging && (
          <>
            <IconButton
              icon={ChevronLeft}
              label={`Earlier ${what}`}
              repeats
              {...paging.earlier}
            />
            <IconButton
              icon={ChevronRight}
              label={`Later ${what}`}
              repeats
              {...paging.later}
            />
          </>
        )}
      </View>
      <View className={`${GRID_SIDES} border-b pb-2 pt-1`}>
        <Words kind="section" ink="quiet" className={`${GRID_LOT} self-start`}>
          {rows}
        </Words>
        {columns.map(column => (
          <View key={column.id} style={cell} className="self-start px-1">
            <Words
              kind="tag"
              ink="quiet"
              maxFontSizeMultiplier={FIXED_TEXT_SCALE}
              className="text-center"
            >
              {`${column.number}${pointOf(column)}`}
            </Words>
            {titled && (
              <Words kind="tag" numberOfLines={3} className="text-center">
                {column.title}
              </Words>
            )}
          </View>
        ))}
      </View>
    </>
  );
}

interface RowProps {
  itp: ItpStanding;
  layout: RegisterLayout;
  onOpen(itpId: string, stageId?: string): void;
}

export const RegisterRow = memo(({ itp, layout, onOpen }: RowProps) => {
  const { itpId, location } = itp.line;
  const kind = followUpKind(itp.line);
  const lot = kind ? `${location} ${kind.toLowerCase()}` : location;
  const failed = failedItems(itp.outstanding);
  const outOfView =
    failed.some(one => !layout.columns.some(({ id }) => id === one.stageId)) &&
    `${failed.length} failed`;
  return (
    <View className={`${GRID_SIDES} border-b`}>
      <Tappable
        role="button"
        aria-label={dotted(lot, outOfView)}
        onPress={() => onOpen(itpId)}
        className={`${GRID_LOT} min-h-[52px] justify-center py-1 pr-1 active:opacity-70`}
      >
        <Words kind="label" numberOfLines={3}>
          {location}
        </Words>
        {kind && (
          <Words kind="caption" ink="quiet" numberOfLines={1}>
            {kind}
          </Words>
        )}
        {!!outOfView && (
          <Words kind="tag" ink="fail-ink">
            {outOfView}
          </Words>
        )}
      </Tappable>
      {layout.columns.map(({ id, title }) => {
        const state = cellState(itp, id);
        if (!state) {
          return <View key={id} style={layout.cell} />;
        }
        const { label, tone, icon } = CELL_LOOKS[state];
        return (
          <Tappable
            key={id}
            role="button"
            aria-label={`${lot}, ${title}: ${label}`}
            onPress={() => onOpen(itpId, id)}
            style={layout.cell}
            className="h-12 p-1 active:opacity-70"
          >
            <View
              className={`flex-1 items-center justify-center rounded-xl ${TINT[tone]}`}
            >
              {icon && <Icon of={icon} ink={tone} size={18} />}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
});

export const GridEnd = () => (
  <View className="-mt-px h-4 rounded-b-2xl border-x border-b border-border bg-card" />
);

/** Closes the grid, and says what its marks mean. */
export function RegisterKey() {
  return (
    <>
      <GridEnd />
      <View className="flex-row flex-wrap gap-2">
        {Object.values(CELL_LOOKS).map(
          look => look.icon && <Pill key={look.label} {...look} />,
        )}
      </View>
      <Words kind="small" ink="quiet">
        H is a hold point, and W a witness point.
      </Words>
    </>
  );
}
