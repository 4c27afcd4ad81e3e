import { redactMessage } from './redaction';

const MAX_CAUSE_COUNT = 4;
const MAX_FRAME_COUNT = 8;

const loggedErrors = new WeakSet();
const inputsByError = new WeakMap();

function toError(value) {
  return typeof value?.message === 'string' ? value : new Error(String(value));
}

/** Returns `thrownValue` as an error, from whose message the log removes `input`. */
export function recordErrorInput(thrownValue, input) {
  const error = toError(thrownValue);
  inputsByError.set(error, input);
  return error;
}

/** The frames of a stack trace, without the message that precedes them. */
function getStackFrames({ message, stack }) {
  return String(stack)
    .replace(message, '')
    .split('\n')
    .filter(line => /^ {4}at .*\d\)?$/.test(line))
    .slice(0, MAX_FRAME_COUNT)
    .join('\n');
}

/** A copy of `error` and its causes that holds none of the custodian's data. */
function redactError(error) {
  const chain = [error];
  while (chain.at(-1).cause && chain.length <= MAX_CAUSE_COUNT) {
    chain.push(toError(chain.at(-1).cause));
  }
  const inputs = chain.map(link => inputsByError.get(link) ?? []);
  return chain.reduceRight(
    (cause, link) => ({
      name: link.name ?? 'Error',
      message: redactMessage(link.message, inputs),
      stack: getStackFrames(link),
      cause,
    }),
    undefined,
  );
}

/** Wraps the logger service so that it receives each error once, redacted. */
export function guardLogger(logger) {
  return {
    ...logger,
    logError(operationName, thrownValue) {
      const error = toError(thrownValue);
      if (!loggedErrors.has(error)) {
        loggedErrors.add(error);
        logger.logError(operationName, redactError(error));
      }
    },
  };
}

function formatError({ name, message, stack, cause }) {
  return `${name}: ${message}\n${
    cause ? `Caused by ${formatError(cause)}` : stack
  }`;
}

/** The text of a redacted `error`: each cause, then the innermost one's stack. */
export function formatLogEntry(operationName, error) {
  return `LendTag ${operationName} failed: ${formatError(error)}`.trimEnd();
}
