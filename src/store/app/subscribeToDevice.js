import {interruptListening} from '../dictation/dictationThunks';
import {refreshStaleDirectory} from '../directory/directoryThunks';
import {PAUSE_REASON} from '../draft/draftConstants';
import {countdownPaused} from '../draft/draftSlice';
import {retryUnreachablePairing} from '../pairing/pairingThunks';
import {activeStateChanged, connectionChanged, screenReaderChanged} from './appSlice';
import {handleQuickStart} from './handleQuickStart';

/** Mirrors the device's state in the store and reacts to it. Returns an unsubscribe function. */
export const subscribeToDevice = () => (dispatch, getState, services) => {
  const {appLifecycle, networkMonitor, quickStart, screenReader} = services;

  function handleActiveState(isActive) {
    dispatch(activeStateChanged(isActive));
    if (isActive) {
      dispatch(handleQuickStart());
      dispatch(retryUnreachablePairing());
      dispatch(refreshStaleDirectory());
    } else {
      dispatch(interruptListening());
      dispatch(countdownPaused(PAUSE_REASON.appInactive));
    }
  }

  function handleScreenReaderState(isEnabled) {
    dispatch(screenReaderChanged(isEnabled));
    if (isEnabled) {
      dispatch(countdownPaused(PAUSE_REASON.screenReader));
    }
  }

  function handleConnection(isConnected) {
    dispatch(connectionChanged(isConnected));
  }

  dispatch(activeStateChanged(appLifecycle.isActive()));
  screenReader.isEnabled().then(handleScreenReaderState);
  networkMonitor.isConnected().then(handleConnection);

  const unsubscribeFunctions = [
    appLifecycle.subscribeToActiveState(handleActiveState),
    screenReader.subscribeToEnabledState(handleScreenReaderState),
    networkMonitor.subscribeToConnection(handleConnection),
    quickStart.subscribeToRequests(() => dispatch(handleQuickStart())),
  ];
  return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
};
