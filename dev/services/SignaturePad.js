import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import CanvasSignaturePad from 'signature_pad';
import { colors } from '../../src/theme';

const CANVAS_STYLE = { position: 'absolute', width: '100%', height: '100%' };

function resizeCanvas(canvas, pad) {
  // A screen under another one has no size, but keeps its signature.
  if (canvas.offsetWidth > 0) {
    canvas.width = canvas.offsetWidth * devicePixelRatio;
    canvas.height = canvas.offsetHeight * devicePixelRatio;
    canvas.getContext('2d').scale(devicePixelRatio, devicePixelRatio);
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
      return pad.isEmpty() ? null : pad.toDataURL('image/png').split(',')[1];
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
