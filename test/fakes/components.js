import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { createFrameFilter } from '../../src/domain/frameFilter';
import { FAKE_SIGNATURE_PNG } from './services';

function createFakeScanner(clock) {
  const isNewRead = createFrameFilter();
  let mountedProps = null;

  function Scanner(props) {
    useEffect(() => {
      if (mountedProps) {
        throw new Error('A second Scanner was mounted');
      }
      mountedProps = props;
      return () => {
        mountedProps = null;
      };
    }, [props]);
    return <View testID="scanner" />;
  }

  const scanner = {
    getProps: () => mountedProps,
    emitCode: code => !mountedProps.isPaused && mountedProps.onRead(code),
    emitFrame: code =>
      isNewRead(code, clock.getTime(), mountedProps.isPaused) &&
      scanner.emitCode(code),
  };
  return { Scanner, scanner };
}

/** Fire a `stroke` event on the element named `label` to sign. */
function SignaturePad({ ref, label, onStrokeStart, onStrokeEnd }) {
  const png = useRef(null);
  useImperativeHandle(ref, () => ({
    readSignature: async () => png.current,
    clearSignature() {
      png.current = null;
    },
  }));

  function handleStroke() {
    onStrokeStart();
    png.current = FAKE_SIGNATURE_PNG;
    onStrokeEnd();
  }

  return <View aria-label={label} onStroke={handleStroke} />;
}

/** Fire a `confirm` event with a Date on the `picker` test id to choose. */
function DateTimePicker(props) {
  if (!(props.value instanceof Date) || props.value < props.minimumDate) {
    throw new Error(`Invalid picker value: value=${props.value}`);
  }
  return <View testID="picker" {...props} />;
}

export function createFakeComponents(clock) {
  return { ...createFakeScanner(clock), SignaturePad, DateTimePicker };
}
