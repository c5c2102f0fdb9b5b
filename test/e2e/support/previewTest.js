const {expect, test: baseTest} = require('@playwright/test');
const {createPreview} = require('./createPreview');

const PHRASE = 'Скажи Ивану Петрову, что встреча в три';

// Chromium itself logs each portal call that fails, which several tests cause on purpose.
function isFailedPortalCall(message) {
  return (
    message.text().startsWith('Failed to load resource') &&
    message.location().url.includes('/api/v1/')
  );
}

/** `test` with a `preview` fixture that opens the app and fails on any console error. */
const test = baseTest.extend({
  device: ['390x844', {option: true}],

  async preview({page, device}, runTest) {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error' && !isFailedPortalCall(message)) {
        errors.push(message.text());
      }
    });

    const preview = createPreview(page);
    await preview.openPreview(device);
    await runTest(preview);
    expect(errors).toEqual([]);
  },
});

module.exports = {expect, PHRASE, test};
