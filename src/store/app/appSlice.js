import {createSlice} from '@reduxjs/toolkit';
import {pairingCreated, pairingRemoved} from '../pairing/pairingSlice';
import {demoModeChanged} from '../settings/settingsSlice';

// State of the running process. None of it is stored.
const appSlice = createSlice({
  name: 'app',
  initialState: {
    // 'loading', 'ready', 'readFailed' or 'unsupportedFormat'
    launchStatus: 'loading',
    isActive: true,
    isConnected: true,
    isScreenReaderEnabled: false,
    wasQuickStartRefused: false,
    // The navigator returns to its first screen on each increment.
    homeRequestCount: 0,
    // The latest short notice, `{name, values}`; `name` is a key under `notices` in the catalogue.
    notice: null,
  },
  reducers: {
    launchStatusChanged(app, {payload: launchStatus}) {
      app.launchStatus = launchStatus;
    },
    activeStateChanged(app, {payload: isActive}) {
      app.isActive = isActive;
    },
    connectionChanged(app, {payload: isConnected}) {
      app.isConnected = isConnected;
    },
    screenReaderChanged(app, {payload: isEnabled}) {
      app.isScreenReaderEnabled = isEnabled;
    },
    quickStartRefused(app) {
      app.wasQuickStartRefused = true;
    },
    homeRequested(app) {
      app.homeRequestCount += 1;
    },
    noticePosted(app, {payload: notice}) {
      app.notice = notice;
    },
  },
  extraReducers: builder => {
    const clearQuickStartRefusal = app => ({...app, wasQuickStartRefused: false});
    builder
      .addCase(pairingCreated, clearQuickStartRefusal)
      .addCase(demoModeChanged, clearQuickStartRefusal)
      .addCase(pairingRemoved, app => ({...app, notice: null}));
  },
  selectors: {
    selectLaunchStatus: app => app.launchStatus,
    selectIsAppActive: app => app.isActive,
    selectIsConnected: app => app.isConnected,
    selectIsScreenReaderEnabled: app => app.isScreenReaderEnabled,
    selectWasQuickStartRefused: app => app.wasQuickStartRefused,
    selectHomeRequestCount: app => app.homeRequestCount,
    selectNotice: app => app.notice,
  },
});

export const {
  launchStatusChanged,
  activeStateChanged,
  connectionChanged,
  screenReaderChanged,
  quickStartRefused,
  homeRequested,
  noticePosted,
} = appSlice.actions;
export const {
  selectLaunchStatus,
  selectIsAppActive,
  selectIsConnected,
  selectIsScreenReaderEnabled,
  selectWasQuickStartRefused,
  selectHomeRequestCount,
  selectNotice,
} = appSlice.selectors;
export default appSlice;
