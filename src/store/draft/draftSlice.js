import {createSlice} from '@reduxjs/toolkit';
import {DRAFT_STATUS} from './draftConstants';

const initialState = {
  status: DRAFT_STATUS.idle,

  isHandsFree: false,
  requestedAtMs: null,
  stopReason: null,
  abortReason: null,
  transcript: '',

  // `{colleague, lastMessagedAt}` entries. A snapshot, so that no row moves under the finger.
  candidates: [],
  recipient: null,
  body: '',

  // Set once the draft is stored as a message.
  localId: null,
  pauseReason: null,
  remainingSeconds: null,

  // While editing: the unsaved `{recipient, body}`, and the status that Back returns to.
  edits: null,
  statusBeforeEditing: null,
};

// The state machine of the one draft; docs/architecture.md lists its transitions.
const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    listeningRequested: (draft, {payload: {isHandsFree, requestedAtMs}}) => ({
      ...initialState,
      status: DRAFT_STATUS.startingRecognition,
      isHandsFree,
      requestedAtMs,
    }),
    audioStarted(draft) {
      draft.status = DRAFT_STATUS.listening;
    },
    handsFreeEnabled(draft) {
      draft.isHandsFree = true;
    },
    transcriptChanged(draft, {payload: transcript}) {
      draft.transcript = transcript;
    },
    listeningStopped(draft, {payload: stopReason}) {
      draft.status = DRAFT_STATUS.resolving;
      draft.stopReason = stopReason;
    },
    listeningAborted: (draft, {payload: abortReason}) => ({...initialState, abortReason}),

    transcriptParsed(draft, {payload: {body, pauseReason}}) {
      draft.body = body;
      draft.pauseReason = pauseReason;
    },
    candidatesOffered(draft, {payload: {status, candidates}}) {
      draft.status = status;
      // Immer skips a frozen array, which can hold hundreds of namesakes.
      draft.candidates = Object.freeze(candidates);
    },
    emptyBodyDetected(draft, {payload: recipient}) {
      draft.status = DRAFT_STATUS.emptyBody;
      draft.recipient = recipient;
    },

    draftStored: (draft, {payload: {message, recipient, pauseReason}}) => ({
      ...initialState,
      status: DRAFT_STATUS.paused,
      localId: message.localId,
      transcript: message.transcript,
      body: message.body,
      recipient,
      pauseReason,
    }),
    countdownStarted(draft, {payload: countdownSeconds}) {
      draft.status = DRAFT_STATUS.countdown;
      draft.pauseReason = null;
      draft.remainingSeconds = countdownSeconds;
    },
    countdownTicked(draft) {
      draft.remainingSeconds -= 1;
    },
    countdownPaused(draft, {payload: pauseReason}) {
      if (draft.status === DRAFT_STATUS.countdown) {
        draft.status = DRAFT_STATUS.paused;
        draft.pauseReason = pauseReason;
      }
    },

    draftCreated: (draft, {payload: content}) => ({...initialState, ...content}),
    editingStarted(draft) {
      draft.statusBeforeEditing = draft.status;
      draft.status = DRAFT_STATUS.editing;
      draft.edits = {recipient: draft.recipient, body: draft.body};
    },
    editsChanged(draft, {payload: changes}) {
      if (draft.status === DRAFT_STATUS.editing) {
        Object.assign(draft.edits, changes);
      }
    },
    editsDiscarded(draft) {
      if (draft.status !== DRAFT_STATUS.editing) {
        return draft;
      }
      if (draft.statusBeforeEditing === DRAFT_STATUS.idle) {
        return initialState;
      }
      return {...draft, status: draft.statusBeforeEditing, statusBeforeEditing: null, edits: null};
    },

    draftCleared: () => initialState,
  },
});

export const {
  listeningRequested,
  audioStarted,
  handsFreeEnabled,
  transcriptChanged,
  listeningStopped,
  listeningAborted,
  transcriptParsed,
  candidatesOffered,
  emptyBodyDetected,
  draftStored,
  countdownStarted,
  countdownTicked,
  countdownPaused,
  draftCreated,
  editingStarted,
  editsChanged,
  editsDiscarded,
  draftCleared,
} = draftSlice.actions;
export default draftSlice;
