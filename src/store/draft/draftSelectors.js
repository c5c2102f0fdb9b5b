import {parseTranscript} from '../../parsing';
import {createLatestSelector} from '../createLatestSelector';
import {selectNameIndex} from '../directory/directorySelectors';
import {DRAFT_STATUS} from './draftConstants';

export function selectDraft(state) {
  return state.draft;
}

export function selectDraftStatus(state) {
  return state.draft.status;
}

export function selectTranscript(state) {
  return state.draft.transcript;
}

/** True from touch-down until listening is stopped. */
export function selectIsListening(state) {
  const status = selectDraftStatus(state);
  return status === DRAFT_STATUS.startingRecognition || status === DRAFT_STATUS.listening;
}

/** Capture continues for a moment after the stop, so this includes `resolving`. */
export function selectIsMicrophoneOpen(state) {
  return selectIsListening(state) || selectDraftStatus(state) === DRAFT_STATUS.resolving;
}

/** True while the Countdown screen shows the draft, running or paused. */
export function selectIsAwaitingSend(state) {
  const status = selectDraftStatus(state);
  return status === DRAFT_STATUS.countdown || status === DRAFT_STATUS.paused;
}

/** True when leaving Edit would lose text that exists nowhere else. */
export function selectHasUnsavedText(state) {
  const {edits, body} = state.draft;
  return edits !== null && edits.body.trim() !== '' && edits.body !== body;
}

export const selectParsedTranscript = createLatestSelector(
  [selectTranscript, selectNameIndex],
  parseTranscript,
);
