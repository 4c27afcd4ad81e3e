import {
  memo,
  useCallback,
  useDeferredValue,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { FlatList } from 'react-native';
import { AppText } from './AppText';
import { CardSegment, SegmentHeading } from './CardSegment';
import { layoutStyles, Stack } from './layout';

const INITIAL_ROW_COUNT = 10;

const MemoizedRow = memo(function MemoizedRow({
  RowComponent,
  row,
  rowProps,
  isLast,
}) {
  return (
    <CardSegment isLast={isLast} style={RowComponent.segmentStyle}>
      <RowComponent row={row} {...rowProps} />
    </CardSegment>
  );
});

/** Mounts and replaces `panel` in a render that follows the rest of the page. */
function DeferredPanel({ panel }) {
  return useDeferredValue(panel, null);
}

/**
 * A scrolling page: `header`, a card of virtualized `rows`, and `panel`, which
 * follows a few rows but precedes many, so that it stays in reach. A row
 * re-renders only when it or `rowProps` changes identity.
 */
export function CardList({
  ref,
  header,
  title,
  rows,
  RowComponent,
  rowProps,
  emptyText,
  emptyContent,
  panel,
  ...listProps
}) {
  const listRef = useRef(null);
  const panelOffset = useRef(0);
  const isLong = rows.length > INITIAL_ROW_COUNT;
  // Fixed while there is a panel, because moving it would remount it.
  const [isPanelFirst, setIsPanelFirst] = useState(isLong);
  if (!panel && isPanelFirst !== isLong) {
    setIsPanelFirst(isLong);
  }
  const hasLeadingPanel = isPanelFirst && Boolean(panel);

  useImperativeHandle(ref, () => ({
    scrollToOffset: options => listRef.current.scrollToOffset(options),
    scrollToPanel: () =>
      isPanelFirst
        ? listRef.current.scrollToOffset({ offset: panelOffset.current })
        : listRef.current.scrollToEnd(),
  }));

  function recordPanelOffset({ nativeEvent }) {
    panelOffset.current = nativeEvent.layout.y;
  }

  const lastRow = rows.at(-1);
  const renderRow = useCallback(
    ({ item }) => (
      <MemoizedRow
        RowComponent={RowComponent}
        row={item}
        rowProps={rowProps}
        isLast={item === lastRow}
      />
    ),
    [RowComponent, rowProps, lastRow],
  );

  return (
    <FlatList
      // The list starts again from its top when a panel appears there.
      key={hasLeadingPanel}
      ref={listRef}
      data={rows}
      initialNumToRender={INITIAL_ROW_COUNT}
      renderItem={renderRow}
      strictMode
      windowSize={3}
      // A keyboard can then scroll a page that has no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      // Android's camera stops decoding for good once clipping detaches it.
      removeClippedSubviews={false}
      contentContainerStyle={[layoutStyles.content, layoutStyles.page]}
      ListHeaderComponent={
        <>
          {header}
          {hasLeadingPanel && (
            <Stack onLayout={recordPanelOffset}>{panel}</Stack>
          )}
          <CardSegment isFirst>
            <SegmentHeading title={title} />
          </CardSegment>
        </>
      }
      ListHeaderComponentStyle={layoutStyles.stack}
      ListEmptyComponent={
        <CardSegment isLast>
          {emptyContent ?? <AppText color="secondary">{emptyText}</AppText>}
        </CardSegment>
      }
      ListFooterComponent={
        panel && !isPanelFirst ? <DeferredPanel panel={panel} /> : null
      }
      ListFooterComponentStyle={layoutStyles.stack}
      {...listProps}
    />
  );
}
