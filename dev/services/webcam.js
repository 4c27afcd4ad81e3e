import { transfer, wrap } from 'comlink';

const FRAME_INTERVAL_MS = 100;
const VIDEO_CONSTRAINTS = { facingMode: 'environment', width: 1280 };

let decoder;

export async function hasWebcam() {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.some(device => device.kind === 'videoinput');
}

/** Of the labels whose center is visible, the one nearest the middle. */
function findCenteredLabel(labels, video) {
  // The video's rectangle includes its zoom transform; its parent clips it.
  const { width, height } = video.getBoundingClientRect();
  const viewfinder = video.parentElement.getBoundingClientRect();
  const scale = Math.max(width / video.videoWidth, height / video.videoHeight);
  const getDistance = ({ offsetX, offsetY }) => Math.hypot(offsetX, offsetY);
  return labels
    .filter(
      ({ offsetX, offsetY }) =>
        Math.abs(offsetX) * scale < viewfinder.width / 2 &&
        Math.abs(offsetY) * scale < viewfinder.height / 2,
    )
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}

async function decodeFrames({ video, signal, onFrame }) {
  decoder ??= wrap(
    new Worker(new URL('./barcodeWorker.js', import.meta.url), {
      type: 'module',
    }),
  );
  while (!signal.aborted) {
    const bitmap = await createImageBitmap(video);
    const labels = await decoder.decodeFrame(transfer(bitmap, [bitmap]));
    const label = findCenteredLabel(labels, video);
    if (label && !signal.aborted) {
      onFrame(label.code);
    }
    await new Promise(resolve => setTimeout(resolve, FRAME_INTERVAL_MS));
  }
}

/**
 * Plays the webcam in `container` until `signal` aborts, and calls `onFrame(code)`
 * for each frame that has a label in the viewfinder.
 */
export async function scanWebcam({ container, signal, onStart, onFrame }) {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: VIDEO_CONSTRAINTS,
  });
  const [track] = stream.getVideoTracks();
  const video = Object.assign(document.createElement('video'), {
    srcObject: stream,
    ariaHidden: 'true',
    muted: true,
    playsInline: true,
  });
  try {
    signal.throwIfAborted();
    container.prepend(video);
    await video.play();
    onStart(track);
    await decodeFrames({ video, signal, onFrame });
  } finally {
    track.stop();
    video.remove();
  }
}
