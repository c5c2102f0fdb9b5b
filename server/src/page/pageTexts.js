import {getApiError} from '../routes/apiErrors.js';
import {Reason} from '../ServiceError.js';

const NOTICES = new Map([
  [
    'revoked',
    {
      variant: 'success',
      icon: 'checkmark-circle',
      text: 'Телефон отвязан и больше не может писать от вашего имени.',
    },
  ],
  [
    'session-expired',
    {variant: 'warning', icon: 'time', text: 'Сеанс закончился. Войдите и повторите действие.'},
  ],
]);

const SIGN_IN_ERRORS = {
  bitrix24: {
    [Reason.MALFORMED_CREDENTIAL]:
      'Это не адрес вебхука. Скопируйте его целиком: он заканчивается на /rest/номер/код/.',
    [Reason.HOST_MISMATCH]:
      'Это вебхук другого портала. Создайте вебхук на портале вашей компании.',
    [Reason.CREDENTIAL_REJECTED]:
      'Портал не принял вебхук. Проверьте, что он сохранён, и скопируйте адрес ещё раз.',
  },
  ejabberd: {
    [Reason.MALFORMED_CREDENTIAL]: 'Введите логин без пробелов и пароль от рабочего чата.',
    [Reason.HOST_MISMATCH]: 'Это адрес другого сервера. Введите логин от рабочего чата.',
    [Reason.CREDENTIAL_REJECTED]: 'Неверный логин или пароль. Проверьте раскладку и повторите.',
  },
};

export function getNotice(noticeName) {
  return NOTICES.get(noticeName);
}

export function getSignInError(connectorName, {reason, retryAfterSeconds}) {
  const {statusCode, message} = getApiError(reason);
  if (retryAfterSeconds) {
    const minuteCount = Math.ceil(retryAfterSeconds / 60);
    const retryTime = new Intl.RelativeTimeFormat('ru').format(minuteCount, 'minute');
    return {statusCode, message: `Слишком много неудачных попыток. Повторите ${retryTime}.`};
  }
  return {statusCode, message: SIGN_IN_ERRORS[connectorName][reason] ?? message};
}

export function getErrorPage(reason) {
  const {statusCode, message} = getApiError(reason);
  switch (reason) {
    case Reason.NOT_FOUND:
      return {statusCode, title: 'Страница не найдена', message};
    case Reason.INVALID_REQUEST:
      return {
        statusCode,
        title: 'Действие не выполнено',
        message:
          'Страница устарела или браузер не сохраняет cookie. Откройте её заново и повторите.',
      };
    default:
      return {statusCode, title: 'Не удалось открыть страницу', message};
  }
}
