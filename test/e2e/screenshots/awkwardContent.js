const {PORTAL_COLLEAGUES} = require('../../../dev/fake-portal/portalColleagues');

const HOUR_MS = 60 * 60 * 1000;
const PATRONYMICS = ['Павлович', 'Олегович', 'Ильич', 'Константинович', null];
const DEPARTMENTS = ['Логистика', 'Разработка', null, 'Филиал в Петропавловске-Камчатском'];

const LONG_BODY = 'проверь, пожалуйста, накладные и счета за декабрь '.repeat(20).trim() + '.';

// The full name has 60 characters.
const LONG_NAMED_COLLEAGUE = {
  id: 'long',
  firstName: 'Апполинария',
  middleName: 'Константиновна',
  lastName: 'Крестовоздвиженская-Александровых',
  department: 'Департамент стратегического планирования и развития',
  position: 'Заместитель руководителя направления по работе с партнёрами',
  active: true,
};

const NAMESAKES = Array.from({length: 40}, (item, index) => ({
  id: `namesake-${index}`,
  firstName: 'Андрей',
  middleName: PATRONYMICS[index % PATRONYMICS.length],
  lastName: 'Попов',
  department: DEPARTMENTS[index % DEPARTMENTS.length],
  position: index % 3 === 2 ? null : 'Специалист',
  active: true,
}));

const AWKWARD_COLLEAGUES = [
  ...PORTAL_COLLEAGUES,
  ...NAMESAKES,
  LONG_NAMED_COLLEAGUE,
  {...LONG_NAMED_COLLEAGUE, id: 'long-namesake', middleName: 'Львовна'},
];

const MESSAGE_TEMPLATES = [
  {
    recipientId: '3',
    recipientName: 'Сергей Павлович Иванов',
    recipientDepartment: 'Логистика',
    body: 'машина приехала, открой вторые ворота',
    status: 'failed',
    error: 'offline',
  },
  {recipientId: '1', recipientName: 'Иван Петров', body: 'встреча переносится на три часа'},
  {
    recipientId: '2',
    recipientName: 'Анна Смирнова',
    body: 'счёт оплачен, можно отгружать',
    status: 'cancelled',
  },
  {recipientId: '5', recipientName: 'Дмитрий Кузнецов', body: 'буду через 10 минут'},
];

const AWKWARD_MESSAGE = {
  recipientId: 'long',
  recipientName: 'Апполинария Константиновна Крестовоздвиженская-Александровых',
  recipientDepartment: LONG_NAMED_COLLEAGUE.department,
  body: LONG_BODY,
  status: 'failed',
  error: 'timeout',
  mayHaveArrived: true,
};

/** 200 stored messages, without their sender, that start with `firstMessages`. */
function createFullFeed(firstMessages = MESSAGE_TEMPLATES) {
  return Array.from({length: 200}, (item, index) => ({
    localId: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
    recipientDepartment: null,
    transcript: 'Скажи Ивану Петрову, что встреча переносится на три часа',
    status: 'sent',
    createdAt: new Date(Date.now() - index * index * 6 * HOUR_MS).toISOString(),
    sentAt: null,
    error: null,
    serverMessage: null,
    mayHaveArrived: false,
    demo: false,
    ...(firstMessages[index] ?? MESSAGE_TEMPLATES[1 + (index % 3)]),
  }));
}

module.exports = {AWKWARD_COLLEAGUES, AWKWARD_MESSAGE, LONG_BODY, createFullFeed};
