import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { ScreenFrame, type ScreenProps } from './Screen';
import { Scroller } from './Scroller';
import { Waiting, type Loading } from './Waiting';

interface Props<Row> extends ScreenProps {
  /** Undefined while they are being read. */
  rows: readonly Row[] | null | undefined;
  /** The read behind `rows`, so that its error can be shown. */
  read?: Loading;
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
  return (
    <ScreenFrame {...frame}>
      <FlashList
        ref={listRef}
        data={rows}
        initialScrollIndex={firstRow}
        keyExtractor={keyOf}
        renderScrollComponent={Scroller}
        maintainVisibleContentPosition={STAY_AT_TOP}
        renderItem={({ item, index }) => (
          // Keyed, so that a recycled cell never keeps another row's state.
          <View key={keyOf(item)} className={joined ? 'px-6' : 'px-6 pb-3'}>
            {renderRow(item, index)}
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
            {footer}
          </View>
        }
      />
    </ScreenFrame>
  );
}
