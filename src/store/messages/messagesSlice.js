import {createSlice, original} from '@reduxjs/toolkit';
import {PORTAL_ERROR} from '../../services/portal/PortalError';
import {pairingRemoved} from '../pairing/pairingSlice';
import {stateHydrated} from '../persistence/stateHydrated';
import {MESSAGE_STATUS} from './messageStatus';

const MAX_MESSAGE_COUNT = 200;

// After these errors the request may have been processed although no confirmation arrived.
const UNKNOWN_OUTCOME_CODES = [
  PORTAL_ERROR.deliveryUnknown,
  PORTAL_ERROR.timeout,
  PORTAL_ERROR.unexpectedResponse,
  PORTAL_ERROR.unreachable,
];

const initialState = {
  // Newest first.
  items: [],
  // Kept in memory for Undo.
  lastDeleted: null,
};

function sortNewestFirst(items) {
  return [...items].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

// Demo and real messages are counted separately, so a demo never evicts real history.
function pruneOldest(items) {
  let demoCount = 0;
  let realCount = 0;
  return items.filter(({demo}) => (demo ? ++demoCount : ++realCount) <= MAX_MESSAGE_COUNT);
}

// Reducers read the original array, because Immer creates a proxy for each item that is read.
function getItems(messages) {
  return original(messages).items;
}

// A deleted message still receives its delivery result, so that Undo restores the true status.
function findMessage(messages, localId) {
  if (messages.lastDeleted?.localId === localId) {
    return messages.lastDeleted;
  }
  return messages.items[getItems(messages).findIndex(item => item.localId === localId)];
}

function updateMessage(messages, localId, changes) {
  const message = findMessage(messages, localId);
  if (message) {
    Object.assign(message, changes);
  }
}

const messagesSlice = createSlice({
  name: 'messages',
  initialState,
  reducers: {
    messageSaved(messages, {payload: message}) {
      const otherItems = getItems(messages).filter(item => item.localId !== message.localId);
      messages.items = pruneOldest([message, ...otherItems]);
    },
    messageCancelled(messages, {payload: localId}) {
      updateMessage(messages, localId, {status: MESSAGE_STATUS.cancelled});
    },
    deliveryStarted(messages, {payload: localId}) {
      updateMessage(messages, localId, {
        status: MESSAGE_STATUS.sending,
        error: null,
        serverMessage: null,
      });
    },
    deliverySucceeded(messages, {payload: {localId, sentAt}}) {
      updateMessage(messages, localId, {
        status: MESSAGE_STATUS.sent,
        sentAt,
        mayHaveArrived: false,
      });
    },
    deliveryFailed(messages, {payload: {localId, code, serverMessage = null}}) {
      updateMessage(messages, localId, {status: MESSAGE_STATUS.failed, error: code, serverMessage});
      // A later definite failure does not settle an earlier attempt, so only success clears this.
      if (UNKNOWN_OUTCOME_CODES.includes(code)) {
        updateMessage(messages, localId, {mayHaveArrived: true});
      }
    },
    messageDeleted(messages, {payload: localId}) {
      messages.lastDeleted = findMessage(messages, localId) ?? null;
      messages.items = getItems(messages).filter(item => item.localId !== localId);
    },
    deletionUndone(messages) {
      const {items, lastDeleted} = original(messages);
      if (lastDeleted) {
        messages.items = pruneOldest(sortNewestFirst([...items, lastDeleted]));
        messages.lastDeleted = null;
      }
    },
  },
  extraReducers: builder => {
    builder
      .addCase(stateHydrated, (messages, {payload}) => ({
        ...initialState,
        items: sortNewestFirst(payload.messages),
      }))
      .addCase(pairingRemoved, () => initialState);
  },
});

export const {
  messageSaved,
  messageCancelled,
  deliveryStarted,
  deliverySucceeded,
  deliveryFailed,
  messageDeleted,
  deletionUndone,
} = messagesSlice.actions;
export default messagesSlice;
