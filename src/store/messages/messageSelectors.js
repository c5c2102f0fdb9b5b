import {createLatestSelector} from '../createLatestSelector';
import {selectActiveColleaguesById} from '../directory/directorySelectors';
import {belongsToSender, selectSender} from '../pairing/sender';
import {selectIsDemoMode} from '../settings/settingsSlice';
import {MESSAGE_STATUS} from './messageStatus';

export function selectAllMessages(state) {
  return state.messages.items;
}

export function selectMessageById(state, localId) {
  return selectAllMessages(state).find(message => message.localId === localId);
}

/** The messages of the current mode, newest first, without the one that is still a draft. */
export const selectFeedMessages = createLatestSelector(
  [selectAllMessages, selectIsDemoMode],
  (messages, isDemoMode) =>
    messages.filter(({demo, status}) => demo === isDemoMode && status !== MESSAGE_STATUS.countdown),
);

export function selectLatestMessage(state) {
  return selectFeedMessages(state)[0];
}

export const selectFailedCount = createLatestSelector(
  [selectFeedMessages],
  messages => messages.filter(({status}) => status === MESSAGE_STATUS.failed).length,
);

export function selectIsOwnMessage(state, message) {
  return belongsToSender(message, selectSender(state));
}

/** The recipient of `message`, or null if inactive or if `message` is from another pairing. */
export function selectMessageRecipient(state, message) {
  if (!selectIsOwnMessage(state, message)) {
    return null;
  }
  return selectActiveColleaguesById(state).get(message.recipientId) ?? null;
}

/** Maps a colleague id to the time of the latest message sent to them, most recent first. */
export const selectLastMessagedTimes = createLatestSelector(
  [selectAllMessages, selectSender],
  (messages, sender) => {
    const timesByColleagueId = new Map();
    for (const message of messages) {
      const isCounted = message.status === MESSAGE_STATUS.sent && belongsToSender(message, sender);
      if (isCounted && !timesByColleagueId.has(message.recipientId)) {
        timesByColleagueId.set(message.recipientId, message.createdAt);
      }
    }
    return timesByColleagueId;
  },
);

export const selectRecentRecipients = createLatestSelector(
  [selectLastMessagedTimes, selectActiveColleaguesById],
  (lastMessagedTimes, colleaguesById) =>
    [...lastMessagedTimes.keys()].map(id => colleaguesById.get(id)).filter(Boolean),
);
