import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { WedgeContext } from '../hooks/useWedgeScanner';
import { Fill } from './layout';

// Long enough for the focus event of the field that caused a blur to arrive.
const REFOCUS_DELAY_MS = 50;

function createScope(handleBurst) {
  let focusedField = null;
  let focusCodeField = null;
  let isTabNavigation = false;
  let timeoutId;

  function ensureFocus() {
    if (!focusedField) {
      focusCodeField?.();
    }
  }

  return {
    handleBurst,
    ensureFocus,
    hasFocusedField: () => focusedField !== null,
    cancelRefocus: () => clearTimeout(timeoutId),
    registerCodeField(callback) {
      focusCodeField = callback;
      return () => {
        focusCodeField = null;
      };
    },
    recordFocus(field) {
      focusedField = field;
      isTabNavigation = false;
    },
    releaseFocus(field) {
      if (focusedField === field) {
        focusedField = null;
        clearTimeout(timeoutId);
        timeoutId = isTabNavigation
          ? null
          : setTimeout(ensureFocus, REFOCUS_DELAY_MS);
      }
    },
    // Tab may move the focus to a control; the first character takes it back.
    handleKeyDown({ nativeEvent: { key } }) {
      isTabNavigation = key === 'Tab';
      if (/^\S$/.test(key)) {
        ensureFocus();
      }
    },
  };
}

/**
 * Passes each burst of a keyboard-wedge scanner to `onRead`, whichever field in
 * `children` has the focus. Only a text field receives keys on a phone, so the
 * focus returns to the code field; see `useCodeField`.
 */
export function WedgeScope({ onRead, children }) {
  const onReadRef = useRef(onRead);
  const [scope] = useState(() => createScope(code => onReadRef.current(code)));

  useLayoutEffect(() => {
    onReadRef.current = onRead;
  });
  useEffect(() => scope.cancelRefocus, [scope]);

  return (
    <Fill onKeyDownCapture={scope.handleKeyDown}>
      <WedgeContext value={scope}>{children}</WedgeContext>
    </Fill>
  );
}
