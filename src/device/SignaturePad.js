import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import SignatureCanvas from 'react-native-signature-canvas';
import { colors } from '../theme';
import { PAGE_SCRIPT, PAGE_STYLE } from './signaturePage';

export function SignaturePad({
  ref,
  label,
  onStrokeStart,
  onStrokeEnd,
  onError,
}) {
  const canvasRef = useRef(null);
  const isLoadedRef = useRef(false);
  const strokesRef = useRef([]);
  const readResolversRef = useRef([]);

  function resolveReads(png) {
    const drawing = png ? { png, strokes: strokesRef.current } : null;
    readResolversRef.current.splice(0).forEach(resolve => resolve(drawing));
  }

  // The library replaces a WebView whose process has ended only on iOS.
  function replaceWebView({ nativeEvent: { didCrash } }) {
    isLoadedRef.current = false;
    resolveReads(null);
    canvasRef.current.reinitialize();
    onError(new Error(`WebView render process ended: didCrash=${didCrash}`));
  }

  useImperativeHandle(ref, () => ({
    async readSignature() {
      if (!isLoadedRef.current) {
        return null;
      }
      // The page answers in order, so the strokes arrive before the image.
      return new Promise(resolve => {
        readResolversRef.current.push(resolve);
        canvasRef.current.getData();
        canvasRef.current.readSignature();
      });
    },
    clearSignature: () => canvasRef.current.clearSignature(),
  }));

  // Strokes come from touch events: the page reports a start only after a
  // round trip, and reports no end for a cancelled touch.
  return (
    <View
      accessible
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      onTouchStart={onStrokeStart}
      onTouchEnd={onStrokeEnd}
      onTouchCancel={onStrokeEnd}
    >
      <SignatureCanvas
        ref={canvasRef}
        webStyle={PAGE_STYLE}
        penColor={colors.text}
        trimWhitespace
        nestedScrollEnabled
        webviewProps={{
          injectedJavaScript: PAGE_SCRIPT,
          onRenderProcessGone: replaceWebView,
        }}
        onLoadEnd={() => {
          isLoadedRef.current = true;
        }}
        onGetData={json => {
          strokesRef.current = JSON.parse(json);
        }}
        onOK={dataUrl => resolveReads(dataUrl.split(',')[1])}
        onEmpty={() => resolveReads(null)}
      />
    </View>
  );
}
