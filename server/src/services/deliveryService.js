import {setTimeout as sleep} from 'node:timers/promises';
import {SEND_TIMEOUT_MS} from '../connectors/timeouts.js';
import {isCredentialError, Reason, ServiceError} from '../ServiceError.js';

// The portal may still execute a call after its timeout, so an empty chat proves nothing earlier.
const RESEND_DELAY_MS = 2 * 60 * 1000;
// The longest time from claiming an attempt to saving its outcome.
const ATTEMPT_TIMEOUT_MS = SEND_TIMEOUT_MS + 10_000;
// A repeat waits for a running attempt until the attempt has this age.
const CONCURRENT_WAIT_MS = 6000;
const POLL_INTERVAL_MS = 100;

function toReceipt({messageId, attemptedAt}) {
  return {messageId, sentAt: attemptedAt.toISOString()};
}

function isDefiniteFailure(error) {
  return error instanceof ServiceError && error.reason !== Reason.PORTAL_OUTCOME_UNKNOWN;
}

/** Delivers each (user, localId) once, across repeats, instances and crashes. */
export function createDeliveryService({connector, repositories, credentials, rateLimits, log}) {
  const {deliveries} = repositories;
  const activeDeliveries = new Set();

  function createUnknownOutcomeError(detail) {
    const reason = connector.findSentMessage
      ? Reason.DELIVERY_UNKNOWN
      : Reason.DELIVERY_UNVERIFIABLE;
    return new ServiceError(reason, detail);
  }

  // The phone still receives the real outcome if this write fails. The row then stays in
  // `sending`, as it does after a crash.
  async function saveOutcome(delivery, outcome) {
    try {
      await deliveries.saveOutcome(delivery, outcome);
    } catch (error) {
      log.error({err: error, messageId: delivery.messageId}, 'Saving the delivery outcome failed');
    }
  }

  async function sendClaimedMessage(credential, message, delivery) {
    try {
      const {portalMessageId} = await connector.sendMessage(credential, message);
      await saveOutcome(delivery, {status: 'sent', portalMessageId});
      return toReceipt(delivery);
    } catch (error) {
      if (isDefiniteFailure(error)) {
        // A concurrent repeat reports `failureReason`, and it may hold another, valid credential.
        const failureReason = isCredentialError(error) ? Reason.PORTAL_UNAVAILABLE : error.reason;
        await saveOutcome(delivery, {status: 'failed', failureReason});
        throw error;
      }
      await saveOutcome(delivery, {status: 'unknown'});
      throw createUnknownOutcomeError(error.message);
    }
  }

  async function startAttempt(credential, message, previousAttemptCount) {
    const {chatCursor} = await connector.checkRecipient(credential, message.recipientId);
    const delivery = await deliveries.claimAttempt(message, {chatCursor, previousAttemptCount});
    return delivery
      ? sendClaimedMessage(credential, message, delivery)
      : waitForOtherAttempt(credential, message);
  }

  async function waitForOtherAttempt(credential, message) {
    let delivery = await deliveries.findDelivery(message);
    while (delivery.status === 'sending' && delivery.attemptAgeMs < CONCURRENT_WAIT_MS) {
      await sleep(POLL_INTERVAL_MS);
      delivery = await deliveries.findDelivery(message);
    }
    if (delivery.status === 'sent') {
      return toReceipt(delivery);
    }
    if (delivery.status === 'failed') {
      throw new ServiceError(delivery.failureReason, 'The concurrent attempt failed');
    }
    return reconcileWithChat(credential, message, delivery);
  }

  async function findMessageInChat(credential, message, {chatCursor}) {
    const excludedIds = await deliveries.listAssignedMessageIds(message);
    try {
      return await connector.findSentMessage(credential, message, {chatCursor, excludedIds});
    } catch (error) {
      throw isCredentialError(error) ? error : createUnknownOutcomeError(error.message);
    }
  }

  async function reconcileWithChat(credential, message, delivery) {
    if (!connector.findSentMessage) {
      throw createUnknownOutcomeError('The connector cannot read the chat');
    }
    const portalMessageId = await findMessageInChat(credential, message, delivery);
    if (portalMessageId) {
      const assignment = {portalMessageId, attemptTimeoutMs: ATTEMPT_TIMEOUT_MS};
      if (await deliveries.assignMessage(delivery, assignment)) {
        return toReceipt(delivery);
      }
      throw createUnknownOutcomeError('The message in the chat may belong to another delivery');
    }
    if (delivery.attemptAgeMs < RESEND_DELAY_MS) {
      throw createUnknownOutcomeError('The message is not in the chat yet');
    }
    return startAttempt(credential, message, delivery.attemptCount);
  }

  async function deliverOnce(credential, message) {
    const delivery = await deliveries.findDelivery(message);
    if (!delivery) {
      return startAttempt(credential, message, 0);
    }
    if (delivery.recipientId !== message.recipientId) {
      throw new ServiceError(Reason.INVALID_REQUEST, 'localId was used with another recipientId');
    }
    return delivery.status === 'failed'
      ? startAttempt(credential, message, delivery.attemptCount)
      : waitForOtherAttempt(credential, message);
  }

  return {
    async deliverMessage(account, {localId, recipientId, body}) {
      await rateLimits.sendByUser.countRequest(account.userId);
      const message = {userId: account.userId, localId, recipientId, body};
      const receipt = credentials.runWithCredential(account, credential =>
        deliverOnce(credential, message),
      );
      activeDeliveries.add(receipt);
      return receipt.finally(() => activeDeliveries.delete(receipt));
    },

    /** A delivery continues after its HTTP response times out, so shutdown must wait for it. */
    async waitForActiveDeliveries() {
      await Promise.allSettled(activeDeliveries);
    },
  };
}
