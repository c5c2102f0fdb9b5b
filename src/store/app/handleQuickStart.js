import {startListening} from '../dictation/dictationThunks';
import {selectIsMicrophoneOpen} from '../draft/draftSelectors';
import {cancelDraft} from '../draft/draftThunks';
import {selectSender} from '../pairing/sender';
import {homeRequested, quickStartRefused, selectIsAppActive, selectLaunchStatus} from './appSlice';

/** Opens Dictate listening hands-free if the app intent has left a request. */
export const handleQuickStart =
  () =>
  async (dispatch, getState, {quickStart}) => {
    // The microphone cannot open in the background, so the request stays pending until then.
    const isReady = selectLaunchStatus(getState()) === 'ready' && selectIsAppActive(getState());
    if (!isReady || !(await quickStart.consumePendingRequest())) {
      return;
    }
    if (selectIsMicrophoneOpen(getState())) {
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
