import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import CanvasSignaturePad from 'signature_pad';
import { MAX_SIGNATURE_PIXEL_COUNT } from '../../src/domain/signatures';
import { colors } from '../../src/theme';

const CANVAS_STYLE = { position: 'absolute', width: '100%', height: '100%' };

function resizeCanvas(canvas, pad) {
  const { offsetWidth, offsetHeight } = canvas;
  // A screen under another one has no size, but keeps its signature.
  if (offsetWidth > 0) {
    const scale = Math.min(
      devicePixelRatio,
      Math.sqrt(MAX_SIGNATURE_PIXEL_COUNT / (offsetWidth * offsetHeight)),
    );
    canvas.width = offsetWidth * scale;
    canvas.height = offsetHeight * scale;
    canvas.getContext('2d').scale(scale, scale);
    pad.redraw();
  }
}

export function SignaturePad({ ref, label, onStrokeStart, onStrokeEnd }) {
  const canvasRef = useRef(null);
  const padRef = useRef(null);
  const handleStrokeStart = useEffectEvent(() => onStrokeStart?.());
  const handleStrokeEnd = useEffectEvent(() => onStrokeEnd?.());

  useEffect(() => {
    const canvas = canvasRef.current;
    const pad = new CanvasSignaturePad(canvas, { penColor: colors.text });
    pad.addEventListener('beginStroke', () => handleStrokeStart());
    pad.addEventListener('endStroke', () => handleStrokeEnd());
    padRef.current = pad;
    const observer = new ResizeObserver(() => resizeCanvas(canvas, pad));
    observer.observe(canvas);
    return () => {
      observer.disconnect();
      pad.off();
    };
  }, []);

  useImperativeHandle(ref, () => ({
    async readSignature() {
      const pad = padRef.current;
      const png = pad.toDataURL('image/png').split(',')[1];
      return pad.isEmpty() ? null : { png, strokes: pad.toData() };
    },
    clearSignature: () => padRef.current.clear(),
  }));

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label={label}
      style={CANVAS_STYLE}
    />
  );
}
