import fc from 'fast-check';

const SEQUENCE_LENGTH = 200;

function createRandom(integers) {
  const getInteger = (minimum, maximum) =>
    minimum + (integers.next().value % (maximum - minimum + 1));
  return {
    getInteger,
    getBoolean: (percentage = 50) => getInteger(1, 100) <= percentage,
    pickValue: values => values[getInteger(0, values.length - 1)],
  };
}

/**
 * Runs `runStep()`, from a new `createStepRunner(random)` for each sequence.
 * MODEL_OPERATION_COUNT overrides `defaultStepCount`; MODEL_SEED sets the seed.
 */
export function runRandomSequences(defaultStepCount, createStepRunner) {
  const stepCount = Number(
    process.env.MODEL_OPERATION_COUNT ?? defaultStepCount,
  );
  return fc.assert(
    fc.asyncProperty(
      fc.infiniteStream(fc.nat(), { noHistory: true }),
      async integers => {
        const runStep = await createStepRunner(createRandom(integers));
        for (let index = 0; index < SEQUENCE_LENGTH; index += 1) {
          await runStep();
        }
      },
    ),
    {
      seed: Number(process.env.MODEL_SEED ?? 1),
      numRuns: Math.ceil(stepCount / SEQUENCE_LENGTH),
      unbiased: true,
      endOnFailure: true,
      includeErrorInReport: true,
    },
  );
}

/** Long enough for a MODEL_OPERATION_COUNT in the hundreds of thousands. */
export const MODEL_TIMEOUT_MS = 4 * 60 * 60 * 1000;

/** `expandWeights({ a: 2, b: 1 })` returns a, a and b. */
export function expandWeights(weights) {
  return Object.entries(weights).flatMap(([name, weight]) =>
    Array(weight).fill(name),
  );
}
