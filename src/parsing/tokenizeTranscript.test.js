import {tokenizeTranscript} from './tokenizeTranscript';

test('gives each token its normalised text and its offsets', () => {
  expect(tokenizeTranscript(' Скажи  Лёше')).toMatchObject([
    {text: 'скажи', start: 1, end: 6},
    {text: 'леше', start: 8, end: 12},
  ]);
});

test.each([
  ['Скажи Ивану', 'hasNameCapital', [false, true]],
  ['Ивану. Привет', 'hasNameCapital', [false, false]],
  ['Ивану НДС', 'hasNameCapital', [false, false]],
  ['Бонч-Бруевичу - привет', 'followsHyphen', [false, true, false]],
  ['Бонч-Бруевичу - привет', 'followsPunctuation', [false, false, true]],
])('in «%s», %s is %j', (transcript, flag, expected) => {
  expect(tokenizeTranscript(transcript).map(token => token[flag])).toEqual(expected);
});

test('reads only the first 20 words', () => {
  expect(tokenizeTranscript('слово '.repeat(1000))).toHaveLength(20);
});
