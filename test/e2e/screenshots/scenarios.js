const {
  AWKWARD_COLLEAGUES,
  AWKWARD_MESSAGE,
  LONG_BODY,
  createFullFeed,
} = require('./awkwardContent');

const PHRASE = 'Скажи Ивану Петрову, что встреча переносится на три часа';
const TOAST_DURATION_MS = 4500;

async function pairWithoutToast(preview) {
  await preview.setPortalColleagues(AWKWARD_COLLEAGUES);
  await preview.pairPhone();
  await preview.page.waitForTimeout(TOAST_DURATION_MS);
}

async function relaunchWithMessages(preview, messages) {
  await preview.page.evaluate(storedMessages => {
    const {entries} = window.phoneServices.keyValueStorage;
    const {portalUrl, userId} = JSON.parse(entries.pairing).data;
    for (const message of storedMessages) {
      entries[`message:${message.localId}`] = JSON.stringify({
        version: 1,
        data: {...message, portalUrl, userId},
      });
    }
  }, messages);
  await preview.pressPanelButton('Kill and relaunch');
  await preview.waitForText('Не отправлено');
}

// Each scenario leads the app through several states; `capture(name, text)` waits for `text`.
const SCENARIOS = {
  async welcome(preview, capture) {
    await capture('welcome', 'Демо без портала');
    await preview.pressButton('Лента');
    await capture('feed-unpaired', 'Сообщений пока нет');
    await preview.pressPanelButton('Quick start');
    await capture('welcome-quick-start', 'Сначала подключите телефон');
    await preview.pairPhone();
    await capture('dictate-just-paired', /Телефон подключён/);
    await preview.setSwitch('401');
    await preview.sendPhrase(PHRASE);
    await preview.page.waitForTimeout(TOAST_DURATION_MS);
    await capture('welcome-revoked', 'Подключить заново');
  },

  async pairing(preview, capture) {
    await preview.openPairing();
    await capture('pairing', 'Подключение');
    await preview.pressPanelButton('Wi-Fi code');
    await capture('pairing-invalid', 'Неверный код');
    await preview.pressPanelButton('Newer version');
    await capture('pairing-newer-version', 'Обновите приложение');
    for (const [switchLabel, name, text] of [
      ['Cloud edition', 'cloud', /Облачный портал/],
      ['Expired code', 'expired', 'Срок действия кода истёк'],
      ['Unreachable', 'unreachable', 'Портал недоступен'],
    ]) {
      await preview.setSwitch(switchLabel);
      await preview.pressPanelButton('Fake portal');
      await capture(`pairing-${name}`, text);
      await preview.setSwitch(switchLabel, false);
    }
    await preview.setSwitch('Slow');
    await preview.pressButton('Повторить');
    await capture('pairing-connecting', 'Подключаемся к порталу');
  },

  async camera(preview, capture) {
    await preview.openPairing();
    await preview.page.evaluate(() => window.phoneServices.qrScanner.emitError());
    await capture('pairing-camera-failed', 'Камера не включилась');
    await preview.pressButton('Назад');
    await preview.selectOption('Camera access', 'Denied');
    await preview.openPairing();
    await capture('pairing-camera-denied', 'Нет доступа к камере');
  },

  async demo(preview, capture) {
    await preview.startDemo();
    await capture('dictate-demo', 'Скажите, например');
    await preview.pressButton('Настройки');
    await preview.pressButton('5 секунд');
    await capture('settings-demo', 'Подключить портал');
    await preview.pressButton('Диктовка');
    await preview.dictatePhrase('Напиши Анне Смирновой, что договор подписан');
    await capture('countdown-demo', /Отправка через/);
    await capture('dictate-demo-sent', 'Отправлено');
  },

  async listeningAlerts(preview, capture) {
    await preview.startDemo();
    await preview.setPhrase('');
    await preview.pressButton('Микрофон');
    await capture('dictate-hold-too-short', 'Удерживайте кнопку');
    for (const [label, option, name, text] of [
      ['Recogniser', 'Works', 'nothing-heard', 'Ничего не слышно'],
      ['Recogniser', 'No Russian model', 'no-russian', /русскую диктовку/],
      ['Recogniser', 'Microphone busy', 'microphone-busy', 'Микрофон занят'],
      ['Recogniser', 'Fails', 'recognition-failed', /Не удалось распознать/],
      ['Speech access', 'Ask, then allow', 'permissions-granted', 'Всё готово'],
      ['Speech access', 'Denied', 'speech-denied', /Нет доступа к распознаванию/],
      ['Microphone access', 'Denied', 'microphone-denied', 'Нет доступа к микрофону'],
    ]) {
      await preview.selectOption(label, option);
      await preview.getButton('Микрофон').click({delay: 600});
      await capture(`dictate-${name}`, text);
    }
  },

  async dictation(preview, capture) {
    await pairWithoutToast(preview);
    await preview.holdAndSpeak(PHRASE);
    await capture('dictate-listening', /три часа/);
    await preview.page.mouse.up();
    await capture('countdown', /Отправка через/);
    await preview.waitForText('Отправлено');
    await preview.setPhrase('Скажи Сергею Иванову');
    await preview.pressPanelButton('Quick start');
    await capture('dictate-hands-free', 'Подходят 2 коллеги');
    await preview.pressButton('Отмена');
    await preview.dictatePhrase('Скажи Анне Смерновой, что счёт оплачен');
    await capture('dictate-not-found', 'Коллега не найден');
    await preview.dictatePhrase('Напиши Анне Смирновой');
    await capture('dictate-empty-body', 'Нечего отправлять');
    await preview.setSwitch('Slow');
    await preview.sendPhrase(PHRASE);
    await capture('dictate-sending', 'Отправляю…');
  },

  async namesakes(preview, capture) {
    await pairWithoutToast(preview);
    await preview.sendPhrase('Скажи Сергею Олеговичу, что сборка готова');
    await preview.dictatePhrase('Скажи Сергею Иванову, что машина приехала');
    await capture('choose', 'Кому отправить?');
    await preview.pressButton('Отмена');
    await preview.dictatePhrase('Скажи Андрею Попову, что машина приехала');
    await capture('choose-40-namesakes', 'Кому отправить?');
    await preview.phone.getByLabel('Поиск коллеги').fill('бухгалтерия');
    await capture('choose-no-results', /Никого не нашли/);
  },

  async editing(preview, capture) {
    await pairWithoutToast(preview);
    await preview.dictatePhrase('Скажи Петровой, что встреча переносится на четыре часа');
    await capture('countdown-unconfirmed', /Проверьте получателя/);
    await preview.pressButton('Изменить');
    await capture('edit', 'Правка сообщения');
    await preview.phone.getByRole('textbox', {name: 'Сообщение'}).fill(`${LONG_BODY} Срочно`);
    await capture('edit-too-long', /Слишком длинно/);
    await preview.pressButton('Назад');
    await capture('edit-discard', 'Выйти без сохранения?');
    await preview.pressButton('Отмена');
    await preview.phone.getByRole('textbox', {name: 'Сообщение'}).fill(LONG_BODY);
    await preview.pressButton(/Изменить получателя/);
    await preview.phone.getByLabel('Поиск коллеги').fill('а');
    await capture('edit-search', 'Кому отправить?');
    await preview.phone.getByLabel('Поиск коллеги').fill('аппол конст');
    await preview.pressButton(/Апполинария Константиновна/);
    await capture('edit-long-content', '1000 / 1000');
    await preview.setSwitch('VoiceOver');
    await preview.pressButton('Сохранить');
    await capture('countdown-voiceover', 'Отправка на паузе');
    await preview.setSwitch('VoiceOver', false);
    await preview.pressPanelButton('Kill and relaunch');
    await capture('countdown-long-content', /Черновик восстановлен/);
  },

  async feed(preview, capture) {
    await pairWithoutToast(preview);
    await preview.pressButton('Лента');
    await capture('feed-empty', 'Сообщений пока нет');
    await relaunchWithMessages(preview, createFullFeed());
    await preview.setSwitch('Offline');
    await capture('dictate-failed', 'Нет сети');
    await preview.setSwitch('Offline', false);
    await preview.pressButton(/^Лента/);
    await capture('feed', '200 сообщений');
    await preview
      .getButton(/^Анна Смирнова/)
      .first()
      .click();
    await capture('message-details', 'Что было услышано');
    await preview.pressButton('Закрыть');
    const dragPointer = await preview.pressAndHold(preview.getButton(/^Иван Петров/).first());
    await dragPointer(-115, 0);
    await capture('feed-swipe', '200 сообщений');
    await preview.page.mouse.up();
    await capture('feed-undo', 'Удалено из ленты');
  },

  async longMessage(preview, capture) {
    await pairWithoutToast(preview);
    await relaunchWithMessages(preview, createFullFeed([AWKWARD_MESSAGE]));
    await capture('dictate-long-content', 'Не отправлено');
    await preview.pressButton(/^Лента/);
    await capture('feed-long-content', /могло дойти/);
    await preview.pressButton(/^Апполинария/);
    await capture('message-details-long-content', 'Что было услышано');
  },

  async settings(preview, capture) {
    await preview.setSwitch('Directory fails');
    await pairWithoutToast(preview);
    await capture('dictate-no-directory', 'Загрузить коллег');
    await preview.pressButton('Настройки');
    await capture('settings-refresh-failed', 'Обновить коллег');
    await preview.setSwitch('Directory fails', false);
    await preview.pressButton(/Обновить коллег/);
    await capture('settings', 'Список обновлён');
    await preview.pressButton('Отвязать телефон');
    await capture('settings-unpair', 'Отвязать телефон?');
    await preview.pressButton('Отмена');
    await preview.setSwitch('Slow');
    await preview.pressButton(/Обновить коллег/);
    await capture('settings-refreshing', 'Загружаем список…');
    await preview.pressButton(/Быстрый запуск/);
    await capture('quick-start-help', 'Пункт управления');
  },

  async recovery(preview, capture) {
    await preview.waitForText('Демо без портала');
    await preview.page.evaluate(() =>
      window.phoneServices.keyValueStorage.setMany({settings: '{"version": 2}'}),
    );
    await preview.pressPanelButton('Kill and relaunch');
    await capture('recovery', 'Обновите приложение');
  },
};

module.exports = {SCENARIOS};
