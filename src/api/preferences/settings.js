import { parseValues, settingsSchema } from '../../domain/schemas';

const SETTINGS_KEY = 'settings';

export async function loadSettings(settingsStorage) {
  try {
    const storedText = await settingsStorage.getItem(SETTINGS_KEY);
    return parseValues(settingsSchema, JSON.parse(storedText) ?? {});
  } catch {
    // Unreadable preferences must not lock the custodian out of the records.
    return settingsSchema.getDefault();
  }
}

export function updateSettings(context, changes) {
  return context.settingsMutex.runExclusive(async () => {
    const settings = parseValues(settingsSchema, {
      ...context.state.settings,
      ...changes,
    });
    await context.services.settingsStorage.setItem(
      SETTINGS_KEY,
      JSON.stringify(settings),
    );
    context.updateState({ settings });
  });
}

export async function resetSettings(context) {
  await context.services.settingsStorage.removeItem(SETTINGS_KEY);
  context.updateState({ settings: settingsSchema.getDefault() });
}
