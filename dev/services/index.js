import { createAppState } from './appState';
import { createClock } from './clock';
import { createDatabaseServices } from './database';
import { DateTimePicker } from './DateTimePicker';
import { createFilePicker } from './filePicker';
import { createFiles } from './files';
import { createHaptics } from './haptics';
import { createLocation } from './location';
import { logger } from './logger';
import { createNotifications } from './notifications';
import { createPdfService } from './pdf';
import { createPermissions } from './permissions';
import { Scanner } from './Scanner';
import { settingsStorage } from './settingsStorage';
import { createShare } from './share';
import { SignaturePad } from './SignaturePad';

/**
 * The browser's implementation of docs/services.md. Members beyond that
 * contract serve `window.lendtagDev` and the side panel.
 */
export function createBrowserServices() {
  const clock = createClock();
  const permissions = createPermissions();
  const files = createFiles(clock);
  const pdf = createPdfService(files);
  return {
    ...createDatabaseServices(files),
    settingsStorage,
    clock,
    appState: createAppState(clock),
    permissions,
    location: createLocation(permissions),
    notifications: createNotifications(clock, permissions),
    haptics: createHaptics(),
    files,
    filePicker: createFilePicker(files),
    share: createShare(files, pdf),
    pdf,
    logger,
    Scanner,
    SignaturePad,
    DateTimePicker,
  };
}
