import {getEntryGender} from './gender';
import {CASE, GENDER, NAME_PART} from './grammar';
import {findPossibleBaseWords, getFormCases} from './inflection';
import {
  createSpokenWord,
  filterReadingsByCase,
  hasDativeEnding,
  hasReliablePart,
  hasReliableReading,
  isNameTerminator,
} from './spokenWords';
import {QUALIFIER_PREPOSITION, SEPARATOR_WORD} from './wordLists/commandWords';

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

/** With no capitals to go by, weak signs count: «ивану шмидту», «анне шмидт что…», «анне белой». */
function hasWeakNameSign(nextWord, followingToken, {cases, gender}) {
  return (
    filterReadingsByCase(nextWord.readings, cases).length > 0 ||
    (cases.includes(CASE.dative) && hasDativeEnding(nextWord, gender)) ||
    (!nextWord.isCommonWord && followingToken?.text === SEPARATOR_WORD)
  );
}

function classifyAfterPartialName(nextWord, followingToken, spokenName, nameIndex) {
  const {parts, cases, lastToken} = spokenName;
  const directoryReadings = hasReliableReading(nextWord.readings)
    ? []
    : getDirectoryReadings(nextWord.text, nameIndex);
  const readings = [...nextWord.readings, ...directoryReadings];
  const continuingReadings = filterReadingsByCase(readings, cases).filter(
    ({part}) => part === lastName || !parts.includes(part),
  );

  // «ивану сидорову», «петрову олегу»: another part of the name, in the same case.
  if (hasReliableReading(continuingReadings)) {
    return NEXT_WORD.name;
  }
  // «Анне Сидоров опоздает» may be about Сидоров, or have a misheard ending.
  if (hasReliableReading(readings) && (nextWord.hasNameCapital || !lastToken.hasNameCapital)) {
    return NEXT_WORD.uncertain;
  }
  // «Анне Кваша»: any other capitalised word is taken for a surname.
  if (nextWord.hasNameCapital) {
    return NEXT_WORD.name;
  }
  const mayBeName =
    continuingReadings.some(reading => directoryReadings.includes(reading)) ||
    (!lastToken.isCapitalized && hasWeakNameSign(nextWord, followingToken, spokenName));
  return mayBeName || nextWord.text === QUALIFIER_PREPOSITION
    ? NEXT_WORD.uncertain
    : NEXT_WORD.body;
}

/**
 * Decides whether the next token starts the body or continues `spokenName`. If it continues the
 * name, the user means someone who is not in the directory: «Ивану Сидорову» is not Иван Петров.
 */
export function classifyNextWord([nextToken, followingToken], spokenName, nameIndex) {
  if (isNameTerminator(nextToken)) {
    return NEXT_WORD.body;
  }
  if (nextToken.followsHyphen) {
    return NEXT_WORD.name;
  }
  const nextWord = createSpokenWord(nextToken);
  return spokenName.parts.includes(firstName) && spokenName.parts.includes(lastName)
    ? classifyAfterFullName(nextWord, spokenName)
    : classifyAfterPartialName(nextWord, followingToken, spokenName, nameIndex);
}
