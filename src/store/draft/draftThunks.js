import {getBodyLength, MAX_BODY_LENGTH} from '../../utils/draftValidation';
import {noticePosted, selectIsAppActive, selectIsScreenReaderEnabled} from '../app/appSlice';
import {selectAllMessages, selectMessageRecipient} from '../messages/messageSelectors';
import {messageCancelled} from '../messages/messagesSlice';
import {MESSAGE_STATUS} from '../messages/messageStatus';
import {deliverMessage} from '../messages/messageThunks';
import {selectCountdownSeconds} from '../settings/settingsSlice';
import {DRAFT_STATUS, PAUSE_REASON} from './draftConstants';
import {selectDraft, selectDraftStatus, selectIsAwaitingSend} from './draftSelectors';
import {
  countdownStarted,
  draftCleared,
  draftCreated,
  draftStored,
  editingStarted,
  editsChanged,
  emptyBodyDetected,
} from './draftSlice';
import {storeDraft} from './storeDraft';

function selectDevicePauseReason(state) {
  if (!selectIsAppActive(state)) {
    return PAUSE_REASON.appInactive;
  }
  return selectIsScreenReaderEnabled(state) ? PAUSE_REASON.screenReader : null;
}

/** Starts a paused draft's countdown from its full length. */
export const startCountdown = () => (dispatch, getState) => {
  const state = getState();
  if (selectDraftStatus(state) === DRAFT_STATUS.paused && !selectDevicePauseReason(state)) {
    dispatch(countdownStarted(selectCountdownSeconds(state)));
  }
};

/** Opens Countdown for a valid draft. It runs only if there is no reason to pause. */
export const openCountdown = content => (dispatch, getState) => {
  const pauseReason = content.pauseReason ?? selectDevicePauseReason(getState());
  dispatch(storeDraft({...content, pauseReason}));
  if (!pauseReason) {
    dispatch(startCountdown());
  }
};

export const setRecipient = recipient => (dispatch, getState) => {
  const {body, transcript, pauseReason} = selectDraft(getState());
  const bodyLength = getBodyLength(body);
  if (bodyLength === 0) {
    dispatch(emptyBodyDetected(recipient));
    dispatch(noticePosted({name: 'emptyBody'}));
  } else if (bodyLength > MAX_BODY_LENGTH) {
    // The body enters Edit as an unsaved change, so that Back asks before discarding it.
    dispatch(draftCreated({recipient, transcript}));
    dispatch(editingStarted());
    dispatch(editsChanged({body}));
  } else {
    dispatch(openCountdown({recipient, body, pauseReason}));
  }
};

/** Takes the user's choice among the matches or the suggestions. */
export const chooseCandidate = colleague => (dispatch, getState) => {
  const status = selectDraftStatus(getState());
  if (status === DRAFT_STATUS.selectingRecipient || status === DRAFT_STATUS.notFound) {
    dispatch(setRecipient(colleague));
  }
};

/** The draft is cleared synchronously, so of several racing calls only the first one sends. */
export const sendDraft = () => async (dispatch, getState) => {
  if (selectIsAwaitingSend(getState())) {
    const {localId} = selectDraft(getState());
    dispatch(draftCleared());
    await dispatch(deliverMessage(localId));
  }
};

/** Discards the draft. One that has a recipient and text stays in the feed as cancelled. */
export const cancelDraft = () => (dispatch, getState) => {
  const {edits} = selectDraft(getState());
  if (edits?.recipient && getBodyLength(edits.body) > 0) {
    dispatch(storeDraft(edits));
  }

  const {localId} = selectDraft(getState());
  dispatch(draftCleared());
  if (localId) {
    dispatch(messageCancelled(localId));
    dispatch(noticePosted({name: 'cancelled'}));
  }
};

/** Cancels the draft only while the Countdown screen is the one that shows it. */
export const cancelCountdown = () => (dispatch, getState) => {
  if (selectIsAwaitingSend(getState())) {
    dispatch(cancelDraft());
  }
};

/** At launch, brings the stored draft back paused, or cancels it if it has no valid recipient. */
export const restoreDraft = () => (dispatch, getState) => {
  const storedDrafts = selectAllMessages(getState()).filter(
    ({status}) => status === MESSAGE_STATUS.countdown,
  );
  for (const message of storedDrafts) {
    const recipient = selectMessageRecipient(getState(), message);
    if (recipient && !selectIsAwaitingSend(getState())) {
      dispatch(draftStored({message, recipient, pauseReason: PAUSE_REASON.restored}));
    } else {
      dispatch(messageCancelled(message.localId));
    }
  }
};
