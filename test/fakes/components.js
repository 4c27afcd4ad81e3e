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

const SIGNATURE_POINTS = [
  { x: 30, y: 90 },
  { x: 90, y: 40 },
  { x: 180, y: 100 },
];

/**
 * Fire a `stroke` event on the element named `label` to sign, or with an array
 * of `{ x, y }` to draw those points.
 */
function SignaturePad({ ref, label, onStrokeStart, onStrokeEnd }) {
  const strokesRef = useRef([]);
  useImperativeHandle(ref, () => ({
    async readSignature() {
      const strokes = strokesRef.current;
      return strokes.length > 0 ? { png: FAKE_SIGNATURE_PNG, strokes } : null;
    },
    clearSignature() {
      strokesRef.current = [];
    },
  }));

  function handleStroke(points = SIGNATURE_POINTS) {
    onStrokeStart();
    strokesRef.current.push({ points });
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
