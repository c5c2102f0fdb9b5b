import {DRAFT_STATUS} from './draftConstants';
import {selectDraft, selectDraftStatus} from './draftSelectors';
import {countdownTicked} from './draftSlice';
import {sendDraft} from './draftThunks';

const TICK_INTERVAL_MS = 1000;

/** Runs the countdown's timer exactly while the draft's status is `countdown`. */
export function addCountdownListener(addListener) {
  let intervalId;

  addListener({
    predicate: (action, state, previousState) =>
      selectDraftStatus(state) !== selectDraftStatus(previousState),
    effect(action, {dispatch, getState}) {
      clearInterval(intervalId);
      if (selectDraftStatus(getState()) === DRAFT_STATUS.countdown) {
        intervalId = setInterval(() => {
          const isLastTick = selectDraft(getState()).remainingSeconds === 1;
          dispatch(isLastTick ? sendDraft() : countdownTicked());
        }, TICK_INTERVAL_MS);
      }
    },
  });
}
