// A pause is counted in timer ticks rather than in elapsed time: while the thread
// is blocked, keys queue up and at most one tick passes.
const TICK_INTERVAL_MS = 15;
const SINGLE_KEY_TICK_COUNT = 2;
const MAX_PAUSE_TICK_COUNT = 4;
const MIN_BURST_LENGTH = 2;
// Typing that queued up behind a blocked thread shows no pause, but its events
// keep the times of the UI thread.
const MAX_KEY_INTERVAL_MS = 70;

/** The character that turns `previousText` into `text`, over any selection, or null. */
function findTypedKey(previousText, text) {
  let index = 0;
  while (index < text.length && text[index] === previousText[index]) {
    index += 1;
  }
  const isSingleKey =
    index < text.length &&
    previousText.slice(index).endsWith(text.slice(index + 1));
  return isSingleKey ? text[index] : null;
}

function isTypedByHand({ keys, slowKeyCount }) {
  return keys.length < MIN_BURST_LENGTH || slowKeyCount >= keys.length / 2;
}

/**
 * Tells a keyboard-wedge scanner from typing in one text field. A burst is two
 * or more keys and then Enter, without a pause. Keys are held back until it is
 * clear which they are. `getField()` returns the field's `value` and handlers:
 * `onChangeText(text)` and `onEnter(text)` for typing, and `onBurst(code)`.
 * `onPendingText(text)` receives what the field must show meanwhile, or null.
 */
export function createBurstDetector(getField, onPendingText) {
  // The keys since the last pause.
  let run = null;
  let timeoutId;
  let eventTime;
  let isSlowKey = false;

  function setEventTime(time) {
    isSlowKey = time - eventTime > MAX_KEY_INTERVAL_MS;
    eventTime = time;
  }

  function reportText(text) {
    if (text !== run.reportedText) {
      run.reportedText = text;
      getField().onChangeText(text);
    }
  }

  function endRun() {
    clearTimeout(timeoutId);
    if (run) {
      reportText(run.text);
      run = null;
      onPendingText(null);
    }
  }

  function scheduleTick(tickCount) {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => {
      if (tickCount === MAX_PAUSE_TICK_COUNT) {
        endRun();
        return;
      }
      if (
        tickCount === SINGLE_KEY_TICK_COUNT &&
        run.keys.length < MIN_BURST_LENGTH
      ) {
        reportText(run.text);
      }
      scheduleTick(tickCount + 1);
    }, TICK_INTERVAL_MS);
  }

  function showPendingText(text) {
    run.text = text;
    onPendingText(text);
    scheduleTick(1);
  }

  /** Returns whether Enter belongs to a burst. */
  function consumeEnter() {
    // Android reports the keypad's Enter twice, and some scanners send two.
    if (run?.keys === '' && run.hasBurst) {
      return true;
    }
    if (!run || isTypedByHand(run)) {
      return false;
    }
    const code = run.keys;
    Object.assign(run, { keys: '', hasBurst: true });
    reportText(run.initialText);
    showPendingText(run.initialText);
    getField().onBurst(code);
    return true;
  }

  function handleChange(nativeText) {
    const { value } = getField();
    run ??= { initialText: value, reportedText: value, text: value, keys: '' };
    const key = findTypedKey(run.text, nativeText);
    // A phone ignores the removal of a burst once a further key has arrived.
    const lateKey =
      !key && run.hasBurst && findTypedKey(run.nativeText, nativeText);
    const typedKey = key || lateKey;
    run.nativeText = nativeText;
    // A multiline field reports Enter as a line feed.
    if (typedKey === '\n' && consumeEnter()) {
      return;
    }
    if (typedKey && typedKey !== '\n') {
      run.slowKeyCount = run.keys ? run.slowKeyCount + Number(isSlowKey) : 0;
      run.keys += typedKey;
      showPendingText(key ? nativeText : run.text + lateKey);
    } else {
      run.text = nativeText;
      endRun();
    }
  }

  function handleEnter() {
    if (!consumeEnter()) {
      const text = run?.text ?? getField().value;
      endRun();
      getField().onEnter(text);
    }
  }

  return { setEventTime, handleChange, handleEnter, endRun };
}
