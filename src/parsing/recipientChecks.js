import {isCommandVerb} from './commandPhrase';
import {CASE, NAME_PART} from './grammar';
import {isFirstNameAmong} from './spellingVariant';
import {createSpokenWord, hasReliableReading, isNameInCases, isNameTerminator} from './spokenWords';
import {RECIPIENT_CONNECTORS, SEPARATOR_WORD} from './wordLists/commandWords';
import {FIRST_NAME_HOMOGRAPHS} from './wordLists/commonWords';

function mayBeRecipient(token, cases) {
  const word = createSpokenWord(token);
  return hasReliableReading(word.readings) ? isNameInCases(word, cases) : word.hasNameCapital;
}

/**
 * Whether `nextTokens` add or correct a recipient: «Ивану и Анне», «Ивану, нет, Петру»,
 * «Ивану, Анне, что…». The other name must be in one of `cases`, the cases of the first.
 */
export function hasSecondRecipient(nextTokens, cases) {
  let followsConnector = false;
  for (const [index, token] of nextTokens.entries()) {
    if (RECIPIENT_CONNECTORS.has(token.text) || (followsConnector && isCommandVerb(token))) {
      followsConnector = true;
    } else if (!mayBeRecipient(token, cases)) {
      return index > 0 && !followsConnector && token.text === SEPARATOR_WORD;
    } else if (followsConnector) {
      return true;
    }
  }
  return false;
}

/**
 * Whether a name with no command and no comma may just open an ordinary sentence:
 * «Иван опоздает» (Ivan will be late), «Мороз на улице» (it is freezing outside).
 */
function mayOpenSentence({words, cases}, spokenWord) {
  // Ткаченко and Нелли look the same in every case, so their form is no evidence.
  const isIndeclinableName =
    cases.includes(CASE.dative) &&
    (words[0].part === NAME_PART.firstName || hasReliableReading(spokenWord.readings));
  return cases.includes(CASE.nominative) && !isIndeclinableName;
}

/**
 * Whether the letter ё, or its absence, makes `spokenWord` a better fit for another first name:
 * «Лене» is Елена and «Лёне» is Леонид, but a recogniser may write both as «Лене».
 */
function isSpelledAsOtherName({words}, spokenWord) {
  const readings = spokenWord.readings.filter(reading => reading.names);
  const ownReadings = readings.filter(reading => isFirstNameAmong(words[0], reading.names));
  const isSpelledAlike = reading => reading.hasLetterYo === spokenWord.hasLetterYo;
  return (
    ownReadings.length > 0 && !ownReadings.some(isSpelledAlike) && readings.some(isSpelledAlike)
  );
}

/** Whether `match` is a single word that may mean something else. */
export function isDoubtfulSingleWord(match, [token, nextToken], command) {
  if (match.words.length > 1) {
    return false;
  }
  const spokenWord = createSpokenWord(token);
  return (
    (FIRST_NAME_HOMOGRAPHS.has(token.text) && !token.hasNameCapital) ||
    isSpelledAsOtherName(match, spokenWord) ||
    (!command.isSpoken && !isNameTerminator(nextToken) && mayOpenSentence(match, spokenWord))
  );
}
