import {SPEECH_ERROR} from '../../services/speechError';
import {resolveTranscript} from '../dictation/resolveTranscript';
import {selectIsMicrophoneOpen, selectTranscript} from '../draft/draftSelectors';
import {cancelDraft} from '../draft/draftThunks';
import {selectIsDemoMode} from '../settings/settingsSlice';
import {tokenRejected} from './callPortal';
import {pairingRevoked} from './pairingSlice';
import {discardToken} from './unpairingThunks';

// A dictation in progress is resolved first, so that its text can be reopened from the feed.
const cancelDictation = () => (dispatch, getState) => {
  if (selectIsMicrophoneOpen(getState())) {
    const transcript = selectTranscript(getState());
    dispatch(resolveTranscript({transcript, errorCode: SPEECH_ERROR.interrupted}));
  }
  dispatch(cancelDraft());
};

/** Ends a pairing whose token the portal has rejected. The feed is kept. */
export function addRevocationListener(addListener) {
  addListener({
    actionCreator: tokenRejected,
    effect({payload: revocationCode}, {dispatch, getState}) {
      if (!selectIsDemoMode(getState())) {
        dispatch(cancelDictation());
      }
      dispatch(pairingRevoked(revocationCode));
      dispatch(discardToken());
    },
  });
}
