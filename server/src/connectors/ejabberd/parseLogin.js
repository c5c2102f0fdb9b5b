import {Reason, ServiceError} from '../../ServiceError.js';

// XMPP forbids these characters in a user name. It ignores the invisible ones, which would give
// one account several user ids.
const USER_NAME_PATTERN = /^[^\s"&'/:<>@\p{C}\p{Default_Ignorable_Code_Point}]{1,255}$/u;

export function isValidUserName(text) {
  return USER_NAME_PATTERN.test(text);
}

/** Returns the user name in `login`, which is a name or a chat address in any letter case. */
export function parseLogin(login, expectedDomain) {
  const [bareAddress] = login.normalize('NFKC').trim().toLowerCase().split('/');
  const [userName, domain = expectedDomain, ...extraParts] = bareAddress.split('@');
  if (!isValidUserName(userName) || extraParts.length > 0) {
    throw new ServiceError(Reason.MALFORMED_CREDENTIAL, 'login is not an XMPP name or address');
  }
  if (domain !== expectedDomain) {
    throw new ServiceError(Reason.HOST_MISMATCH, 'login domain differs from EJABBERD_DOMAIN');
  }
  return userName;
}
