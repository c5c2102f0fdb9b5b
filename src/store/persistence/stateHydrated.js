import {createAction} from '@reduxjs/toolkit';

/** Carries the result of `readStoredState` to the slices that are stored. */
export const stateHydrated = createAction('persistence/stateHydrated');
