import { createFrameFilter } from '../../src/domain/frameFilter';
import { createWorkerClient } from '../utils/workerRpc';

const FRAME_INTERVAL_MS = 100;
const VIDEO_CONSTRAINTS = { facingMode: 'environment', width: 1280 };

const callDecoder = createWorkerClient(
  () =>
    new Worker(new URL('./barcodeWorker.js', import.meta.url), {
      type: 'module',
    }),
);

export async function hasWebcam() {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.some(device => device.kind === 'videoinput');
}

async function decodeFrames({ video, signal, onRead }) {
  const isNewRead = createFrameFilter();
  while (!signal.aborted) {
    const bitmap = await createImageBitmap(video);
    for (const code of await callDecoder('decodeFrame', bitmap, [bitmap])) {
      if (!signal.aborted && isNewRead(code, performance.now())) {
        onRead(code);
      }
    }
    await new Promise(resolve => setTimeout(resolve, FRAME_INTERVAL_MS));
  }
}

/** Plays the webcam in `video` and reports reads until `signal` aborts. */
export async function scanWebcam({ video, signal, onStart, onRead }) {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: VIDEO_CONSTRAINTS,
  });
  const [track] = stream.getVideoTracks();
  try {
    signal.throwIfAborted();
    video.srcObject = stream;
    await video.play();
    onStart(track);
    await decodeFrames({ video, signal, onRead });
  } finally {
    track.stop();
  }
}
