// The URL implementation of the phone, not that of Node.
import 'react-native-url-polyfill/auto';
import {parsePairingPayload} from './parsePairingPayload';

const CODE = '0123456789abcdef0123456789abcdef';

function createQrText(fields) {
  const payload = {
    type: 'vestochka-pairing',
    version: 1,
    portalUrl: 'https://portal.example.ru',
    code: CODE,
  };
  return JSON.stringify({...payload, ...fields});
}

test.each([
  ['https://portal.example.ru', 'https://portal.example.ru'],
  ['https://portal.example.ru/', 'https://portal.example.ru'],
  ['https://portal.example.ru:8443/company/voice/', 'https://portal.example.ru:8443/company/voice'],
  ['https://xn--80awhdgm.xn--p1ai/voice', 'https://xn--80awhdgm.xn--p1ai/voice'],
  ['HTTPS://Portal.Example.RU:443/Voice', 'https://portal.example.ru/Voice'],
  [' https://portal.example.ru ', 'https://portal.example.ru'],
])('accepts portalUrl "%s" as %s', (portalUrl, expectedUrl) => {
  expect(parsePairingPayload(createQrText({portalUrl}), [])).toEqual({
    portalUrl: expectedUrl,
    code: CODE,
  });
});

test.each([
  ['a Wi-Fi code', 'WIFI:T:nopass;S:Office;;'],
  ['a plain link', 'https://portal.example.ru/voice'],
  ['an empty string', ''],
  ['JSON null', 'null'],
  ['other JSON', '{"ticket": 1}'],
  ['another type', createQrText({type: 'other'})],
  ['a missing code', createQrText({code: undefined})],
  ['a blank code', createQrText({code: ' '})],
  ['a 3 kB payload', createQrText({code: 'a'.repeat(3000)})],
])('rejects %s', (description, qrText) => {
  expect(parsePairingPayload(qrText, [])).toEqual({errorCode: 'invalidCode'});
});

test.each([
  'http://portal.example.ru',
  'ftp://portal.example.ru',
  'https://user:password@portal.example.ru',
  'https://other.example/x@portal.example.ru/',
  'https://other.example\\.portal.example.ru',
  'https://portal.example.ru/?next=1',
  'https://portal.example.ru/#top',
  'https://portal.example.ru:99999',
  'https://портал.рф',
  'https://',
])('rejects portalUrl %s', portalUrl => {
  expect(parsePairingPayload(createQrText({portalUrl}), [])).toEqual({errorCode: 'invalidCode'});
});

test('accepts http for an origin that the entry point allows', () => {
  const qrText = createQrText({portalUrl: 'http://localhost:8081/voice'});

  expect(parsePairingPayload(qrText, ['http://localhost:8081']).portalUrl).toBe(
    'http://localhost:8081/voice',
  );
});

test('ignores unknown fields', () => {
  expect(parsePairingPayload(createQrText({company: 'Ромашка'}), []).code).toBe(CODE);
});

test('reports a higher version whatever its other fields are', () => {
  expect(parsePairingPayload('{"type": "vestochka-pairing", "version": 2}', [])).toEqual({
    errorCode: 'unsupportedVersion',
  });
});
