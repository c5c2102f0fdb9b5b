const {expect, PHRASE, test} = require('./support/previewTest');

for (const [codeName, switchLabel, expectedText] of [
  ['Wi-Fi code', null, 'Неверный код'],
  ['Newer version', null, 'Обновите приложение'],
  ['Fake portal', 'Expired code', 'Срок действия кода истёк'],
  ['Fake portal', 'Cloud edition', 'Облачный портал не поддерживается'],
  ['Fake portal', 'Unreachable', 'Портал недоступен'],
]) {
  test(`shows «${expectedText}» and then pairs with another code`, async ({preview}) => {
    if (switchLabel) {
      await preview.setSwitch(switchLabel);
    }
    await preview.openPairing();

    await preview.pressPanelButton(codeName);
    await expect(preview.getText(expectedText)).toBeVisible();
    await preview.pressPanelButton('Another portal');

    await expect(preview.getText(/Телефон подключён: Ольга Соколова/)).toBeVisible();
  });
}

test('a denied camera offers to open Settings', async ({preview}) => {
  await preview.selectOption('Camera access', 'Ask, then deny');
  await preview.openPairing();

  await preview.pressButton('Открыть Настройки');

  await expect(preview.panel.getByRole('status')).toContainText('Settings');
});

test('after a revocation, pairing again lets the failed message be sent', async ({preview}) => {
  await preview.pairPhone();
  await preview.setSwitch('401');
  await preview.sendPhrase(PHRASE);
  await preview.waitForText('Телефон отключён от портала');

  await preview.setSwitch('401', false);
  await preview.pairPhone();
  await preview.pressButton(/^Лента, 1/);
  await preview.pressButton('Повторить');

  await expect(preview.portalMessages).toHaveText(['Иван Петров: встреча в три']);
});

test('unpairing leaves an empty feed, after a relaunch too', async ({preview}) => {
  await preview.pairPhone();
  await preview.sendPhrase(PHRASE);

  await preview.pressButton('Настройки');
  await preview.pressButton('Отвязать телефон');
  await preview.pressButton('Отвязать');
  await preview.waitForText('Сканировать QR-код');
  await preview.page.reload();
  await preview.pressButton('Лента');

  await expect(preview.getText('Сообщений пока нет')).toBeVisible();
});
