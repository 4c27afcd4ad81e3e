import { Mutex } from 'async-mutex';
import { createDemoData } from './demoData';
import { applyFontScale } from './fontScale';
import { emitScan } from './services/emittedScans';

/** Builds `window.lendtagDev`, which the side panel and browser tests share. */
export function createDevApi({ services, mountApp, unmountApp }) {
  const { appState, clock, haptics, notifications, pdf, permissions } =
    services;
  const mountMutex = new Mutex();

  /** Gives `task(services)` sole use of the database, which it must close. */
  function runWithAppUnmounted(task) {
    return mountMutex.runExclusive(async () => {
      unmountApp();
      try {
        return await task(services);
      } finally {
        mountApp();
      }
    });
  }

  return {
    emitScan,
    getScheduledNotifications: notifications.scheduledStore.getValue,
    getDeliveredNotifications: notifications.deliveredStore.getValue,
    getHapticEvents: haptics.eventStore.getValue,
    getPrintedDocuments: pdf.getPrintedDocuments,
    getTime: clock.getTime,
    runWithAppUnmounted,
    loadDemoData: () => runWithAppUnmounted(createDemoData),
    setFontScale: fontScale =>
      runWithAppUnmounted(() => applyFontScale(fontScale)),

    // On a phone both of these end with a return from the system settings.
    setPermission(name, status) {
      permissions.setStatus(name, status);
      appState.emitForeground();
    },
    setTime(time) {
      clock.setTime(time);
      appState.emitForeground();
    },
  };
}
