import {formatShortName} from '../../utils/colleagueNames';
import {selectSuggestedColleagues} from '../directory/selectSuggestedColleagues';
import {selectIsListening, selectIsMicrophoneOpen} from '../draft/draftSelectors';
import {
  audioStarted,
  draftCleared,
  listeningAborted,
  listeningRequested,
  listeningStopped,
  transcriptChanged,
} from '../draft/draftSlice';
import {checkPermissions} from './checkPermissions';
import {resolveTranscript} from './resolveTranscript';

/** Keeps the recogniser in step with the draft, so that no exit leaves the microphone open. */
export function addRecognitionListeners(addListener) {
  // Events of any other session are late events of an earlier hold, and are dropped.
  let currentSession = null;

  async function runSession({dispatch, getState, extra: {haptics, speechRecognizer}}) {
    const session = speechRecognizer.startRecognition({
      hints: selectSuggestedColleagues(getState()).map(formatShortName),
      onAudioStart() {
        if (session === currentSession && selectIsListening(getState())) {
          haptics.playFeedback('listening');
          dispatch(audioStarted());
        }
      },
      onTranscript(transcript) {
        if (session === currentSession) {
          dispatch(transcriptChanged(transcript));
        }
      },
    });
    currentSession = session;

    const result = await session.result;
    if (session === currentSession) {
      currentSession = null;
      dispatch(resolveTranscript(result));
    }
  }

  addListener({
    actionCreator: listeningRequested,
    async effect(action, listenerApi) {
      const {cancelActiveListeners, dispatch, extra, getState, pause} = listenerApi;
      // Stops an earlier hold that is still waiting in `pause` below.
      cancelActiveListeners();
      const abortReason = await pause(checkPermissions(extra.speechRecognizer));
      if (abortReason) {
        dispatch(listeningAborted(abortReason));
      } else if (selectIsListening(getState())) {
        await runSession(listenerApi);
      }
    },
  });

  addListener({
    actionCreator: listeningStopped,
    effect(action, {dispatch}) {
      if (currentSession) {
        currentSession.stopRecognition();
      } else {
        // The permissions are still being checked, so there is no result to wait for.
        dispatch(draftCleared());
      }
    },
  });

  addListener({
    predicate: (action, state) => currentSession !== null && !selectIsMicrophoneOpen(state),
    effect() {
      currentSession.cancelRecognition();
      currentSession = null;
    },
  });
}
