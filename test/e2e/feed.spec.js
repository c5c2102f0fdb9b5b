const {expect, PHRASE, test} = require('./support/previewTest');

async function swipeLeft(preview, buttonName, distance) {
  const dragPointer = await preview.pressAndHold(preview.getButton(buttonName));
  await dragPointer(-distance, 0);
  await preview.page.mouse.up();
}

test.beforeEach(({preview}) => preview.pairPhone());

for (const switchLabel of ['Offline', 'Duplicate localId']) {
  test(`Retry after "${switchLabel}" delivers the message once`, async ({preview}) => {
    await preview.setSwitch(switchLabel);
    await preview.sendPhrase(PHRASE);
    await preview.pressButton(/^Лента, 1 сообщение не отправлено/);

    await preview.setSwitch(switchLabel, false);
    await preview.pressButton('Повторить');

    await expect(preview.getButton(/^Иван Петров, Отправлено/)).toBeVisible();
    await expect(preview.portalMessages).toHaveText(['Иван Петров: встреча в три']);
  });
}

test.describe('after a swipe on the first of two messages', () => {
  let restingX;

  test.beforeEach(async ({preview}) => {
    await preview.sendPhrase('Напиши Анне Смирновой привет');
    await preview.sendPhrase(PHRASE);
    await preview.pressButton('Лента');
    restingX = (await preview.getButton(/^Анна Смирнова/).boundingBox()).x;
    await swipeLeft(preview, /^Иван Петров/, 150);
    await preview.waitForText('1 сообщение');
  });

  test('the other message is not half-swiped', async ({preview}) => {
    expect((await preview.getButton(/^Анна Смирнова/).boundingBox()).x).toBe(restingX);
  });

  test('Undo brings the message back at rest', async ({preview}) => {
    await preview.pressButton('Вернуть');

    expect((await preview.getButton(/^Иван Петров/).boundingBox()).x).toBe(restingX);
  });
});
