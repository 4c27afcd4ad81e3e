import { useRef, useState } from 'react';
import { trimCode } from '../domain/textKeys';

/**
 * The props of a text field that a keyboard-wedge scanner can type into: Enter
 * passes the text to `onRead`, clears the field and keeps the focus.
 */
export function useCodeInput(onRead) {
  const ref = useRef(null);
  const [value, setValue] = useState('');

  // The event has the whole code even when `value` lags behind the keystrokes.
  function handleSubmit({ nativeEvent: { text } }) {
    ref.current.clear();
    setValue('');
    if (trimCode(text)) {
      onRead(text);
    }
  }

  return {
    ref,
    value,
    onChangeText: setValue,
    onSubmitEditing: handleSubmit,
    submitBehavior: 'submit',
  };
}
