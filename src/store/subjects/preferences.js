import * as permissions from '../../api/preferences/permissions';
import { updateSettings } from '../../api/preferences/settings';
import { playHaptic } from '../../api/support/haptics';
import { updateReminders } from '../effects';

export const PREFERENCE_OPERATIONS = {
  updateSettings: [updateSettings, updateReminders],
  ensurePermission: [permissions.ensurePermission],
  openSystemSettings: [permissions.openSystemSettings],
  playHaptic: [playHaptic],
};
