import {PORTAL_ERROR} from '../services/portal/PortalError';
import {SPEECH_ERROR} from '../services/speechError';
import {ABORT_REASON, PAUSE_REASON} from '../store/draft/draftConstants';
import catalogue from './ru.json';

// Hermes has no Intl.PluralRules, so the module is loaded without Node's.
delete Intl.PluralRules;
const i18n = require('.').default;

test.each([
  [0, '0 сообщений'],
  [1, '1 сообщение'],
  [2, '2 сообщения'],
  [5, '5 сообщений'],
  [11, '11 сообщений'],
  [21, '21 сообщение'],
  [124, '124 сообщения'],
])('declines %i on an engine without Intl.PluralRules', (count, expectedText) => {
  expect(i18n.t('feed.count', {count})).toBe(expectedText);
});

test('has an alert for every reason that listening can end without a draft', () => {
  const reasons = [...Object.values(ABORT_REASON), ...Object.values(SPEECH_ERROR)];

  expect(Object.keys(catalogue.dictate.alerts).sort()).toEqual(reasons.sort());
});

test('has a text for every pause reason', () => {
  expect(Object.keys(catalogue.countdown.pauseReasons)).toEqual(Object.values(PAUSE_REASON));
});

test('has a text for every portal error', () => {
  const translatedCodes = Object.keys({...catalogue.portalErrors, ...catalogue.pairing.errors});

  expect(translatedCodes).toEqual(expect.arrayContaining(Object.values(PORTAL_ERROR)));
});

test('does not interpret markup or placeholders in a value', () => {
  const text = '<b>{{text}}</b> $t(app.name) $& "';

  expect(i18n.t('common.quotation', {text})).toBe('«<b>{{text}}</b> $t(app.name) $& "»');
});
