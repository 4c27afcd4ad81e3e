import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createFrameFilter } from '../../src/domain/frameFilter';
import { subscribeToEmittedScans } from './emittedScans';
import { scanWebcam } from './webcam';
import './Scanner.css';

// These leave the Scanner mounted, because `emitScan` needs no webcam.
const HINTS_BY_ERROR_NAME = {
  NotFoundError: 'No webcam found',
  NotAllowedError: 'Webcam blocked by the browser',
};

export function Scanner({ isPaused, isTorchOn, zoomFactor, onRead, onError }) {
  const containerRef = useRef(null);
  const [isNewRead] = useState(createFrameFilter);
  const [track, setTrack] = useState(null);
  const [hint, setHint] = useState(null);

  const handleEmittedScan = useEffectEvent(code => {
    if (!isPaused) {
      onRead(code);
    }
  });
  const handleFrame = useEffectEvent(code => {
    if (isNewRead(code, performance.now(), isPaused)) {
      onRead(code);
    }
  });
  const handleError = useEffectEvent(error => {
    if (error.name in HINTS_BY_ERROR_NAME) {
      setHint(HINTS_BY_ERROR_NAME[error.name]);
    } else {
      onError(error);
    }
  });

  useEffect(() => subscribeToEmittedScans(code => handleEmittedScan(code)), []);

  useEffect(() => {
    const controller = new AbortController();
    scanWebcam({
      container: containerRef.current,
      signal: controller.signal,
      onStart: setTrack,
      onFrame: code => handleFrame(code),
    }).catch(error => {
      if (!controller.signal.aborted) {
        handleError(error);
      }
    });
    return () => controller.abort();
  }, []);

  useEffect(() => {
    if (track?.getCapabilities().torch) {
      track
        .applyConstraints({ advanced: [{ torch: isTorchOn }] })
        .catch(error => handleError(error));
    }
  }, [track, isTorchOn]);

  return (
    <div
      ref={containerRef}
      className="scanner"
      style={{ '--zoom-factor': zoomFactor }}
    >
      {hint && <p>{hint}</p>}
    </div>
  );
}
