import {
  PORTAL_ERROR,
  PortalError,
  serializeError,
  throwStorageError,
} from '../../services/portal/PortalError';
import {noticePosted} from '../app/appSlice';
import {selectHasDirectory} from '../directory/directorySelectors';
import {callPortal} from '../pairing/callPortal';
import {selectActivePairing} from '../pairing/pairingSlice';
import {
  selectAllMessages,
  selectIsOwnMessage,
  selectMessageById,
  selectMessageRecipient,
} from './messageSelectors';
import {deliveryFailed, deliveryStarted, deliverySucceeded, messageDeleted} from './messagesSlice';
import {MESSAGE_STATUS} from './messageStatus';

const postMessage =
  message =>
  async (dispatch, getState, {portalClient, stateWriter}) => {
    // Without a directory, only the portal can check the recipient.
    if (selectHasDirectory(getState()) && !selectMessageRecipient(getState(), message)) {
      throw new PortalError(PORTAL_ERROR.recipientUnavailable);
    }
    const pairing = selectActivePairing(getState());
    // With `sending` stored first, a message that is stored as a draft has certainly not been sent.
    await stateWriter.writeChanges().catch(throwStorageError);
    return dispatch(
      callPortal(pairing, credentials => portalClient.sendMessage(credentials, message)),
    );
  };

const reportResult =
  localId =>
  (dispatch, getState, {haptics}) => {
    const message = selectMessageById(getState(), localId);
    if (message) {
      const resultName = message.status === MESSAGE_STATUS.sent ? 'sent' : 'failed';
      haptics.playFeedback(resultName);
      dispatch(noticePosted({name: resultName, values: {recipientName: message.recipientName}}));
    }
  };

/** Makes one delivery attempt. Only the countdown and the user's Send or Retry call it. */
export const deliverMessage = localId => async (dispatch, getState) => {
  const message = selectMessageById(getState(), localId);
  if (message.demo) {
    dispatch(deliverySucceeded({localId, sentAt: new Date().toISOString()}));
  } else {
    dispatch(deliveryStarted(localId));
    try {
      const {sentAt} = await dispatch(postMessage(message));
      dispatch(deliverySucceeded({localId, sentAt}));
    } catch (error) {
      dispatch(deliveryFailed({localId, ...serializeError(error)}));
    }
  }
  dispatch(reportResult(localId));
};

/** Sends a failed message again under the same localId, which the portal delivers at most once. */
export const retryMessage = localId => async (dispatch, getState) => {
  const message = selectMessageById(getState(), localId);
  if (message?.status === MESSAGE_STATUS.failed && selectIsOwnMessage(getState(), message)) {
    await dispatch(deliverMessage(localId));
  }
};

export const deleteMessage = localId => dispatch => {
  dispatch(messageDeleted(localId));
  dispatch(noticePosted({name: 'deleted'}));
};

/** At launch, a message that is still `sending` belongs to a process that has ended. */
export const failInterruptedDeliveries = () => (dispatch, getState) => {
  for (const {localId, status} of selectAllMessages(getState())) {
    if (status === MESSAGE_STATUS.sending) {
      dispatch(deliveryFailed({localId, code: PORTAL_ERROR.deliveryUnknown}));
    }
  }
};
