const {randomBytes} = require('node:crypto');
const {PORTAL_COLLEAGUES} = require('../fake-portal/portalColleagues');

const DEFAULT_SCOPES = ['im', 'user_brief', 'department'];

/** The data of a Bitrix24 portal, with the fake portal's people. Tests change it directly. */
function createPortalState() {
  const departmentNames = [
    ...new Set(PORTAL_COLLEAGUES.flatMap(({department}) => department ?? [])),
  ];

  const portal = {
    license: 'ru_selfhosted',
    users: [],
    departments: departmentNames.map((name, index) => ({ID: String(index + 1), NAME: name})),
    messages: [],
    webhooksBySecret: new Map(),

    addUser(fields) {
      const id = String(Number(portal.users.at(-1)?.ID ?? 0) + 1);
      const user = {ID: id, ACTIVE: true, USER_TYPE: 'employee', UF_DEPARTMENT: [], ...fields};
      portal.users.push(user);
      return user;
    },

    findUser(userId) {
      return portal.users.find(user => user.ID === String(userId));
    },

    addWebhook(userId, scopes = DEFAULT_SCOPES) {
      const secret = randomBytes(8).toString('hex');
      portal.webhooksBySecret.set(secret, {userId, scopes});
      return secret;
    },

    addMessage({authorId, recipientId, text, isUnread = false}) {
      const id = portal.messages.length + 1;
      portal.messages.push({id, authorId, recipientId, text, isUnread});
      return id;
    },
  };

  for (const colleague of PORTAL_COLLEAGUES) {
    portal.addUser({
      ID: colleague.id,
      ACTIVE: colleague.active,
      NAME: colleague.firstName,
      LAST_NAME: colleague.lastName,
      SECOND_NAME: colleague.middleName,
      WORK_POSITION: colleague.position,
      UF_DEPARTMENT: colleague.department
        ? [departmentNames.indexOf(colleague.department) + 1]
        : [],
    });
  }
  portal.addUser({ID: '100', NAME: 'Ольга', LAST_NAME: 'Соколова'});
  return portal;
}

module.exports = {createPortalState};
