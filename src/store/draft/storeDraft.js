import uuid from 'react-native-uuid';
import {selectDisplayName, selectHasNamesake} from '../directory/directorySelectors';
import {messageSaved} from '../messages/messagesSlice';
import {MESSAGE_STATUS} from '../messages/messageStatus';
import {selectSender} from '../pairing/sender';
import {selectIsDemoMode} from '../settings/settingsSlice';
import {PAUSE_REASON} from './draftConstants';
import {selectDraft} from './draftSelectors';
import {draftStored} from './draftSlice';

/** Stores the draft as a message, which is what a relaunch restores, and leaves it paused. */
export const storeDraft =
  ({recipient, body, pauseReason}) =>
  (dispatch, getState) => {
    const state = getState();
    const {localId, transcript} = selectDraft(state);
    const {portalUrl, userId} = selectSender(state);
    const message = {
      localId: localId ?? uuid.v4(),
      portalUrl,
      userId,
      recipientId: recipient.id,
      recipientName: selectDisplayName(state, recipient),
      recipientDepartment: selectHasNamesake(state, recipient) ? recipient.department : null,
      body: body.trim(),
      transcript,
      status: MESSAGE_STATUS.countdown,
      createdAt: new Date().toISOString(),
      sentAt: null,
      error: null,
      serverMessage: null,
      mayHaveArrived: false,
      demo: selectIsDemoMode(state),
    };
    dispatch(messageSaved(message));
    dispatch(draftStored({message, recipient, pauseReason: pauseReason ?? PAUSE_REASON.user}));
  };
