import { configureStore } from '@reduxjs/toolkit';
import { createContext } from '../api/context';
import { reconcileReminders } from '../api/loans/reminders';
import { refreshPermissions } from '../api/preferences/permissions';
import { retrySettingsLoad } from '../api/preferences/settings';
import { getToday } from '../api/support/time';
import { getDueAt } from '../domain/dueDates';
import { attemptTask } from '../utils/async';
import { deviceSlice, updateDeviceState } from './deviceSlice';
import { requestNotificationPermission } from './effects';
import { bindOperations } from './operations';
import { invalidateRecords, queries } from './queries';

export { getDatabaseErrorType } from '../api/context';

function createStore(context) {
  return configureStore({
    reducer: {
      device: deviceSlice.reducer,
      queries: queries.reducer,
    },
    preloadedState: { device: { ...context.state, today: getToday(context) } },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // These development checks walk every cached row on each scan.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(queries.middleware),
    // The default holds each query result back for an animation frame.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}

/** Calls `listener` at each local midnight and return to the foreground. */
function subscribeToRefresh(context, listener) {
  const { appState, clock } = context.services;
  let cancelTimer;

  function scheduleMidnight() {
    const midnight = getDueAt(getToday(context)).getTime() + 1;
    cancelTimer = clock.scheduleCallback(midnight, handleRefresh);
  }

  function handleRefresh() {
    cancelTimer();
    scheduleMidnight();
    listener();
  }

  scheduleMidnight();
  const unsubscribe = appState.subscribeToForeground(handleRefresh);
  return () => {
    cancelTimer();
    unsubscribe();
  };
}

/** Rereads what the device holds, then plans reminders with it. */
async function refreshDeviceState(context) {
  refreshPermissions(context);
  await retrySettingsLoad(context);
  await reconcileReminders(context);
}

/** Also asks for notifications if the app closed before that was answered. */
async function restoreReminders(context) {
  await refreshDeviceState(context);
  await attemptTask(context.services.logger, 'restoreReminders', () =>
    requestNotificationPermission({ context }),
  );
}

/** Opens the database and builds the store and the operations over it. */
export async function startRuntime(services, onFatalError) {
  const context = await createContext(services, onFatalError);
  const store = createStore(context);
  const { dispatch } = store;
  context.onStateChange = state => dispatch(updateDeviceState(state));
  context.onRecordsChange = () => dispatch(invalidateRecords());

  const unsubscribe = subscribeToRefresh(context, () => {
    dispatch(updateDeviceState({ today: getToday(context) }));
    dispatch(invalidateRecords());
    refreshDeviceState(context);
  });

  return {
    services: context.services,
    store,
    operations: bindOperations(context, dispatch),
    restoreReminders: () => restoreReminders(context),
    stopRuntime() {
      unsubscribe();
      return context.database.close();
    },
  };
}
