import {getEntryGender} from './gender';
import {CASE, GENDER, NAME_PART} from './grammar';
import {findPossibleBaseWords, getFormCases} from './inflection';
import {
  createSpokenWord,
  filterReadingsByCase,
  hasReliablePart,
  isNameTerminator,
} from './spokenWords';
import {QUALIFIER_PREPOSITION} from './wordLists/commandWords';

const {firstName, lastName, middleName} = NAME_PART;

/** What the word after a matched name is. */
export const NEXT_WORD = {body: 'body', uncertain: 'uncertain', name: 'name'};

/** Reads `text` as a name that the directory has. A surname may be an ordinary word: Мороз. */
function getDirectoryReadings(text, nameIndex) {
  return findPossibleBaseWords(text, nameIndex.wordsByKey)
    .map(word => {
      const isSurname = word.part === lastName;
      const gender = isSurname ? GENDER.unknown : getEntryGender(word.entries[0]);
      return {part: word.part, cases: getFormCases(word, gender, text), isReliable: !isSurname};
    })
    .filter(reading => reading.cases.length > 0);
}

function classifyAfterFullName(nextWord, {parts, cases, lastToken}) {
  const readings = filterReadingsByCase(nextWord.readings, cases);
  // «Петрову Ивану Сергеевичу», where the directory has another patronymic.
  if (!parts.includes(middleName) && hasReliablePart(readings, middleName)) {
    return NEXT_WORD.name;
  }
  // «Анне Петровой Водкиной» may be a double surname; «Анне Петровой Вдовенко опоздает» is not.
  const inflectedReadings = readings.filter(reading => !reading.cases.includes(CASE.nominative));
  const isCapitalizedAlike = nextWord.isCapitalized === lastToken.isCapitalized;
  return isCapitalizedAlike && hasReliablePart(inflectedReadings, lastName)
    ? NEXT_WORD.uncertain
    : NEXT_WORD.body;
}

function classifyAfterPartialName(nextWord, {parts, cases, lastToken}, nameIndex) {
  const hasOwnReading = nextWord.readings.some(reading => reading.isReliable);
  const directoryReadings = hasOwnReading ? [] : getDirectoryReadings(nextWord.text, nameIndex);
  const readings = [...nextWord.readings, ...directoryReadings];
  const agreeingReadings = filterReadingsByCase(readings, cases);
  const isKnownName = readings.some(reading => reading.isReliable);

  // «ивану сидорову», «петрову олегу»: another part of the name, in the same case.
  const isMissingPart = ({part}) => part === lastName || !parts.includes(part);
  if (agreeingReadings.some(reading => reading.isReliable && isMissingPart(reading))) {
    return NEXT_WORD.name;
  }
  // «Анне Кваша» is taken for a surname; «Анне Сидоров опоздает» may be about Сидоров.
  if (nextWord.hasNameCapital) {
    return isKnownName && !agreeingReadings.some(isMissingPart)
      ? NEXT_WORD.uncertain
      : NEXT_WORD.name;
  }
  // Where the recogniser capitalises names, only a colleague's surname outweighs lower case.
  const mayBeName = lastToken.hasNameCapital
    ? filterReadingsByCase(directoryReadings, cases).some(isMissingPart)
    : isKnownName || agreeingReadings.length > 0;
  return mayBeName || nextWord.text === QUALIFIER_PREPOSITION
    ? NEXT_WORD.uncertain
    : NEXT_WORD.body;
}

/**
 * Decides whether `nextToken` starts the body or continues `spokenName`. If it continues the name,
 * the user means someone who is not in the directory: «Ивану Сидорову» is not Иван Петров.
 */
export function classifyNextWord(nextToken, spokenName, nameIndex) {
  if (isNameTerminator(nextToken)) {
    return NEXT_WORD.body;
  }
  if (nextToken.followsHyphen) {
    return NEXT_WORD.name;
  }
  const nextWord = createSpokenWord(nextToken);
  return spokenName.parts.includes(firstName) && spokenName.parts.includes(lastName)
    ? classifyAfterFullName(nextWord, spokenName)
    : classifyAfterPartialName(nextWord, spokenName, nameIndex);
}
