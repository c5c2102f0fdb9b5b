import {createTranscriptAccumulator} from './createTranscriptAccumulator';

const createPartial = text => ({text, isSegmentEnd: false});
const createSegmentEnd = text => ({text, isSegmentEnd: true});

function accumulateResults(...results) {
  const accumulator = createTranscriptAccumulator();
  return results.map(result => accumulator.addResult(result)).at(-1);
}

test('replaces a partial result with its revision', () => {
  const transcript = accumulateResults(createPartial('Скажи и вану'), createPartial('Скажи Ивану'));

  expect(transcript).toBe('Скажи Ивану');
});

test('keeps the recipient when the text restarts after a pause', () => {
  const transcript = accumulateResults(
    createSegmentEnd('Скажи Ивану Петрову'),
    createPartial('что'),
    createPartial('что встреча в три'),
  );

  expect(transcript).toBe('Скажи Ивану Петрову что встреча в три');
});

test('joins segments across several pauses', () => {
  const transcript = accumulateResults(
    createSegmentEnd('Скажи Ивану'),
    createSegmentEnd('что встреча'),
    createSegmentEnd('в три'),
  );

  expect(transcript).toBe('Скажи Ивану что встреча в три');
});

test('keeps the text when the final result is empty', () => {
  const transcript = accumulateResults(createPartial('Скажи Ивану привет'), createSegmentEnd(''));

  expect(transcript).toBe('Скажи Ивану привет');
});

test('ends a segment on an empty result', () => {
  const transcript = accumulateResults(
    createPartial('Скажи Ивану'),
    createSegmentEnd(''),
    createPartial('привет'),
  );

  expect(transcript).toBe('Скажи Ивану привет');
});

test('keeps an ended segment when the next one starts with an empty result', () => {
  const transcript = accumulateResults(
    createSegmentEnd('Скажи Ивану'),
    createPartial(''),
    createPartial('привет'),
  );

  expect(transcript).toBe('Скажи Ивану привет');
});

test('does not duplicate text when results stay cumulative after pauses', () => {
  const transcript = accumulateResults(
    createSegmentEnd('Скажи Ивану'),
    createPartial('скажи Ивану, что'),
    createSegmentEnd('Скажи Ивану, что встреча'),
    createPartial('Скажи Ивану, что встреча в три'),
  );

  expect(transcript).toBe('Скажи Ивану, что встреча в три');
});

test('accepts a cumulative result that revises an earlier word', () => {
  const transcript = accumulateResults(
    createSegmentEnd('Скажи Ивану Петрова'),
    createPartial('Скажи Ивану Петрову привет'),
  );

  expect(transcript).toBe('Скажи Ивану Петрову привет');
});

test.each([
  ['the last segment', 'встреча в три.'],
  ['all segments', 'Скажи Ивану встреча в три.'],
])('does not duplicate text when the final result repeats %s', (description, finalText) => {
  const transcript = accumulateResults(
    createSegmentEnd('Скажи Ивану'),
    createSegmentEnd('встреча в три'),
    createSegmentEnd(finalText),
  );

  expect(transcript).toBe('Скажи Ивану встреча в три.');
});

test('keeps a word that the user repeats after a pause', () => {
  const transcript = accumulateResults(
    createSegmentEnd('Скажи Ивану код'),
    createSegmentEnd('5'),
    createPartial('5'),
    createSegmentEnd('5'),
  );

  expect(transcript).toBe('Скажи Ивану код 5 5');
});

test('keeps earlier text when a shorter segment starts with the same words', () => {
  const transcript = accumulateResults(
    createSegmentEnd('Скажи Ивану привет'),
    createPartial('Скажи Ивану'),
  );

  expect(transcript).toBe('Скажи Ивану привет Скажи Ивану');
});

test('keeps earlier text when a restarted segment grows to resemble it', () => {
  const transcript = accumulateResults(
    createSegmentEnd('Передай пожалуйста Анне'),
    createPartial('Передай'),
    createSegmentEnd('Передай пожалуйста Ивану документы'),
    createSegmentEnd('Передай пожалуйста Ивану документы'),
  );

  expect(transcript).toBe('Передай пожалуйста Анне Передай пожалуйста Ивану документы');
});

test('does not duplicate text when the final result has fewer words', () => {
  const transcript = accumulateResults(
    createSegmentEnd('Скажи Ивану Петрову кабинет сто двадцать пять'),
    createSegmentEnd('Скажи Ивану Петрову кабинет 125'),
  );

  expect(transcript).toBe('Скажи Ивану Петрову кабинет 125');
});
