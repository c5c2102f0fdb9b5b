import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {pairingCreated, pairingRemoved, pairingRevoked} from '../pairing/pairingSlice';
import {stateHydrated} from '../persistence/stateHydrated';

const initialState = {
  // null, or `{portalUrl, userId, fetchedAt, colleagues}`.
  cache: null,
  // 'idle', 'loading', 'succeeded' or 'failed'
  refreshStatus: 'idle',
  refreshError: null,
};

// Immer skips a frozen object, so freezing the cache saves a visit to every colleague.
function createLoadedState(cache, refreshStatus) {
  return {...initialState, cache: Object.freeze(cache), refreshStatus};
}

const directorySlice = createSlice({
  name: 'directory',
  initialState,
  reducers: {
    refreshStarted(directory) {
      directory.refreshStatus = 'loading';
      directory.refreshError = null;
    },
    refreshSucceeded: (directory, {payload: cache}) => createLoadedState(cache, 'succeeded'),
    refreshFailed(directory, {payload: refreshError}) {
      directory.refreshStatus = 'failed';
      directory.refreshError = refreshError;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(stateHydrated, (directory, {payload}) =>
        createLoadedState(payload.directory, 'idle'),
      )
      .addMatcher(isAnyOf(pairingCreated, pairingRevoked, pairingRemoved), () => initialState);
  },
  selectors: {selectDirectory: directory => directory},
});

export const {refreshStarted, refreshSucceeded, refreshFailed} = directorySlice.actions;
export const {selectDirectory} = directorySlice.selectors;
export default directorySlice;
