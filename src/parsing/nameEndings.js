import {addToGroup} from './collections';
import {ALL_CASES} from './grammar';
import {NAME_SUFFIXES, SUFFIXLESS_SURNAMES} from './wordLists/nameSuffixes';

// «Ежову» has two letters before its suffix; «новой» (new) has one and is not a surname.
const MIN_ROOT_LENGTH = 2;

function groupReadingsByEnding(rows) {
  const readingsByEnding = new Map();
  for (const {part, suffixes, endingsByGender, isReliable} of rows) {
    for (const [gender, endings] of Object.entries(endingsByGender)) {
      for (const ending of new Set(endings)) {
        const cases = ALL_CASES.filter((_, caseIndex) => endings[caseIndex] === ending);
        const reading = {part, gender, cases, isReliable};
        suffixes.forEach(suffix => addToGroup(readingsByEnding, suffix + ending, reading));
      }
    }
  }
  return readingsByEnding;
}

const READINGS_BY_ENDING = groupReadingsByEnding(NAME_SUFFIXES);
const READINGS_BY_WORD = groupReadingsByEnding(SUFFIXLESS_SURNAMES);
const MAX_ENDING_LENGTH = Math.max(...[...READINGS_BY_ENDING.keys()].map(ending => ending.length));

/**
 * Returns the readings `{part, gender, cases, isReliable}` that the ending of normalised `text`
 * allows: «сидорову» is a man's surname in the dative or a woman's in the accusative.
 */
export function getEndingReadings(text) {
  const readings = [...(READINGS_BY_WORD.get(text) ?? [])];
  const maxLength = Math.min(MAX_ENDING_LENGTH, text.length - MIN_ROOT_LENGTH);
  for (let length = 1; length <= maxLength; length++) {
    readings.push(...(READINGS_BY_ENDING.get(text.slice(-length)) ?? []));
  }
  return readings;
}
