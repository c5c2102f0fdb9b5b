import {createSlice} from '@reduxjs/toolkit';
import {stateHydrated} from '../persistence/stateHydrated';

export const COUNTDOWN_SECONDS_OPTIONS = [2, 3, 4, 5];

const settingsSlice = createSlice({
  name: 'settings',
  initialState: {countdownSeconds: 3, demoMode: false},
  reducers: {
    countdownSecondsChanged(settings, {payload: countdownSeconds}) {
      settings.countdownSeconds = countdownSeconds;
    },
    demoModeChanged(settings, {payload: demoMode}) {
      settings.demoMode = demoMode;
    },
  },
  extraReducers: builder => {
    builder.addCase(stateHydrated, (settings, {payload}) => payload.settings ?? settings);
  },
  selectors: {
    selectCountdownSeconds: settings => settings.countdownSeconds,
    selectIsDemoMode: settings => settings.demoMode,
  },
});

export const {countdownSecondsChanged, demoModeChanged} = settingsSlice.actions;
export const {selectCountdownSeconds, selectIsDemoMode} = settingsSlice.selectors;
export default settingsSlice;
