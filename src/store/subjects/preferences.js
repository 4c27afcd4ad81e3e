import * as permissions from '../../api/preferences/permissions';
import {
  retrySettingsLoad,
  updateSettings,
} from '../../api/preferences/settings';
import { readSignature } from '../../api/support/guardedServices';
import { playHaptic } from '../../api/support/haptics';
import { updateReminders } from '../effects';

export const PREFERENCE_OPERATIONS = {
  updateSettings: [updateSettings, updateReminders],
  retrySettingsLoad: [retrySettingsLoad, updateReminders],
  ensurePermission: [permissions.ensurePermission],
  openSystemSettings: [permissions.openSystemSettings],
  playHaptic: [playHaptic],
  readSignature: [readSignature],
};
