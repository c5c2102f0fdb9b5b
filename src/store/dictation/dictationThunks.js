import {ABORT_REASON, DRAFT_STATUS, STOP_REASON} from '../draft/draftConstants';
import {
  selectDraft,
  selectDraftStatus,
  selectIsListening,
  selectIsMicrophoneOpen,
} from '../draft/draftSelectors';
import {
  draftCleared,
  handsFreeEnabled,
  listeningAborted,
  listeningRequested,
  listeningStopped,
} from '../draft/draftSlice';

const MIN_HOLD_DURATION_MS = 400;
const STARTABLE_STATUSES = [DRAFT_STATUS.idle, DRAFT_STATUS.notFound, DRAFT_STATUS.emptyBody];

function selectIsHolding(state) {
  return selectIsListening(state) && !selectDraft(state).isHandsFree;
}

export const startListening =
  ({isHandsFree}) =>
  (dispatch, getState) => {
    if (STARTABLE_STATUSES.includes(selectDraftStatus(getState()))) {
      dispatch(listeningRequested({isHandsFree, requestedAtMs: Date.now()}));
    }
  };

export const stopListening = stopReason => (dispatch, getState) => {
  if (selectIsListening(getState())) {
    dispatch(listeningStopped(stopReason));
  }
};

/** Unlike the other stops, this one also counts while the final result is awaited. */
export const interruptListening = () => (dispatch, getState) => {
  if (selectIsMicrophoneOpen(getState())) {
    dispatch(listeningStopped(STOP_REASON.interrupted));
  }
};

/** A press of the talk button starts listening, or finishes it if it is in progress. */
export const toggleListening =
  ({isHandsFree}) =>
  (dispatch, getState) => {
    dispatch(
      selectIsListening(getState())
        ? stopListening(STOP_REASON.user)
        : startListening({isHandsFree}),
    );
  };

export const releaseHold = () => (dispatch, getState) => {
  if (!selectIsHolding(getState())) {
    return;
  }
  const {requestedAtMs, transcript} = selectDraft(getState());
  const isTap = Date.now() - requestedAtMs < MIN_HOLD_DURATION_MS && transcript === '';
  if (isTap) {
    dispatch(listeningAborted(ABORT_REASON.holdTooShort));
  } else {
    dispatch(stopListening(STOP_REASON.user));
  }
};

// The finger can stay on the button after the hold has ended; its later movements do nothing.
const dispatchWhileHolding = action => (dispatch, getState) => {
  if (selectIsHolding(getState())) {
    dispatch(action);
  }
};

export const cancelHold = () => dispatchWhileHolding(draftCleared());
export const lockHold = () => dispatchWhileHolding(handsFreeEnabled());
export const interruptHold = () => dispatchWhileHolding(interruptListening());
