import catalogue from '../i18n/ru.json';
import {createNameIndex, parseTranscript} from '../parsing';
import {DEMO_COLLEAGUES} from './demoColleagues';

const {example, demoExamples} = catalogue.dictate;

test.each([
  [example, 'matched'],
  [demoExamples.singleMatch, 'matched'],
  [demoExamples.namesakes, 'ambiguous'],
])('the example %s is %s in the demo directory', (exampleText, expectedOutcome) => {
  const phrase = exampleText.replace(/[«»]|<\/?name>/g, '');

  expect(parseTranscript(phrase, createNameIndex(DEMO_COLLEAGUES)).outcome).toBe(expectedOutcome);
});
