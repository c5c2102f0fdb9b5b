import {combineSlices, configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import appSlice from './app/appSlice';
import {addListeningTimeoutListeners} from './dictation/addListeningTimeoutListeners';
import {addRecognitionListeners} from './dictation/addRecognitionListeners';
import {addIndexListener} from './directory/addIndexListener';
import directorySlice from './directory/directorySlice';
import {addCountdownListener} from './draft/addCountdownListener';
import draftSlice from './draft/draftSlice';
import messagesSlice from './messages/messagesSlice';
import {addRevocationListener} from './pairing/addRevocationListener';
import pairingAttemptSlice from './pairing/pairingAttemptSlice';
import pairingSlice from './pairing/pairingSlice';
import {addPersistenceListener} from './persistence/addPersistenceListener';
import {createStateWriter} from './persistence/createStateWriter';
import settingsSlice from './settings/settingsSlice';

const reducer = combineSlices(
  appSlice,
  directorySlice,
  draftSlice,
  messagesSlice,
  pairingAttemptSlice,
  pairingSlice,
  settingsSlice,
);

/** Thunks and listeners receive `services` and the `stateWriter` as their extra argument. */
export function createAppStore(services) {
  const stateWriter = createStateWriter(services.keyValueStorage, () => store.getState());
  const extraArgument = {...services, stateWriter};

  const {middleware, startListening: addListener} = createListenerMiddleware({
    extra: extraArgument,
  });
  addRecognitionListeners(addListener);
  addListeningTimeoutListeners(addListener);
  addCountdownListener(addListener);
  addIndexListener(addListener);
  addRevocationListener(addListener);
  addPersistenceListener(addListener);

  const store = configureStore({
    reducer,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        // Both development checks would traverse the whole directory on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(middleware),
  });
  return store;
}
