const {expect, PHRASE, test} = require('./support/previewTest');

test('a demo message is shown as sent with its badge, and makes no request', async ({
  preview,
  page,
}) => {
  const requestUrls = [];
  page.on('request', request => requestUrls.push(request.url()));
  await preview.startDemo();

  await preview.dictatePhrase(PHRASE);
  await preview.waitForText('Отправлено');
  await preview.pressButton('Лента');

  await expect(preview.getButton(/^Иван Петров/)).toContainText(/встреча в три.*Отправлено.*Демо/);
  expect(requestUrls.filter(url => url.includes('/api/'))).toEqual([]);
});

test('a dictated phrase arrives at the paired portal exactly once', async ({preview}) => {
  await preview.pairPhone();

  await preview.dictatePhrase('Передай Диме Кузнецову, что <b>буду</b> в 10:30');

  await expect(preview.portalMessages).toHaveText(['Дмитрий Кузнецов: <b>буду</b> в 10:30']);
});

test('a slide to the left cancels the hold', async ({preview, page}) => {
  await preview.startDemo();
  const dragPointer = await preview.holdAndSpeak(PHRASE);

  await dragPointer(-130, 0);
  await page.mouse.up();
  await preview.pressButton('Лента');

  await expect(preview.getText('Сообщений пока нет')).toBeVisible();
});

test('a slide up continues hands-free, with the talk button in the same position', async ({
  preview,
  page,
}) => {
  await preview.startDemo();
  const talkButton = preview.getButton('Микрофон');
  const idleBox = await talkButton.boundingBox();
  const dragPointer = await preview.holdAndSpeak('Скажи Ивану Петрову');

  await dragPointer(0, -130);
  await page.mouse.up();

  await expect(preview.getButton('Готово')).toBeVisible();
  await expect.poll(() => talkButton.boundingBox()).toEqual(idleBox);
});

test('quick start sends a command with no touch', async ({preview}) => {
  await preview.pairPhone();
  await preview.pressButton('Настройки');

  await preview.pressPanelButton('Quick start');

  await expect(preview.portalMessages).toHaveText(['Иван Петров: встреча в три']);
});

test('the sheet sends to the chosen namesake', async ({preview}) => {
  await preview.pairPhone();
  await preview.dictatePhrase('Скажи Сергею Иванову, что машина приехала');
  await preview.waitForText('Кому отправить?');
  await preview.waitForTapGuard();

  await preview.pressButton(/Сергей Олегович Иванов/);

  await expect(preview.getButton(/^Сергей Олегович Иванов, Разработка, Отправлено/)).toBeVisible();
});

test('dragging the sheet down discards the draft', async ({preview, page}) => {
  await preview.startDemo();
  await preview.dictatePhrase('Скажи Сергею Иванову, что машина приехала');
  await preview.waitForText('Кому отправить?');
  await preview.waitForTapGuard();

  const dragPointer = await preview.pressAndHold(preview.getText('Кому отправить?'));
  await dragPointer(0, 330);
  await page.mouse.up();

  await expect(preview.getText('Скажите, например')).toBeVisible();
});
