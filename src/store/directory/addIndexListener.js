import {selectActiveColleaguesById, selectColleagues, selectNameIndex} from './directorySelectors';

/** Indexes a new directory just after it is shown, so that the first hold does not wait for that. */
export function addIndexListener(addListener) {
  addListener({
    predicate: (action, state, previousState) =>
      selectColleagues(state) !== selectColleagues(previousState),
    async effect(action, {delay, getState}) {
      await delay(0);
      selectNameIndex(getState());
      selectActiveColleaguesById(getState());
    },
  });
}
