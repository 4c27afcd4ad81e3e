import {
  memo,
  useCallback,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { CardTitle } from './Card';
import { layoutStyles, SplitRow, Stack } from './layout';

const INITIAL_ROW_COUNT = 10;

function RowFrame({ children }) {
  return (
    <View style={styles.sides}>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

const MemoizedRow = memo(function MemoizedRow({ RowComponent, row, rowProps }) {
  return (
    <RowFrame>
      <RowComponent row={row} {...rowProps} />
    </RowFrame>
  );
});

/**
 * A scrolling page: `header`, a card of virtualized `rows`, and `panel`, which
 * follows a few rows but precedes many, so that it stays in reach. A row
 * re-renders only when it or `rowProps` changes identity.
 */
export function CardList({
  ref,
  header,
  title,
  titleAction,
  rows,
  RowComponent,
  rowProps,
  emptyText,
  panel,
  ...listProps
}) {
  const listRef = useRef(null);
  const panelOffset = useRef(0);
  // Decided once, because moving the panel would remount it.
  const [isPanelFirst] = useState(
    Boolean(panel) && rows.length > INITIAL_ROW_COUNT,
  );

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

  const renderRow = useCallback(
    ({ item }) => (
      <MemoizedRow RowComponent={RowComponent} row={item} rowProps={rowProps} />
    ),
    [RowComponent, rowProps],
  );

  return (
    <FlatList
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
        <Stack>
          {header}
          {isPanelFirst && <Stack onLayout={recordPanelOffset}>{panel}</Stack>}
          <SplitRow style={[styles.sides, styles.top]}>
            <CardTitle>{title}</CardTitle>
            {titleAction}
          </SplitRow>
        </Stack>
      }
      ListEmptyComponent={
        <RowFrame>
          <AppText color="secondary">{emptyText}</AppText>
        </RowFrame>
      }
      ListFooterComponent={
        <Stack>
          <View style={[styles.sides, styles.bottom]} />
          {!isPanelFirst && panel}
        </Stack>
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  sides: {
    paddingHorizontal: spacing.md,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: sizes.border,
    borderRightWidth: sizes.border,
  },
  top: {
    minHeight: sizes.touchTarget + sizes.border,
    borderTopWidth: sizes.border,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  row: {
    minHeight: sizes.listRow,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderColor: colors.border,
    borderTopWidth: sizes.border,
  },
  bottom: {
    height: radii.card,
    marginTop: -spacing.xs,
    borderBottomWidth: sizes.border,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
