import {serializeError} from '../../services/portal/PortalError';
import {callPortal} from '../pairing/callPortal';
import {selectActivePairing} from '../pairing/pairingSlice';
import {selectIsDemoMode} from '../settings/settingsSlice';
import {refreshFailed, refreshStarted, refreshSucceeded, selectDirectory} from './directorySlice';

const MAX_CACHE_AGE_MS = 24 * 60 * 60 * 1000;

/** Downloads the directory. A failure keeps the cached copy. */
export const refreshDirectory =
  () =>
  async (dispatch, getState, {portalClient}) => {
    const pairing = selectActivePairing(getState());
    const isLoading = selectDirectory(getState()).refreshStatus === 'loading';
    if (!pairing || isLoading || selectIsDemoMode(getState())) {
      return;
    }

    dispatch(refreshStarted());
    const {portalUrl, userId} = pairing;
    const resultAction = await dispatch(callPortal(pairing, portalClient.fetchColleagues)).then(
      colleagues =>
        refreshSucceeded({portalUrl, userId, fetchedAt: new Date().toISOString(), colleagues}),
      error => refreshFailed(serializeError(error)),
    );
    if (selectActivePairing(getState()) === pairing) {
      dispatch(resultAction);
    }
  };

export const refreshStaleDirectory = () => async (dispatch, getState) => {
  const {cache} = selectDirectory(getState());
  // The absolute value covers a cache that was stamped while the clock was set ahead.
  if (!cache || Math.abs(Date.now() - Date.parse(cache.fetchedAt)) > MAX_CACHE_AGE_MS) {
    await dispatch(refreshDirectory());
  }
};
