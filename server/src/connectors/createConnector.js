import {createBitrix24Connector} from './bitrix24/bitrix24Connector.js';
import {createEjabberdConnector} from './ejabberd/ejabberdConnector.js';

const CONNECTOR_FACTORIES = {
  bitrix24: createBitrix24Connector,
  ejabberd: createEjabberdConnector,
};

/**
 * A connector is the only code that knows a portal. A `credential` is `{userId, secret}`, and a
 * `message` has `recipientId` and `body`. Every method throws ServiceError.
 *
 * - `parseCredential(form)` returns the credential in the sign-in form.
 * - `authenticateUser(credential)` resolves to `{userName}` for a current employee.
 * - `getEdition(credential)` resolves to 'on-premise' or 'cloud'.
 * - `listColleagues(credential)` resolves to the directory.
 * - `checkRecipient(credential, recipientId)` changes nothing. It resolves to `{chatCursor}`, the
 *   current end of the chat, if the recipient can receive a message.
 * - `sendMessage(credential, message)` resolves to `{portalMessageId}` and never retries. Any
 *   reason but PORTAL_OUTCOME_UNKNOWN guarantees that the message was not posted.
 * - `findSentMessage(credential, message, {chatCursor, excludedIds})` is optional. It resolves to
 *   the id of the earliest such message after `chatCursor`, or to null.
 */
export function createConnector(config) {
  return CONNECTOR_FACTORIES[config.CONNECTOR](config);
}
