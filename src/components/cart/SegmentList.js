import { memo, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { CardSegment } from '../CardSegment';
import { layoutStyles } from '../layout';

// The most of the window's height that a cart screen leaves to its list.
const LIST_HEIGHT_RATIO = 0.8;

export function MessageRow({ message }) {
  return (
    <AppText color="secondary" style={styles.message}>
      {message}
    </AppText>
  );
}

const Segment = memo(function Segment({
  Component,
  tone,
  isFirst,
  isLast,
  ...props
}) {
  return (
    <CardSegment
      tone={tone}
      isFirst={isFirst}
      isLast={isLast}
      style={Component.segmentStyle}
    >
      <Component {...props} />
    </CardSegment>
  );
});

function renderSegment({ item: { key, ...props } }) {
  return <Segment key={key} {...props} />;
}

/**
 * A virtualized list of `cards`. A card is an array of segments, `{ key,
 * Component, tone, ...props }`; each re-renders only when a prop changes.
 * The list returns to its top for each new `scrollKey`.
 */
export function SegmentList({ cards, scrollKey, ...listProps }) {
  const listRef = useRef(null);
  const appliedScrollKey = useRef(scrollKey);
  useEffect(() => {
    if (scrollKey !== undefined && scrollKey !== appliedScrollKey.current) {
      listRef.current.scrollToOffset({ offset: 0, animated: false });
    }
    appliedScrollKey.current = scrollKey;
  }, [scrollKey]);

  const { height } = useWindowDimensions();
  const segments = cards.flatMap(card =>
    card.map((segment, index) => ({
      ...segment,
      isFirst: index === 0,
      isLast: index === card.length - 1,
    })),
  );
  return (
    <FlatList
      ref={listRef}
      data={segments}
      renderItem={renderSegment}
      initialNumToRender={Math.ceil(
        (height * LIST_HEIGHT_RATIO) / sizes.listRow,
      )}
      strictMode
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      // Clipping would detach a focused note field on Android.
      removeClippedSubviews={false}
      style={styles.list}
      contentContainerStyle={layoutStyles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexBasis: sizes.minListHeight, flexShrink: 0 },
  message: { paddingVertical: spacing.sm },
});
