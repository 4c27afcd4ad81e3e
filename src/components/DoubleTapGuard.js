import { createContext, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../theme';
import { Fill } from './layout';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** A function that takes the event of each press. */
export const DoubleTapContext = createContext(null);

/**
 * Covers the point of each press for a moment, so that the second tap of a
 * double tap cannot reach a row, dialog or screen that has replaced the control.
 * Taps elsewhere are not delayed.
 */
export function DoubleTapGuard({ children }) {
  const rootRef = useRef(null);
  const rootOrigin = useRef({ x: 0, y: 0 });
  const [blockerPosition, setBlockerPosition] = useState(null);

  // As a touch starts, so that the blocker needs no render after the press's own.
  function measureRoot() {
    rootRef.current.measure((left, top, width, height, x, y) => {
      rootOrigin.current = { x, y };
    });
    return false;
  }

  const blockSecondTap = useCallback(event => {
    const { pageX, pageY } = event?.nativeEvent ?? {};
    // A screen reader's activation has no coordinates.
    if (pageX !== undefined) {
      const { x, y } = rootOrigin.current;
      setBlockerPosition({ left: pageX - x, top: pageY - y });
    }
  }, []);

  useEffect(() => {
    if (!blockerPosition) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => setBlockerPosition(null),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [blockerPosition]);

  return (
    <Fill
      ref={rootRef}
      collapsable={false}
      onStartShouldSetResponderCapture={measureRoot}
      style={styles.root}
    >
      <DoubleTapContext value={blockSecondTap}>{children}</DoubleTapContext>
      {blockerPosition && (
        <View collapsable={false} style={[styles.blocker, blockerPosition]} />
      )}
    </Fill>
  );
}

const styles = StyleSheet.create({
  root: { overflow: 'hidden' },
  blocker: {
    position: 'absolute',
    width: sizes.button,
    height: sizes.button,
    margin: -sizes.button / 2,
  },
});
