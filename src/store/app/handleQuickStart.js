import {startListening} from '../dictation/dictationThunks';
import {selectIsMicrophoneOpen} from '../draft/draftSelectors';
import {cancelDraft} from '../draft/draftThunks';
import {selectIsPairingInProgress} from '../pairing/pairingAttemptSlice';
import {selectSender} from '../pairing/sender';
import {homeRequested, quickStartRefused, selectIsAppActive, selectLaunchStatus} from './appSlice';

// The microphone cannot open in the background, so a request stays pending until this is true.
function selectCanTakeRequest(state) {
  return selectLaunchStatus(state) === 'ready' && selectIsAppActive(state);
}

/** Opens Dictate listening hands-free if the app intent has left a request. */
export const handleQuickStart =
  () =>
  async (dispatch, getState, {quickStart}) => {
    if (!selectCanTakeRequest(getState()) || !(await quickStart.consumePendingRequest())) {
      return;
    }
    if (selectIsMicrophoneOpen(getState()) || selectIsPairingInProgress(getState())) {
      return;
    }

    if (selectSender(getState())) {
      dispatch(cancelDraft());
      dispatch(startListening({isHandsFree: true}));
    } else {
      dispatch(quickStartRefused());
    }
    dispatch(homeRequested());
  };
