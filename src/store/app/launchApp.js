import {refreshStaleDirectory} from '../directory/directoryThunks';
import {restoreDraft} from '../draft/draftThunks';
import {failInterruptedDeliveries} from '../messages/messageThunks';
import {selectActivePairing} from '../pairing/pairingSlice';
import {discardToken} from '../pairing/unpairingThunks';
import {readStoredState, UnsupportedFormatError} from '../persistence/readStoredState';
import {stateHydrated} from '../persistence/stateHydrated';
import {launchStatusChanged} from './appSlice';
import {handleQuickStart} from './handleQuickStart';

/** Loads the stored state. After a failed read nothing is written, and it can be called again. */
export const launchApp =
  () =>
  async (dispatch, getState, {keyValueStorage, stateWriter}) => {
    dispatch(launchStatusChanged('loading'));
    try {
      dispatch(stateHydrated(await readStoredState(keyValueStorage)));
    } catch (error) {
      const isUnsupported = error instanceof UnsupportedFormatError;
      dispatch(launchStatusChanged(isUnsupported ? 'unsupportedFormat' : 'readFailed'));
      return;
    }
    stateWriter.startWriting();

    dispatch(failInterruptedDeliveries());
    dispatch(restoreDraft());
    if (!selectActivePairing(getState())) {
      // Keychain items survive an uninstall, so a token can be left by an earlier install.
      await dispatch(discardToken());
    }

    dispatch(launchStatusChanged('ready'));
    dispatch(handleQuickStart());
    dispatch(refreshStaleDirectory());
  };
