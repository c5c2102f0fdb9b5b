import {parsePairingPayload} from '../../services/portal/parsePairingPayload';
import {PORTAL_ERROR, serializeError, throwStorageError} from '../../services/portal/PortalError';
import {formatPortalAddress} from '../../utils/formatPortalAddress';
import {homeRequested, noticePosted} from '../app/appSlice';
import {refreshDirectory} from '../directory/directoryThunks';
import {cancelDraft} from '../draft/draftThunks';
import {demoModeChanged} from '../settings/settingsSlice';
import {
  codeScanned,
  pairingAttemptReset,
  pairingRequested,
  pairingRequestFailed,
  pairingRequestSucceeded,
  selectIsPairingInProgress,
  selectPairingAttempt,
} from './pairingAttemptSlice';
import {pairingCreated, selectActivePairing} from './pairingSlice';

const exchangeCode = payload => async (dispatch, getState, services) => {
  const {portalClient, stateWriter, tokenStorage} = services;
  const {token, userId, userName} = await portalClient.createPairing(payload);
  // The end of the previous pairing is stored first, or a relaunch could send it the new token.
  await stateWriter.writeChanges().catch(throwStorageError);
  await tokenStorage.writeToken(token).catch(throwStorageError);

  const pairedAt = new Date().toISOString();
  dispatch(cancelDraft());
  dispatch(pairingCreated({portalUrl: payload.portalUrl, userId, userName, pairedAt}));
  dispatch(demoModeChanged(false));
};

const pairWithPortal = payload => async (dispatch, getState) => {
  dispatch(pairingRequested(payload));
  try {
    await dispatch(exchangeCode(payload));
  } catch (error) {
    dispatch(pairingRequestFailed(serializeError(error)));
    if (selectPairingAttempt(getState()).wasReactivatedDuringRequest) {
      await dispatch(retryUnreachablePairing());
    }
    return;
  }

  dispatch(pairingRequestSucceeded());
  await dispatch(refreshDirectory());
  dispatch(pairingAttemptReset());
  dispatch(homeRequested());
  // The directory request can already have ended the pairing.
  const pairing = selectActivePairing(getState());
  if (pairing) {
    const values = {
      userName: pairing.userName,
      portalAddress: formatPortalAddress(pairing.portalUrl),
    };
    dispatch(noticePosted({name: 'paired', values}));
  }
};

/** Handles one camera frame. A code that stays in view causes one request. */
export const handleScannedCode =
  qrText =>
  async (dispatch, getState, {allowedHttpOrigins}) => {
    if (selectIsPairingInProgress(getState()) || selectActivePairing(getState())) {
      return;
    }
    const {errorCode = null, portalUrl, code} = parsePairingPayload(qrText, allowedHttpOrigins);
    dispatch(codeScanned(errorCode));
    if (!errorCode && code !== selectPairingAttempt(getState()).payload?.code) {
      await dispatch(pairWithPortal({portalUrl, code}));
    }
  };

/** Repeats the failed request without a new scan. */
export const retryPairing = () => async (dispatch, getState) => {
  const {payload, requestError} = selectPairingAttempt(getState());
  if (payload && requestError) {
    await dispatch(pairWithPortal(payload));
  }
};

/**
 * The Local Network prompt fails the first request. iOS does not report the user's answer,
 * so the request is repeated when the app becomes active again.
 */
export const retryUnreachablePairing = () => async (dispatch, getState) => {
  const errorCode = selectPairingAttempt(getState()).requestError?.code;
  if (errorCode === PORTAL_ERROR.unreachable || errorCode === PORTAL_ERROR.timeout) {
    await dispatch(retryPairing());
  }
};
