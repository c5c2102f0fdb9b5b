const {randomUUID} = require('node:crypto');
const {expect} = require('@playwright/test');

// Longer than the app's guard against taps on a control that has just appeared.
const TAP_GUARD_WAIT_MS = 450;

/** Drives the preview as a user does: the app in `phone`, and the stand-ins through `panel`. */
function createPreview(page) {
  const portalName = randomUUID();
  const portalControlUrl = `/portals/${portalName}/control`;
  const phone = page.frameLocator('#phone');
  const panel = page.locator('#panel');

  const getText = text =>
    phone
      .getByText(text, {exact: typeof text === 'string'})
      .filter({visible: true})
      .last();
  const getButton = name => phone.getByRole('button', {name, exact: typeof name === 'string'});
  const pressButton = name => getButton(name).click();
  const pressPanelButton = name => panel.getByRole('button', {name}).click();
  const setSwitch = (label, isOn = true) => panel.getByLabel(label).setChecked(isOn);
  const setPhrase = phrase => panel.getByLabel('Phrase to speak').fill(phrase);
  const waitForText = text => expect(getText(text)).toBeVisible();
  const waitForTapGuard = () => page.waitForTimeout(TAP_GUARD_WAIT_MS);

  /** Presses the middle of `locator`, and resolves to a function that drags from there. */
  async function pressAndHold(locator) {
    await locator.hover();
    const {x, y, width, height} = await locator.boundingBox();
    await page.mouse.down();
    return (offsetX, offsetY) =>
      page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, {steps: 12});
  }

  async function holdAndSpeak(phrase) {
    await setPhrase(phrase);
    const dragPointer = await pressAndHold(getButton('Микрофон'));
    await expect(phone.getByTestId('transcript')).toContainText(
      phrase.split(' ').slice(0, 3).join(' '),
    );
    return dragPointer;
  }

  async function dictatePhrase(phrase) {
    await holdAndSpeak(phrase);
    await page.mouse.up();
  }

  async function openPairing() {
    await pressButton(/Сканировать QR-код|Подключить заново/);
    await waitForText(/наведите камеру/);
  }

  return {
    page,
    phone,
    panel,
    getText,
    getButton,
    pressButton,
    pressPanelButton,
    pressAndHold,
    setSwitch,
    setPhrase,
    waitForText,
    waitForTapGuard,
    holdAndSpeak,
    dictatePhrase,
    openPairing,
    portalMessages: page.locator('#portal-messages li'),

    openPreview: device => page.goto(`/?portal=${portalName}&device=${device}`),
    selectOption: (label, option) => panel.getByLabel(label).selectOption(option),
    setPortalColleagues: colleagues => page.request.patch(portalControlUrl, {data: {colleagues}}),

    async startDemo() {
      await phone.getByRole('switch', {name: 'Демо без портала'}).click();
      await waitForText('ДЕМО');
    },
    async pairPhone() {
      await openPairing();
      await pressPanelButton('Fake portal');
      await expect(getButton('Микрофон')).toBeVisible();
    },
    async sendPhrase(phrase) {
      await dictatePhrase(phrase);
      await expect(getButton('Отправить сейчас')).toBeVisible();
      await waitForTapGuard();
      await pressButton('Отправить сейчас');
    },
  };
}

module.exports = {createPreview};
