import { setImmediate } from 'timers/promises';
import { queries } from '../../../src/store/queries';
import { startRuntime } from '../../../src/store/runtime';

/** The fakes answer in microtasks, so one macrotask ends every effect and reread. */
export const waitUntilIdle = () => setImmediate();

/** Launches the app without its components: the store and the bound operations. */
export async function launchRuntime(services) {
  const runtime = await startRuntime(services);
  const { dispatch, getState } = runtime.store;
  await runtime.restoreReminders();

  /** Reads and subscribes as a screen does when it mounts. */
  function subscribeToQuery([name, argument]) {
    const endpoint = queries.endpoints[name];
    const selectQuery = endpoint.select(argument);
    const { unsubscribe } = dispatch(
      endpoint.initiate(argument, { forceRefetch: true }),
    );

    function getCachedData() {
      const { status, data } = selectQuery(getState());
      if (status !== 'fulfilled') {
        const { error } = services.logger.entries.at(-1) ?? {};
        throw new Error(
          `Query has no result: name=${name} status=${status} lastError=${error?.message}`,
        );
      }
      return data;
    }

    return { name, argument, getCachedData, unsubscribe };
  }

  return { ...runtime, services, subscribeToQuery };
}
