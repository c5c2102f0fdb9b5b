const {expect, PHRASE, test} = require('./support/previewTest');

test.use({device: '375x667'});

test.beforeEach(async ({preview}) => {
  await preview.pairPhone();
  await preview.pressButton('Настройки');
  await preview.pressButton('5 секунд');
  await preview.pressButton('Диктовка');
});

test('the ring empties as the countdown runs', async ({preview}) => {
  await preview.dictatePhrase(PHRASE);
  const arc = preview.phone.locator('circle[stroke-dasharray]');
  const getOffset = async () => Number(await arc.getAttribute('stroke-dashoffset'));

  const firstOffset = await getOffset();

  await expect.poll(getOffset).toBeGreaterThan(firstOffset);
});

test('Cancel sends nothing', async ({preview}) => {
  await preview.dictatePhrase(PHRASE);

  await preview.pressButton('Отменить');
  await preview.waitForText('Отменено');
  await preview.dictatePhrase('Напиши Анне Смирновой привет');

  await expect(preview.portalMessages).toHaveText(['Анна Смирнова: привет']);
});

test('the portal receives the edited text', async ({preview}) => {
  await preview.dictatePhrase(PHRASE);

  await preview.pressButton('Изменить');
  await preview.phone.getByRole('textbox', {name: 'Сообщение'}).fill('встреча в четыре');
  await preview.pressButton('Сохранить');

  await expect(preview.portalMessages).toHaveText(['Иван Петров: встреча в четыре']);
});

test('Cancel stays on a small screen under a body of almost 1000 characters', async ({preview}) => {
  await preview.dictatePhrase(`Скажи Ивану Петрову, что ${'очень важно '.repeat(83)}`);

  await expect(preview.getButton('Отменить')).toBeInViewport({ratio: 1});
});

test.describe('with Reduce Motion', () => {
  test.use({contextOptions: {reducedMotion: 'reduce'}});

  test('the countdown passes through its seconds before it sends', async ({preview}) => {
    await preview.dictatePhrase(PHRASE);

    await preview.waitForText(/Отправка через [45]/);
    await preview.waitForText(/Отправка через [12]/);

    await expect(preview.portalMessages).toHaveCount(1);
  });
});
