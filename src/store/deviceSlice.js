import { createSelector, createSlice } from '@reduxjs/toolkit';
import { addCalendarDays } from '../domain/dueDates';

/** Mirrors `context.state` of the operations, and holds today's date. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState: {},
  reducers: {
    updateDeviceState(state, { payload }) {
      Object.assign(state, payload);
    },
    resetNavigation(state) {
      state.navigationKey = (state.navigationKey ?? 0) + 1;
    },
  },
  selectors: {
    selectNavigationKey: state => state.navigationKey,
    selectToday: state => state.today,
    selectSettings: state => state.settings,
    selectAreSettingsLoaded: state => state.areSettingsLoaded,
    selectPermissions: state => state.permissions,
    selectImportSummary: state => state.importSummary,
    selectLastDeliveredId: state => state.lastDeliveredId,
    /** `failed`, `denied`, or null while reminders work. */
    selectReminderProblem(state) {
      if (state.permissions.notifications === 'denied') {
        return 'denied';
      }
      return state.haveRemindersFailed ? 'failed' : null;
    },
  },
});

export const { resetNavigation, updateDeviceState } = deviceSlice.actions;

export const {
  selectNavigationKey,
  selectToday,
  selectSettings,
  selectAreSettingsLoaded,
  selectPermissions,
  selectImportSummary,
  selectLastDeliveredId,
  selectReminderProblem,
} = deviceSlice.selectors;

export const selectDefaultDueDate = createSelector(
  [selectToday, selectSettings],
  (today, settings) => addCalendarDays(today, settings.defaultLoanDays),
);
