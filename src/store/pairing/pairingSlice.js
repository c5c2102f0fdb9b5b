import {createSlice} from '@reduxjs/toolkit';
import {stateHydrated} from '../persistence/stateHydrated';

// null, or `{portalUrl, userId, userName, pairedAt, revocationCode}`. The token is in the Keychain.
const pairingSlice = createSlice({
  name: 'pairing',
  initialState: null,
  reducers: {
    pairingCreated: (pairing, {payload}) => ({...payload, revocationCode: null}),
    pairingRevoked: (pairing, {payload: revocationCode}) => ({...pairing, revocationCode}),
    pairingRemoved: () => null,
  },
  extraReducers: builder => {
    builder.addCase(stateHydrated, (pairing, {payload}) => payload.pairing);
  },
  selectors: {
    selectActivePairing: pairing => (pairing?.revocationCode ? null : pairing),
    selectRevocationCode: pairing => pairing?.revocationCode ?? null,
  },
});

export const {pairingCreated, pairingRevoked, pairingRemoved} = pairingSlice.actions;
export const {selectActivePairing, selectRevocationCode} = pairingSlice.selectors;
export default pairingSlice;
