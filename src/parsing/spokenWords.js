import {countWhile} from './collections';
import {getFirstNameReadings} from './firstNameDictionary';
import {GENDER, hasSharedCase} from './grammar';
import {getEndingReadings} from './nameEndings';
import {getStem} from './stemming';
import {convertToCyrillic} from './transliteration';
import {SEPARATOR_WORD} from './wordLists/commandWords';
import {MESSAGE_OPENERS, SURNAME_LIKE_STEMS} from './wordLists/commonWords';

// A double first name, a patronymic and a double surname.
const MAX_NAME_WORD_COUNT = 5;

// Шмидту, Наилю. No woman's name ends so in the dative.
const MALE_DATIVE_ENDING = /[ую]$/;
// Зарине, Кузьме, Белой, Алии
const OTHER_DATIVE_ENDING = /(е|ой|ии)$/;
// «совещание» (meeting), «новое» (new), «позвоните» (please call)
const NON_NAME_ENDING = /([иоы]е|[иейь]те)$/;

function getReadings(text, hasNameCapital) {
  const firstNameReadings = getFirstNameReadings(text);
  // «роман» (a novel, or Roman) ends like Гофман; only a capital makes it a possible surname.
  return firstNameReadings.length > 0 && !hasNameCapital
    ? firstNameReadings
    : [...firstNameReadings, ...getEndingReadings(text)];
}

/**
 * Adds to `token` what is known about it without the directory. A reading
 * `{part, gender, cases, isReliable}` is one way to understand the word as a part of a name.
 */
export function createSpokenWord(token) {
  const text = convertToCyrillic(token.text);
  const stem = getStem(text);
  const isCommonWord =
    MESSAGE_OPENERS.has(text) || (SURNAME_LIKE_STEMS.has(stem) && !token.hasNameCapital);
  return {
    ...token,
    text,
    stem,
    isCommonWord,
    hasNameCapital: token.hasNameCapital && !isCommonWord,
    readings: isCommonWord ? [] : getReadings(text, token.hasNameCapital),
  };
}

/** Whether a name cannot extend to `token`: it is «что», follows punctuation or does not exist. */
export function isNameTerminator(token) {
  return !token || token.followsPunctuation || token.text === SEPARATOR_WORD;
}

/** Returns the leading `tokens` that a name could span. */
export function takeNameTokens(tokens) {
  const count = countWhile(tokens, (token, index) =>
    index === 0 ? token.text !== SEPARATOR_WORD : !isNameTerminator(token),
  );
  return tokens.slice(0, Math.min(count, MAX_NAME_WORD_COUNT));
}

/** Whether the capital, the ending or the dictionary shows that `spokenWord` is a name. */
export function isNameLike(spokenWord) {
  return spokenWord.hasNameCapital || hasReliableReading(spokenWord.readings);
}

/** The weakest sign of a name: an unlisted word that ends as a name of `gender` does in the dative. */
export function hasDativeEnding({text, isCommonWord}, gender = GENDER.unknown) {
  if (isCommonWord || NON_NAME_ENDING.test(text)) {
    return false;
  }
  return (
    OTHER_DATIVE_ENDING.test(text) || (gender !== GENDER.female && MALE_DATIVE_ENDING.test(text))
  );
}

export function hasReliableReading(readings) {
  return readings.some(reading => reading.isReliable);
}

export function filterReadingsByCase(readings, cases) {
  return readings.filter(reading => hasSharedCase(reading.cases, cases));
}

export function hasReliablePart(readings, part) {
  return readings.some(reading => reading.isReliable && reading.part === part);
}

export function isNameInCases(spokenWord, cases) {
  return hasReliableReading(filterReadingsByCase(spokenWord.readings, cases));
}
