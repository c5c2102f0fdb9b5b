import {Reason} from '../ServiceError.js';

const INVALID_REQUEST = [
  400,
  'invalid_request',
  'Запрос составлен неверно. Обновите приложение и повторите.',
];
const PORTAL_UNAVAILABLE = [
  502,
  'portal_unavailable',
  'Портал сейчас недоступен. Повторите позже или обратитесь к администратору.',
];

const API_ERRORS = {
  [Reason.INVALID_REQUEST]: INVALID_REQUEST,
  [Reason.MALFORMED_CREDENTIAL]: INVALID_REQUEST,
  [Reason.HOST_MISMATCH]: INVALID_REQUEST,
  [Reason.INVALID_BODY]: [400, 'invalid_request', 'В сообщении должно быть от 1 до 1000 символов.'],
  [Reason.INVALID_CODE]: [
    400,
    'invalid_code',
    'Код не подходит. Обновите страницу на портале и отсканируйте новый.',
  ],
  [Reason.INVALID_TOKEN]: [401, 'invalid_token', 'Телефон отвязан. Подключите его заново.'],
  [Reason.CREDENTIAL_REJECTED]: [
    401,
    'invalid_token',
    'Данные для входа на портал изменились. Подключите телефон заново.',
  ],
  [Reason.USER_DEACTIVATED]: [
    403,
    'user_deactivated',
    'Весточка доступна только действующим сотрудникам. Обратитесь к администратору.',
  ],
  [Reason.NOT_FOUND]: [404, 'not_found', 'По этому адресу ничего нет.'],
  [Reason.DELIVERY_UNKNOWN]: [
    409,
    'delivery_unknown',
    'Портал не подтвердил доставку. Повторите через две минуты: дважды сообщение не придёт.',
  ],
  [Reason.DELIVERY_UNVERIFIABLE]: [
    409,
    'delivery_unknown',
    'Портал не подтвердил доставку. Откройте чат и, если сообщения там нет, продиктуйте его снова.',
  ],
  [Reason.EXPIRED_CODE]: [
    410,
    'expired_code',
    'Срок действия кода истёк. Получите на портале новый код.',
  ],
  [Reason.CLOUD_EDITION]: [
    422,
    'cloud_edition',
    'Это облачный портал. Весточка работает только с коробочной версией.',
  ],
  [Reason.RECIPIENT_UNAVAILABLE]: [
    422,
    'recipient_unavailable',
    'Этому сотруднику нельзя написать. Обновите список коллег.',
  ],
  [Reason.RATE_LIMITED]: [
    429,
    'rate_limited',
    'Слишком много запросов. Повторите через несколько минут.',
  ],
  [Reason.PORTAL_UNAVAILABLE]: PORTAL_UNAVAILABLE,
  [Reason.PORTAL_OUTCOME_UNKNOWN]: PORTAL_UNAVAILABLE,
  [Reason.MISSING_SCOPE]: [
    502,
    'portal_unavailable',
    'Вебхуку не хватает прав. Добавьте ему на портале права im, user_brief и department.',
  ],
  [Reason.DIRECTORY_LOADING]: [
    502,
    'portal_unavailable',
    'Портал ещё готовит список коллег. Повторите через минуту.',
  ],
  [Reason.INTERNAL_ERROR]: [
    502,
    'portal_unavailable',
    'Сервис временно недоступен. Повторите позже или обратитесь к администратору.',
  ],
};

export function getApiError(reason) {
  const [statusCode, code, message] = API_ERRORS[reason];
  return {statusCode, code, message};
}
