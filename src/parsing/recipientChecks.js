import {CASE, NAME_PART} from './grammar';
import {MATCH_RANK} from './matchRank';
import {createSpokenWord, filterReadingsByCase, isNameTerminator} from './spokenWords';
import {RECIPIENT_CONNECTORS, SEPARATOR_WORD} from './wordLists/commandWords';
import {FIRST_NAME_HOMOGRAPHS} from './wordLists/commonWords';

function isNameInCases(token, cases) {
  const {readings, hasNameCapital} = createSpokenWord(token);
  const reliableReadings = readings.filter(reading => reading.isReliable);
  return reliableReadings.length > 0
    ? filterReadingsByCase(reliableReadings, cases).length > 0
    : hasNameCapital;
}

/**
 * Whether `nextTokens` add or correct a recipient: «Ивану и Анне», «Ивану, нет, Петру»,
 * «Ивану, Анне, что…». The other name must be in one of `cases`, the cases of the first.
 */
export function hasSecondRecipient(nextTokens, cases) {
  let followsConnector = false;
  for (const [index, token] of nextTokens.entries()) {
    if (RECIPIENT_CONNECTORS.has(token.text)) {
      followsConnector = true;
    } else if (!isNameInCases(token, cases)) {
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

/** Whether a lone diminutive is a form of two: «Лене» is Лена (Елена) or Лёня (Леонид). */
export function isAmbiguousDiminutive(match, token) {
  if (match.words.length > 1 || match.rank !== MATCH_RANK.alias) {
    return false;
  }
  const names = createSpokenWord(token).readings.flatMap(reading => reading.names?.[0] ?? []);
  return new Set(names).size > 1;
}
