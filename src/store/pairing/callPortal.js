import {createAction} from '@reduxjs/toolkit';
import {PORTAL_ERROR, PortalError, throwStorageError} from '../../services/portal/PortalError';
import {selectActivePairing} from './pairingSlice';

const REVOCATION_CODES = [PORTAL_ERROR.invalidToken, PORTAL_ERROR.userDeactivated];

export const tokenRejected = createAction('pairing/tokenRejected');

/**
 * Runs `sendRequest(credentials)` on behalf of `pairing`, and dispatches `tokenRejected` if the
 * portal refuses that pairing. Rejects with a PortalError.
 */
export const callPortal = (pairing, sendRequest) => async (dispatch, getState, services) => {
  const {networkMonitor, tokenStorage} = services;
  const isPairingCurrent = () => selectActivePairing(getState()) === pairing;

  if (!(await networkMonitor.isConnected())) {
    throw new PortalError(PORTAL_ERROR.offline);
  }
  const token = await tokenStorage.readToken().catch(throwStorageError);
  if (!isPairingCurrent()) {
    throw new PortalError(PORTAL_ERROR.pairingChanged);
  }

  try {
    if (token === null) {
      throw new PortalError(PORTAL_ERROR.invalidToken);
    }
    return await sendRequest({portalUrl: pairing.portalUrl, token});
  } catch (error) {
    // A rejection of an earlier token says nothing about the current one.
    if (REVOCATION_CODES.includes(error.code) && isPairingCurrent()) {
      dispatch(tokenRejected(error.code));
    }
    throw error;
  }
};
