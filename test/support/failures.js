import { inspect } from 'util';

export const createPendingPromise = () => new Promise(() => {});

/** Replaces `service[memberName]` and returns a function that restores it. */
export function replaceMember(service, memberName, replacement) {
  const original = service[memberName];
  service[memberName] = replacement;
  return () => {
    service[memberName] = original;
  };
}

/** `operationName: message <- message of its cause` for each logged error. */
export function listLogLines({ services }) {
  return services.logger.entries.map(({ operationName, error }) => {
    const messages = [];
    for (let link = error; link; link = link.cause) {
      messages.push(link.message);
    }
    return `${operationName}: ${messages.join(' <- ')}`;
  });
}

/** Everything that the logger has received, hidden properties included. */
export function dumpLog({ services }) {
  return inspect(services.logger.entries, {
    showHidden: true,
    depth: null,
    maxArrayLength: null,
    maxStringLength: null,
  });
}
