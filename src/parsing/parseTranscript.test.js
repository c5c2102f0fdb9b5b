import {createNameIndex, parseTranscript} from '.';
import {createColleague, parseWithDirectory} from './__fixtures__/directory';

const COLLEAGUE = createColleague('Иван Петров');

test('returns the recipient, the body and their offsets', () => {
  expect(
    parseTranscript('Скажи Ивану Петрову, что встреча в три', createNameIndex([COLLEAGUE])),
  ).toEqual({
    outcome: 'matched',
    candidates: [COLLEAGUE],
    candidateRanks: [0],
    body: 'встреча в три',
    nameRange: {start: 6, end: 19},
    bodyStart: 25,
    hasCommand: true,
  });
});

test('a candidate is the object that was indexed', () => {
  expect(parseTranscript('Ивану привет', createNameIndex([COLLEAGUE])).candidates[0]).toBe(
    COLLEAGUE,
  );
});

test('returns the range of a name that is not found', () => {
  expect(parseWithDirectory('Скажи Олегу Зуеву привет', []).nameRange).toEqual({start: 6, end: 17});
});

test.each([
  ['', 0],
  [' … ', 3],
  ['Скажи', 5],
  ['Отправь сообщение ', 18],
])('"%s" has neither a name nor a body', (transcript, bodyStart) => {
  expect(parseWithDirectory(transcript, [COLLEAGUE])).toMatchObject({
    outcome: 'notFound',
    candidates: [],
    body: '',
    nameRange: null,
    bodyStart,
  });
});

test('keeps a very long body whole', () => {
  const {body} = parseWithDirectory(`Скажи Ивану${' слово'.repeat(10000)}`, [COLLEAGUE]);

  expect(body).toHaveLength(59999);
});
