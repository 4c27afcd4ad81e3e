import { useMemo, useRef } from 'react';
import { sizes, spacing } from '../../theme';

/**
 * Scrolls a cart screen so that its picker is usable on a short screen: the
 * search field above the keyboard, and each result above the action bar.
 */
export function usePickerScroll() {
  const listRef = useRef(null);

  return useMemo(() => {
    let picker = { y: 0, height: 0 };
    let listHeight = Infinity;
    let scrollOffset = 0;
    let hasScanned = false;

    function scrollToResult() {
      const offset = picker.y + picker.height + spacing.lg - listHeight;
      if (hasScanned && offset > scrollOffset) {
        listRef.current.scrollToOffset({ offset });
      }
    }

    return {
      listProps: {
        ref: listRef,
        onLayout({ nativeEvent }) {
          listHeight = nativeEvent.layout.height || Infinity;
        },
        onScroll({ nativeEvent }) {
          scrollOffset = nativeEvent.contentOffset.y;
        },
      },
      pickerProps: {
        onLayout({ nativeEvent: { layout } }) {
          const hasGrown = layout.height > picker.height;
          picker = layout;
          if (hasGrown) {
            scrollToResult();
          }
        },
        onResult() {
          hasScanned = true;
          scrollToResult();
        },
        onSearchKeyboardShow() {
          listRef.current.scrollToOffset({
            offset: picker.y + sizes.touchTarget,
          });
        },
      },
    };
  }, []);
}
