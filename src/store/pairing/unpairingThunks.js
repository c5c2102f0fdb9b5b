import {noticePosted} from '../app/appSlice';
import {draftCleared} from '../draft/draftSlice';
import {demoModeChanged} from '../settings/settingsSlice';
import {pairingRemoved, selectActivePairing} from './pairingSlice';

function ignoreError() {}

/** A failure is ignored, because each launch without a pairing deletes the token again. */
export const discardToken =
  () =>
  (dispatch, getState, {tokenStorage}) =>
    tokenStorage.deleteToken().catch(ignoreError);

/** Deletes the token, the directory and the feed. It needs no connection. */
export const unpairDevice = () => async (dispatch, getState, services) => {
  const {portalClient, stateWriter, tokenStorage} = services;
  const pairing = selectActivePairing(getState());
  if (!pairing) {
    return;
  }
  dispatch(draftCleared());
  dispatch(pairingRemoved());
  dispatch(demoModeChanged(false));

  const token = await tokenStorage.readToken().catch(ignoreError);
  if (token) {
    portalClient.deletePairing({portalUrl: pairing.portalUrl, token}).catch(ignoreError);
  }
  await dispatch(discardToken());
  await stateWriter
    .removeUnusedRecords()
    .catch(() => dispatch(noticePosted({name: 'writeFailed'})));
};
