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
  },
  selectors: {
    selectToday: state => state.today,
    selectSettings: state => state.settings,
    selectPermissions: state => state.permissions,
    selectLocationStatus: state => state.locationStatus,
    /** `failed`, `denied`, or null while reminders work. */
    selectReminderProblem(state) {
      if (state.permissions.notifications === 'denied') {
        return 'denied';
      }
      return state.haveRemindersFailed ? 'failed' : null;
    },
  },
});

export const { updateDeviceState } = deviceSlice.actions;

export const {
  selectToday,
  selectSettings,
  selectPermissions,
  selectLocationStatus,
  selectReminderProblem,
} = deviceSlice.selectors;

export const selectDefaultDueDate = createSelector(
  [selectToday, selectSettings],
  (today, settings) => addCalendarDays(today, settings.defaultLoanDays),
);
