import {getValidationError} from '../../utils/draftValidation';
import {selectIsOwnMessage, selectMessageRecipient} from '../messages/messageSelectors';
import {MESSAGE_STATUS} from '../messages/messageStatus';
import {DRAFT_STATUS, PAUSE_REASON} from './draftConstants';
import {selectDraft, selectDraftStatus} from './draftSelectors';
import {countdownPaused, draftCreated, editingStarted} from './draftSlice';
import {cancelDraft, openCountdown, sendDraft} from './draftThunks';
import {storeDraft} from './storeDraft';

const EDITABLE_STATUSES = [DRAFT_STATUS.paused, DRAFT_STATUS.notFound, DRAFT_STATUS.emptyBody];

function selectValidEdits(state) {
  const {edits} = selectDraft(state);
  return edits && !getValidationError(edits) ? edits : null;
}

const editNewDraft = content => dispatch => {
  dispatch(cancelDraft());
  dispatch(draftCreated(content));
  dispatch(editingStarted());
};

export const editDraft = () => (dispatch, getState) => {
  dispatch(countdownPaused(PAUSE_REASON.user));
  if (EDITABLE_STATUSES.includes(selectDraftStatus(getState()))) {
    dispatch(editingStarted());
  }
};

export const saveEdits = () => (dispatch, getState) => {
  const edits = selectValidEdits(getState());
  if (edits) {
    dispatch(openCountdown(edits));
  }
};

export const sendEdits = () => async (dispatch, getState) => {
  const edits = selectValidEdits(getState());
  if (edits) {
    dispatch(storeDraft(edits));
    await dispatch(sendDraft());
  }
};

/** Opens a copy of a cancelled message in Edit. The copy gets its own localId. */
export const reopenMessage = message => (dispatch, getState) => {
  if (message.status === MESSAGE_STATUS.cancelled && selectIsOwnMessage(getState(), message)) {
    const recipient = selectMessageRecipient(getState(), message);
    dispatch(editNewDraft({recipient, body: message.body, transcript: message.transcript}));
  }
};

/** Opens Edit with an empty body for the recipient of `message`. */
export const writeToRecipient = message => (dispatch, getState) => {
  const recipient = selectMessageRecipient(getState(), message);
  if (recipient) {
    dispatch(editNewDraft({recipient}));
  }
};
