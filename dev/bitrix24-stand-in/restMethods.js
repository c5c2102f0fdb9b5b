const PAGE_SIZE = 50;
const MAX_BATCH_SIZE = 50;

const SCOPES_BY_METHOD = {
  'user.get': ['user', 'user_basic', 'user_brief'],
  'department.get': ['department'],
  'im.message.add': ['im'],
  'im.dialog.messages.get': ['im'],
};

class RestError extends Error {
  constructor(statusCode, errorCode) {
    super(errorCode);
    this.statusCode = statusCode;
    this.body = {error: errorCode, error_description: `Description of ${errorCode}`};
  }
}

function getPage(records, start = 0) {
  const next = Number(start) + PAGE_SIZE;
  return {
    result: records.slice(Number(start), next),
    total: records.length || undefined,
    next: next < records.length ? next : undefined,
  };
}

function getProfile({portal, webhook}) {
  const {ID, NAME, LAST_NAME, ACTIVE} = portal.findUser(webhook.userId);
  return {result: ACTIVE ? {ID, ADMIN: false, NAME, LAST_NAME} : []};
}

function getUsers({portal}, {filter, select, start}) {
  const users = filter?.ID ? [portal.findUser(filter.ID)].filter(Boolean) : portal.users;
  const isReturned = ([name, value]) =>
    value !== null && (!select?.length || select.includes(name));
  const page = getPage(users, start);
  return {
    ...page,
    result: page.result.map(user => Object.fromEntries(Object.entries(user).filter(isReturned))),
  };
}

function addMessage({portal, webhook}, {DIALOG_ID: dialogId, MESSAGE: text}) {
  if (typeof text !== 'string' || text.trim() === '') {
    throw new RestError(400, 'MESSAGE_EMPTY');
  }
  const isGroupChat = /^(chat|sg)\d+$/.test(dialogId);
  if (!isGroupChat && !portal.findUser(dialogId)) {
    throw new RestError(400, 'USER_NOT_FOUND');
  }
  return {result: portal.addMessage({authorId: webhook.userId, recipientId: dialogId, text})};
}

function getMessages({portal, webhook: {userId}}, {DIALOG_ID: dialogId, FIRST_ID, LIMIT = 20}) {
  const limit = Math.min(LIMIT, PAGE_SIZE);
  const chat = portal.messages
    .filter(
      ({authorId, recipientId}) =>
        (authorId === userId && recipientId === dialogId) ||
        (authorId === dialogId && recipientId === userId),
    )
    .map(({id, authorId, text, isUnread}) => ({
      id,
      author_id: Number(authorId),
      text,
      unread: isUnread && authorId !== userId,
      params: [],
    }));

  const unreadMessages = chat.filter(message => message.unread);
  let messages = chat.slice(-limit);
  if (FIRST_ID !== undefined) {
    messages = chat.filter(({id}) => id > FIRST_ID).slice(0, limit);
  } else if (unreadMessages.length > limit) {
    messages = chat.filter(({id}) => id >= unreadMessages[0].id).slice(0, limit);
  }
  return {result: {messages: messages.reverse(), users: [], files: []}};
}

// PHP encodes an empty map as [].
const toPhpMap = entries => (entries.length > 0 ? Object.fromEntries(entries) : []);

function executeBatch(context, {halt, cmd: commands}) {
  const results = [];
  const errors = [];
  for (const [index, [key, command]] of Object.entries(commands).entries()) {
    const [method, queryString] = command.split('?');
    const query = new URLSearchParams(queryString);
    const parameters = {...Object.fromEntries(query), select: query.getAll('select[]')};
    try {
      if (index >= MAX_BATCH_SIZE) {
        throw new RestError(400, 'ERROR_BATCH_LENGTH_EXCEEDED');
      }
      results.push([key, executeMethod(context, method, parameters).result]);
    } catch (error) {
      errors.push([key, error.body]);
      if (halt) {
        break;
      }
    }
  }
  return {result: {result: toPhpMap(results), result_error: toPhpMap(errors)}};
}

const METHODS = {
  'app.info': ({portal, webhook}) => ({result: {SCOPE: webhook.scopes, LICENSE: portal.license}}),
  batch: executeBatch,
  'department.get': ({portal}, {start}) => getPage(portal.departments, start),
  'im.dialog.messages.get': getMessages,
  'im.message.add': addMessage,
  profile: getProfile,
  'user.get': getUsers,
};

/** Returns the response body of `method`, or throws RestError. `context` is `{portal, webhook}`. */
function executeMethod(context, method, parameters) {
  if (!Object.hasOwn(METHODS, method)) {
    throw new RestError(404, 'ERROR_METHOD_NOT_FOUND');
  }
  const scopes = SCOPES_BY_METHOD[method];
  if (scopes && !scopes.some(scope => context.webhook.scopes.includes(scope))) {
    throw new RestError(401, 'insufficient_scope');
  }
  return METHODS[method](context, parameters);
}

module.exports = {executeMethod, RestError};
