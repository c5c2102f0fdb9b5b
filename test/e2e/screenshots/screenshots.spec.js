const path = require('node:path');
const {test} = require('../support/previewTest');
const {SCENARIOS} = require('./scenarios');

const OUTPUT_DIRECTORY = 'screenshots';
const DEVICES = ['375x667', '390x844', '440x956'];
const COLOR_SCHEMES = ['dark', 'light'];
const TRANSITION_WAIT_MS = 600;

for (const device of DEVICES) {
  for (const colorScheme of COLOR_SCHEMES) {
    const variantName = `${device}-${colorScheme}`;

    test.describe(variantName, () => {
      test.use({device, colorScheme});

      for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
        test(scenarioName, ({preview, page}) =>
          runScenario(preview, async (screenName, expectedText) => {
            await preview.waitForText(expectedText);
            await page.waitForTimeout(TRANSITION_WAIT_MS);
            const clip = await page.locator('#device').boundingBox();
            await page.screenshot({
              clip,
              path: path.join(OUTPUT_DIRECTORY, variantName, `${screenName}.png`),
            });
          }),
        );
      }
    });
  }
}
