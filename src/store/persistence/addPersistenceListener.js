import {noticePosted} from '../app/appSlice';
import {selectRecords} from './selectRecords';

/** Stores each change of a record, and tells the user when that fails. */
export function addPersistenceListener(addListener) {
  addListener({
    // The previous state is selected first, because the selector still has its result cached.
    predicate: (action, state, previousState) =>
      selectRecords(previousState) !== selectRecords(state),
    effect: (action, {dispatch, extra}) =>
      extra.stateWriter.writeChanges().catch(() => dispatch(noticePosted({name: 'writeFailed'}))),
  });
}
