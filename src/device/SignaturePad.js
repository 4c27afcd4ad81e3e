import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import SignatureCanvas from 'react-native-signature-canvas';
import { colors } from '../theme';
import { applyTimeout } from './timeout';

const READ_TIMEOUT_MS = 5000;

// A constant, because changing it reloads the page and erases the drawing.
const WEB_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: none;
    box-shadow: none;
  }
  .m-signature-pad--footer, img { display: none; }
`;

export function SignaturePad({ ref, label, onStrokeStart, onStrokeEnd }) {
  const canvasRef = useRef(null);
  const isLoadedRef = useRef(false);
  const readResolversRef = useRef([]);

  function resolveReads(signaturePng) {
    readResolversRef.current
      .splice(0)
      .forEach(resolve => resolve(signaturePng));
  }

  useImperativeHandle(ref, () => ({
    async readSignature() {
      if (!isLoadedRef.current) {
        return null;
      }
      const read = new Promise(resolve => {
        readResolversRef.current.push(resolve);
        canvasRef.current.readSignature();
      });
      return applyTimeout(read, READ_TIMEOUT_MS, 'readSignature');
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
        webStyle={WEB_STYLE}
        penColor={colors.text}
        trimWhitespace
        nestedScrollEnabled
        onLoadEnd={() => {
          isLoadedRef.current = true;
        }}
        onOK={dataUrl => resolveReads(dataUrl.split(',')[1] || null)}
        onEmpty={() => resolveReads(null)}
      />
    </View>
  );
}
