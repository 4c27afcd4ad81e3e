import { Suspense, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Camera } from 'react-native-camera-kit';
import { createFrameFilter } from '../domain/frameFilter';

// The delay applies across codes, so it limits how fast labels can be read.
const THROTTLE_DELAY_MS = 100;

// iOS ignores `upc-a` and reports those codes as EAN-13.
const BARCODE_TYPES = [
  'code-128',
  'code-39',
  'ean-13',
  'ean-8',
  'qr',
  'upc-a',
  'upc-e',
];

export function Scanner({ isTorchOn, onRead, onError }) {
  const [isNewRead] = useState(createFrameFilter);
  // Android drops `torchMode` until the camera is bound, which emits onZoom.
  const [isTorchReady, setIsTorchReady] = useState(Platform.OS === 'ios');

  function handleFrame({ nativeEvent: { codeStringValue } }) {
    if (codeStringValue && isNewRead(codeStringValue, Date.now())) {
      onRead(codeStringValue);
    }
  }

  function handleError({ nativeEvent: { errorMessage } }) {
    onError(new Error(`Camera failed: errorMessage=${errorMessage}`));
  }

  return (
    <View style={styles.container}>
      <Suspense>
        <Camera
          style={StyleSheet.absoluteFill}
          resizeMode="cover"
          scanBarcode
          allowedBarcodeTypes={BARCODE_TYPES}
          scanThrottleDelay={THROTTLE_DELAY_MS}
          torchMode={isTorchOn && isTorchReady ? 'on' : 'off'}
          onZoom={() => setIsTorchReady(true)}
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
