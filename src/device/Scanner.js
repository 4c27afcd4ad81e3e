import { Suspense, useEffect, useState } from 'react';
import {
  AppState,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Camera } from 'react-native-camera-kit';
import { createFrameFilter } from '../domain/frameFilter';

// The delay applies across codes, so it limits how fast labels can be read.
const THROTTLE_DELAY_MS = 100;

const BARCODE_TYPES = [
  'codabar',
  'code-128',
  'code-39',
  'code-93',
  'data-matrix',
  'ean-13',
  'ean-8',
  'qr',
  'upc-e',
  // iOS reports UPC-A as EAN-13, and has other names for ITF.
  ...(Platform.OS === 'ios'
    ? ['interleaved-2of5', 'itf-14']
    : ['itf', 'upc-a']),
];

function CameraSession({ isTorchOn, zoomFactor, ...props }) {
  // Android drops `torchMode` until the camera is bound, which emits onZoom.
  const [isBound, setIsBound] = useState(Platform.OS === 'ios');
  // The system resets the torch and zoom in the background, and only a changed
  // prop sets them again.
  const [isForeground, setIsForeground] = useState(true);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      setIsForeground(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      resizeMode="cover"
      scanBarcode
      allowedBarcodeTypes={BARCODE_TYPES}
      scanThrottleDelay={THROTTLE_DELAY_MS}
      torchMode={isTorchOn && isBound && isForeground ? 'on' : 'off'}
      zoomMode="off"
      zoom={isForeground ? zoomFactor : 1}
      onZoom={() => setIsBound(true)}
      {...props}
    />
  );
}

/**
 * The patched camera-kit reports one code per frame: of those whose center is
 * inside the view, the one nearest the middle.
 */
export function Scanner({ isPaused, isTorchOn, zoomFactor, onRead, onError }) {
  const [isNewRead] = useState(createFrameFilter);
  // Android reads the display's rotation once per session, and the patch maps
  // coordinates with it, so a rotation must start a new session.
  const { width: windowWidth } = useWindowDimensions();

  function handleFrame({ nativeEvent: { codeStringValue } }) {
    if (codeStringValue && isNewRead(codeStringValue, Date.now(), isPaused)) {
      onRead(codeStringValue);
    }
  }

  function handleError({ nativeEvent: { errorMessage } }) {
    onError(new Error(`Camera failed: errorMessage=${errorMessage}`));
  }

  return (
    <View style={styles.container}>
      <Suspense>
        <CameraSession
          key={windowWidth}
          isTorchOn={isTorchOn}
          zoomFactor={zoomFactor}
          onReadCode={handleFrame}
          onError={handleError}
        />
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
});
