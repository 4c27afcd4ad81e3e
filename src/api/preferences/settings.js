import {
  deleteBackupSettings,
  selectBackupSettings,
} from '../../db/backupProperties';
import { parseValues, settingsSchema } from '../../domain/schemas';
import { attemptTask } from '../../utils/async';

const SETTINGS_KEY = 'settings';

function setSettings(context, settings) {
  context.updateState({ settings, areSettingsLoaded: true });
}

function parseSettings(logger, storedText) {
  try {
    return parseValues(settingsSchema, JSON.parse(storedText) ?? {});
  } catch (error) {
    logger.logError('parseSettings', error);
    return settingsSchema.getDefault();
  }
}

/** Reads the stored settings, unless an earlier read succeeded. */
async function loadSettings(context) {
  const { logger, settingsStorage } = context.services;
  if (!context.state.areSettingsLoaded) {
    const storedText = await settingsStorage.getItem(SETTINGS_KEY);
    setSettings(context, parseSettings(logger, storedText));
  }
}

async function storeSettings(context, settings) {
  await context.services.settingsStorage.setItem(
    SETTINGS_KEY,
    JSON.stringify(settings),
  );
  if (context.hasBackupSettings) {
    await context.database.runTransaction(deleteBackupSettings);
    context.hasBackupSettings = false;
  }
}

/**
 * Never rejects, because unreadable settings must not lock the custodian out of
 * the records. The defaults apply until `state.areSettingsLoaded`.
 */
export function retrySettingsLoad(context) {
  return attemptTask(context.services.logger, 'loadSettings', () =>
    context.settingsMutex.runExclusive(() => loadSettings(context)),
  );
}

/** Merges `changes` into the stored settings; rejects if those cannot be read. */
export function updateSettings(context, changes) {
  return context.settingsMutex.runExclusive(async () => {
    await loadSettings(context);
    const settings = parseValues(settingsSchema, {
      ...context.state.settings,
      ...changes,
    });
    await storeSettings(context, settings);
    setSettings(context, settings);
  });
}

/**
 * Adopts the settings of a restored backup. They stay in the database until
 * they are stored, so an interrupted restore completes at the next launch.
 */
export function applyBackupSettings(context) {
  return context.settingsMutex.runExclusive(async () => {
    const settings = await context.database.runQuery(selectBackupSettings);
    context.hasBackupSettings = settings !== null;
    if (settings) {
      setSettings(context, settings);
      await attemptTask(context.services.logger, 'storeSettings', () =>
        storeSettings(context, settings),
      );
    }
  });
}

export function resetSettings(context) {
  return context.settingsMutex.runExclusive(async () => {
    await context.services.settingsStorage.removeItem(SETTINGS_KEY);
    setSettings(context, settingsSchema.getDefault());
  });
}
