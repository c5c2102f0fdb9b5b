import {hasMessageBegun} from '../../parsing';
import {DRAFT_STATUS, STOP_REASON} from '../draft/draftConstants';
import {selectDraft, selectIsListening, selectParsedTranscript} from '../draft/draftSelectors';
import {stopListening} from './dictationThunks';

const MAX_LISTENING_DURATION_MS = 60000;
const SILENCE_TIMEOUT_BEFORE_BODY_MS = 8000;
const SILENCE_TIMEOUT_AFTER_BODY_MS = 1500;

/** Ends any listening at the time limit, and hands-free listening after silence. */
export function addListeningTimeoutListeners(addListener) {
  let limitTimeoutId;
  let silenceTimeoutId;

  addListener({
    predicate: (action, state, previousState) =>
      selectIsListening(state) !== selectIsListening(previousState),
    effect(action, {dispatch, getState}) {
      clearTimeout(limitTimeoutId);
      if (selectIsListening(getState())) {
        limitTimeoutId = setTimeout(
          () => dispatch(stopListening(STOP_REASON.timeLimit)),
          MAX_LISTENING_DURATION_MS,
        );
      }
    },
  });

  addListener({
    predicate: (action, state, previousState) => selectDraft(state) !== selectDraft(previousState),
    effect(action, {dispatch, getState}) {
      clearTimeout(silenceTimeoutId);
      const {status, isHandsFree} = selectDraft(getState());
      if (status === DRAFT_STATUS.listening && isHandsFree) {
        const hasBody = hasMessageBegun(selectParsedTranscript(getState()).body);
        silenceTimeoutId = setTimeout(
          () => dispatch(stopListening(STOP_REASON.silence)),
          hasBody ? SILENCE_TIMEOUT_AFTER_BODY_MS : SILENCE_TIMEOUT_BEFORE_BODY_MS,
        );
      }
    },
  });
}
