import {createSlice} from '@reduxjs/toolkit';
import {activeStateChanged} from '../app/appSlice';

const initialState = {
  // null while the camera waits for a code, otherwise 'connecting' or 'loadingColleagues'.
  step: null,
  // The `{portalUrl, code}` of the latest request, and its `{code, serverMessage}` if it failed.
  payload: null,
  requestError: null,
  // Why the latest scanned text caused no request.
  scanErrorCode: null,
  wasReactivatedDuringRequest: false,
};

// Progress of the Pairing screen.
const pairingAttemptSlice = createSlice({
  name: 'pairingAttempt',
  initialState,
  reducers: {
    codeScanned(attempt, {payload: scanErrorCode}) {
      attempt.scanErrorCode = scanErrorCode;
    },
    pairingRequested: (attempt, {payload}) => ({...initialState, step: 'connecting', payload}),
    pairingRequestFailed(attempt, {payload: requestError}) {
      attempt.step = null;
      attempt.requestError = requestError;
    },
    pairingRequestSucceeded: () => ({...initialState, step: 'loadingColleagues'}),
    pairingAttemptReset: () => initialState,
  },
  extraReducers: builder => {
    builder.addCase(activeStateChanged, (attempt, {payload: isActive}) => {
      attempt.wasReactivatedDuringRequest = isActive && attempt.step === 'connecting';
    });
  },
  selectors: {
    selectPairingAttempt: attempt => attempt,
    selectIsPairingInProgress: attempt => attempt.step !== null,
  },
});

export const {
  codeScanned,
  pairingRequested,
  pairingRequestFailed,
  pairingRequestSucceeded,
  pairingAttemptReset,
} = pairingAttemptSlice.actions;
export const {selectPairingAttempt, selectIsPairingInProgress} = pairingAttemptSlice.selectors;
export default pairingAttemptSlice;
