/**
 * Returns `callWorker(method, argument, transferList)`, which runs a method
 * given to `serveWorkerMethods`. The first call starts the worker, as does the
 * first call after a worker failure.
 */
export function createWorkerClient(createWorker) {
  const pendingCalls = new Map();
  let nextCallId = 0;
  let worker = null;

  function settleCall({ callId, result, errorMessage }) {
    const { resolve, reject } = pendingCalls.get(callId);
    pendingCalls.delete(callId);
    if (errorMessage === undefined) {
      resolve(result);
    } else {
      reject(new Error(errorMessage));
    }
  }

  function handleWorkerError({ message = 'Worker script failed to load' }) {
    worker.terminate();
    worker = null;
    for (const callId of pendingCalls.keys()) {
      settleCall({ callId, errorMessage: message });
    }
  }

  return function callWorker(method, argument, transferList = []) {
    if (!worker) {
      worker = createWorker();
      worker.onmessage = event => settleCall(event.data);
      worker.onerror = handleWorkerError;
    }
    return new Promise((resolve, reject) => {
      const callId = nextCallId++;
      worker.postMessage({ callId, method, argument }, transferList);
      pendingCalls.set(callId, { resolve, reject });
    });
  };
}

/** The worker's side of `createWorkerClient`. */
export function serveWorkerMethods(methods) {
  self.onmessage = async ({ data: { callId, method, argument } }) => {
    try {
      self.postMessage({ callId, result: await methods[method](argument) });
    } catch (error) {
      self.postMessage({
        callId,
        errorMessage: error.message ?? String(error),
      });
    }
  };
}
