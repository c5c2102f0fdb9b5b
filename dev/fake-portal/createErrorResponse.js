const API_ERRORS = {
  invalid_code: [400, 'Код подключения не подходит.'],
  invalid_request: [400, 'Запрос составлен неверно.'],
  invalid_token: [401, 'Телефон отвязан от портала.'],
  not_found: [404, 'Такого адреса нет.'],
  delivery_unknown: [409, 'Портал пока не подтвердил доставку.'],
  expired_code: [410, 'Срок действия кода истёк.'],
  cloud_edition: [422, 'Облачная версия портала не поддерживается.'],
  recipient_unavailable: [422, 'Этому сотруднику нельзя написать.'],
  portal_unavailable: [502, 'Портал временно недоступен.'],
};

function createErrorResponse(code) {
  const [status, message] = API_ERRORS[code];
  return {status, body: {error: {code, message}}};
}

module.exports = {createErrorResponse};
