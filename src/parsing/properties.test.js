import fc from 'fast-check';
import {searchColleagues} from '.';
import {createTestIndex, parseWithDirectory} from './__fixtures__/directory';
import {splitWords} from './wordLists/splitWords';

const RUN_OPTIONS = {seed: 20240, numRuns: 500};

const nameField = fc.oneof(
  {
    weight: 8,
    arbitrary: fc.constantFrom(
      ...splitWords('Иван Анна Вера Петров Петрова-Ким Ivan ИВАНОВ (Ким) Ильич'),
    ),
  },
  {weight: 1, arbitrary: fc.option(fc.string({unit: 'binary'}))},
);
const directories = fc.array(
  fc.record({
    id: fc.uuid(),
    firstName: nameField,
    lastName: nameField,
    middleName: nameField,
    active: fc.boolean(),
  }),
);
const transcriptWord = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.constantFrom(
      ...splitWords('Ивану ивану Анне Вера Петрову петровой Ким Ильичу Питрову'),
    ),
  },
  {
    weight: 3,
    arbitrary: fc.constantFrom(
      ...splitWords('что то и не у передай пожалуйста сообщение constructor 5'),
    ),
  },
  {weight: 1, arbitrary: fc.string({unit: 'binary'})},
);
const transcripts = fc
  .tuple(
    fc.constantFrom('', 'Скажи ', 'спроси у '),
    fc.array(fc.tuple(transcriptWord, fc.constantFrom(' ', ' ', ' ', ', ', '-', '? '))),
  )
  .map(([command, words]) => command + words.flat().join(''));

function assertForEveryParse(checkResult) {
  fc.assert(
    fc.property(transcripts, directories, (transcript, directory) => {
      checkResult(parseWithDirectory(transcript, directory), transcript);
    }),
    RUN_OPTIONS,
  );
}

test('never throws, and the number of candidates fits the outcome', () => {
  assertForEveryParse(({outcome, candidates}) => {
    expect(`${outcome} ${candidates.length}`).toMatch(
      /^((matched|unconfirmed) 1|ambiguous ([2-9]|\d\d)|notFound [0-3])$/,
    );
  });
});

test('never returns an inactive colleague', () => {
  assertForEveryParse(({candidates}) => {
    expect(candidates.filter(colleague => !colleague.active)).toEqual([]);
  });
});

test('the body is the transcript from bodyStart on', () => {
  assertForEveryParse(({body, bodyStart}, transcript) => {
    expect(body).toBe(transcript.slice(bodyStart).trimEnd());
  });
});

test('the name ends before the body starts', () => {
  assertForEveryParse(({nameRange, bodyStart}) => {
    expect(nameRange?.end ?? 0).toBeLessThanOrEqual(bodyStart);
  });
});

test('candidates are ordered by rank', () => {
  assertForEveryParse(({candidateRanks}) => {
    expect(candidateRanks).toEqual([...candidateRanks].sort((first, second) => first - second));
  });
});

test('a countdown starts only to the colleague whose full name was spoken', () => {
  // Confusable names, each as [nominative, dative].
  const parsePairs = text => fc.constantFrom(...splitWords(text).map(pair => pair.split('/')));
  const people = fc.oneof(
    fc.tuple(
      parsePairs('Иван/Ивану Пётр/Петру Александр/Александру Валентин/Валентину'),
      parsePairs('Иванов/Иванову Петров/Петрову Петровский/Петровскому Ким/Киму Бойко/Бойко'),
    ),
    fc.tuple(
      parsePairs('Иванна/Иванне Александра/Александре Валентина/Валентине'),
      parsePairs('Иванова/Ивановой Петрова/Петровой Ким/Ким Бойко/Бойко'),
    ),
  );
  const formatName = (person, formIndex) => person.map(forms => forms[formIndex]).join(' ');

  fc.assert(
    fc.property(people, fc.array(people), fc.boolean(), (recipient, colleagues, isLowerCase) => {
      const transcript = `Скажи ${formatName(recipient, 1)} привет`;
      const {outcome, ids} = parseWithDirectory(
        isLowerCase ? transcript.toLowerCase() : transcript,
        colleagues.map(person => formatName(person, 0)),
      );
      return outcome !== 'matched' || ids[0] === formatName(recipient, 0);
    }),
    RUN_OPTIONS,
  );
});

test('search returns only active colleagues, for any query', () => {
  fc.assert(
    fc.property(fc.array(nameField, {maxLength: 2}), directories, (terms, directory) =>
      searchColleagues(terms.join(' '), createTestIndex(directory), 5).every(({active}) => active),
    ),
    RUN_OPTIONS,
  );
});
