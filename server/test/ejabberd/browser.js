import {execFileSync} from 'node:child_process';
import jsQR from 'jsqr';
import {chromium} from 'playwright-core';
import {PNG} from 'pngjs';

export function launchChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH || execFileSync('which', ['chromium'], {encoding: 'utf8'}).trim();
  return chromium.launch({executablePath});
}

export async function decodeQrFromScreenshot(page) {
  await page.getByRole('img', {name: 'QR-код для подключения'}).waitFor();
  const {data, width, height} = PNG.sync.read(await page.screenshot());
  return jsQR(data, width, height).data;
}
