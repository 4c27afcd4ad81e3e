import { createEmitter } from '../utils/emitter';

/** Reads that bypass the webcam. `emitScan` is false with no Scanner mounted. */
export const { emit: emitScan, subscribe: subscribeToEmittedScans } =
  createEmitter();
