import { useIsFocused, useNavigation } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { Keyboard, Platform } from 'react-native';
import { createBurstDetector } from '../utils/burstDetector';

// Android runs a view command before the prop updates of the same frame.
const PROP_UPDATE_DELAY_MS = 50;

/** The scope of the enclosing WedgeScope, or null. */
export const WedgeContext = createContext(null);

/**
 * Returns the props of a TextInput. In a WedgeScope, a scanner's burst goes to
 * the scope instead of `onChangeText`, and `onEnter(text)` follows typing by hand.
 */
export function useWedgeInput({ onEnter = Keyboard.dismiss, ...inputProps }) {
  const scope = useContext(WedgeContext);
  const [pendingText, setPendingText] = useState(null);
  const field = useRef(null);
  const [detector] = useState(() =>
    createBurstDetector(() => field.current, setPendingText),
  );

  useLayoutEffect(() => {
    field.current = {
      value: inputProps.value,
      onChangeText: inputProps.onChangeText,
      onEnter,
      onBurst: scope?.handleBurst,
    };
  });
  useEffect(() => () => scope?.releaseFocus(detector), [scope, detector]);

  if (!scope) {
    return inputProps;
  }
  return {
    ...inputProps,
    value: pendingText ?? inputProps.value,
    // A correction at Enter would rewrite the burst.
    autoCorrect: false,
    submitBehavior: inputProps.multiline ? 'newline' : 'submit',
    onChange: event => detector.setEventTime(event.nativeEvent.timeStamp),
    onChangeText: detector.handleChange,
    onSubmitEditing: detector.handleEnter,
    onFocus() {
      scope.recordFocus(detector);
      inputProps.onFocus();
    },
    onBlur() {
      detector.endRun();
      scope.releaseFocus(detector);
      inputProps.onBlur();
    },
  };
}

/**
 * The props of a WedgeScope's code field. It holds the focus whenever no other
 * field does, and raises the on-screen keyboard only when it is tapped.
 */
export function useCodeField() {
  const scope = useContext(WedgeContext);
  const navigation = useNavigation();
  const isScreenFocused = useIsFocused();
  const ref = useRef(null);
  const hadKeyboard = useRef(false);
  const [focusRequest, setFocusRequest] = useState({ hasKeyboard: false });

  useEffect(
    () =>
      scope.registerCodeField(() =>
        setFocusRequest({ hasKeyboard: false, isFallback: true }),
      ),
    [scope],
  );

  // A field cannot take the focus until its screen is in the window.
  useEffect(
    () => navigation.addListener('transitionEnd', scope.ensureFocus),
    [navigation, scope],
  );

  useLayoutEffect(() => {
    function applyFocus() {
      // The press that made the request may also have mounted an autoFocus field.
      if (
        isScreenFocused &&
        focusRequest.isFallback &&
        scope.hasFocusedField()
      ) {
        return;
      }
      // focus() is a no-op after an earlier call, even one that failed natively.
      ref.current.blur();
      if (isScreenFocused) {
        ref.current.focus();
      }
    }
    const hasPropChanged = hadKeyboard.current !== focusRequest.hasKeyboard;
    hadKeyboard.current = focusRequest.hasKeyboard;
    if (Platform.OS === 'android' && hasPropChanged) {
      const timeoutId = setTimeout(applyFocus, PROP_UPDATE_DELAY_MS);
      return () => clearTimeout(timeoutId);
    }
    applyFocus();
    return undefined;
  }, [isScreenFocused, focusRequest, scope]);

  return {
    ref,
    showSoftInputOnFocus: focusRequest.hasKeyboard,
    onPress() {
      if (!focusRequest.hasKeyboard) {
        setFocusRequest({ hasKeyboard: true });
      }
    },
  };
}
