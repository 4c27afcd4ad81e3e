import { useRef, useState } from 'react';
import { trimCode } from '../domain/textKeys';

/**
 * The props of a text field that a keyboard-wedge scanner can type into: Enter
 * passes the text to `onRead`, clears the field and keeps the focus.
 */
export function useCodeInput(onRead) {
  const ref = useRef(null);
  const [value, setValue] = useState('');
  // A phone ignores `clear()` once a further key has arrived. The submitted text
  // then stays in the field, and each change adds one character to it.
  const submission = useRef({ text: '', appendedCount: 0 });

  function handleChange(text) {
    const { text: submittedText, appendedCount } = submission.current;
    const isAppended =
      text.startsWith(submittedText) &&
      text.length === submittedText.length + appendedCount + 1;
    submission.current = {
      text: isAppended ? submittedText : '',
      appendedCount: appendedCount + 1,
    };
    setValue(text);
  }

  // The event has the whole code even when `value` lags behind the keystrokes.
  function handleSubmit({ nativeEvent: { text } }) {
    const { text: submittedText, appendedCount } = submission.current;
    // A single change may be a pasted code, such as LAP-10 after LAP-1.
    const code = appendedCount > 1 ? text.slice(submittedText.length) : text;
    submission.current = { text, appendedCount: 0 };
    ref.current.clear();
    setValue('');
    if (trimCode(code)) {
      onRead(code);
    }
  }

  return {
    ref,
    value,
    onChangeText: handleChange,
    onSubmitEditing: handleSubmit,
    submitBehavior: 'submit',
  };
}
