import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import { View } from 'react-native';
import { usePane } from '../navigation/panes';
import { ListRow } from './Card';
import { ScreenFrame, type ScreenProps } from './Screen';
import { Scroller } from './Scroller';
import { StillArriving } from './StillArriving';
import { Waiting, type Loading } from './Waiting';

interface Props<Row> extends ScreenProps {
  /** Undefined while they are being read. */
  rows: readonly Row[] | null | undefined;
  /** The read behind `rows`, so that its error can be shown, and its next page asked for. */
  read?: Loading & { showMore?(shown: number): void };
  keyOf(row: Row): string;
  renderRow(row: Row, index: number): ReactElement;
  empty?: ReactElement;
  footer?: ReactNode;
  /** Rows that draw their own spacing, such as a timeline's. */
  joined?: boolean;
  /** The row that it opens at. */
  firstRow?: number;
  listRef?: Ref<FlashListRef<Row>>;
}

const STAY_AT_TOP = { disabled: true };

interface RowProps {
  id: string;
  lastTapped: RefObject<string | null>;
  children: ReactNode;
}

function MarkedRow({ id, lastTapped, children }: RowProps) {
  const open = !!usePane().record && lastTapped.current === id;
  const row = useMemo(
    () => ({ open, tapped: () => void (lastTapped.current = id) }),
    [open, id, lastTapped],
  );
  return <ListRow value={row}>{children}</ListRow>;
}

/** A screen of virtualised rows. Its children scroll away above them. */
export function ListScreen<Row>(props: Props<Row>) {
  const {
    rows,
    read,
    keyOf,
    renderRow,
    empty,
    footer,
    joined,
    firstRow,
    listRef,
    children,
    ...frame
  } = props;
  const lastTapped = useRef<string>(null);
  return (
    <ScreenFrame {...frame}>
      <FlashList
        ref={listRef}
        data={rows}
        initialScrollIndex={firstRow}
        keyExtractor={keyOf}
        renderScrollComponent={Scroller}
        maintainVisibleContentPosition={STAY_AT_TOP}
        onEndReached={() => read?.showMore?.(rows?.length ?? 0)}
        onEndReachedThreshold={1}
        renderItem={({ item, index }) => (
          // Keyed, so that a recycled cell never keeps another row's state.
          <View
            key={keyOf(item)}
            testID="list-row"
            className={joined ? 'px-6' : 'px-6 pb-3'}
          >
            <MarkedRow id={keyOf(item)} lastTapped={lastTapped}>
              {renderRow(item, index)}
            </MarkedRow>
          </View>
        )}
        ListHeaderComponent={
          children ? <View className="gap-3 px-6 pb-3">{children}</View> : null
        }
        ListEmptyComponent={
          <View className="px-6">{rows ? empty : <Waiting read={read} />}</View>
        }
        ListFooterComponent={
          <View className={`gap-3 px-6 ${frame.floating ? 'pb-28' : 'pb-3'}`}>
            <StillArriving />
            {footer}
          </View>
        }
      />
    </ScreenFrame>
  );
}
