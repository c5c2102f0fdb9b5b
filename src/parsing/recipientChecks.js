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
 * Whether a one-word name with no command and no comma may just open an ordinary sentence:
 * «Иван опоздает» (Ivan will be late), «Мороз на улице» (it is freezing outside).
 */
export function mayBeOrdinarySentence(match, token, nextToken) {
  if (match.words.length > 1 || isNameTerminator(nextToken)) {
    return false;
  }
  // A surname such as Ткаченко looks the same in every case, so its form is no evidence.
  const isIndeclinableSurname =
    match.cases.includes(CASE.dative) &&
    createSpokenWord(token).readings.some(reading => reading.part === NAME_PART.lastName);
  return (
    FIRST_NAME_HOMOGRAPHS.has(token.text) ||
    (match.cases.includes(CASE.nominative) && !isIndeclinableSurname)
  );
}

/**
 * Whether the letter ё, or its absence, makes a one-word name a better fit for another first name:
 * «Лене» is Елена and «Лёне» is Леонид, but a recogniser may write both as «Лене».
 */
export function isSpelledAsOtherName(match, token) {
  if (match.words.length > 1 || match.words[0].part !== NAME_PART.firstName) {
    return false;
  }
  const readings = createSpokenWord(token).readings.filter(reading => reading.names);
  const isSpelledAlike = reading => reading.hasLetterYo === token.hasLetterYo;
  const ownReadings = readings.filter(reading => isFirstNameAmong(match.words[0], reading.names));
  return (
    ownReadings.length > 0 && !ownReadings.some(isSpelledAlike) && readings.some(isSpelledAlike)
  );
}
