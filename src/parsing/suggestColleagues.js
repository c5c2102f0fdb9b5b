import {sortByRank} from './collections';
import {getEntryGender} from './gender';
import {NAME_PART} from './grammar';
import {MATCH_RANK} from './matchRank';
import {createWordMatcher} from './matchWord';
import {findSimilarWords} from './similarWords';
import {filterReadingsByCase} from './spokenWords';

const MAX_SUGGESTION_COUNT = 3;
// A word that is only similar costs this plus its edit distance; an exact form costs nothing.
const INEXACT_WORD_COST = 1;
const PREFIX_DISTANCE = 3;
const OTHER_GENDER_COST = 1;
// A shared surname says more than a shared first name.
const NO_SURNAME_COST = 4;
const UNMATCHED_WORD_COST = 12;

/** Returns `{word, cost}` for the unused word of `entry` that is closest to the spoken one, or null. */
function findClosestWord(entry, {matchEntry, distancesByWord, genders}, usedWords) {
  const wordMatch = matchEntry(entry, usedWords);
  if (wordMatch?.rank <= MATCH_RANK.alias) {
    return {word: wordMatch.word, cost: 0};
  }
  const word =
    entry.words.find(
      entryWord => distancesByWord.has(entryWord) && !usedWords.includes(entryWord),
    ) ?? wordMatch?.word;
  if (!word) {
    return null;
  }
  const genderCost = genders.includes(getEntryGender(entry)) ? 0 : OTHER_GENDER_COST;
  return {
    word,
    cost: INEXACT_WORD_COST + (distancesByWord.get(word) ?? PREFIX_DISTANCE) + genderCost,
  };
}

function scoreEntry(entry, lookups) {
  const usedWords = [];
  const spokenWords = [];
  let rank = 0;
  for (const lookup of lookups) {
    const closest = findClosestWord(entry, lookup, usedWords);
    rank += closest?.cost ?? UNMATCHED_WORD_COST;
    if (closest) {
      usedWords.push(closest.word);
      spokenWords.push(lookup.spokenWord);
    }
  }
  rank += usedWords.some(word => word.part === NAME_PART.lastName) ? 0 : NO_SURNAME_COST;
  return {entry, rank, spokenWords};
}

/** Everyone with a similar surname is scored. Of the hundreds who share a first name, a few are. */
function findActiveEntries({part, entries}) {
  const maxCount = part === NAME_PART.lastName ? entries.length : MAX_SUGGESTION_COUNT;
  const activeEntries = [];
  for (let index = 0; index < entries.length && activeEntries.length < maxCount; index++) {
    if (entries[index].colleague.active) {
      activeEntries.push(entries[index]);
    }
  }
  return activeEntries;
}

/**
 * Returns up to three active colleagues whose names are closest to `spokenWords`, best first, as
 * `{entry, rank, spokenWords}`, each with the spoken words that resemble that colleague's name.
 */
export function suggestColleagues(spokenWords, cases, nameIndex) {
  const lookups = spokenWords.map(spokenWord => ({
    ...createWordMatcher(spokenWord, nameIndex),
    distancesByWord: findSimilarWords(spokenWord, nameIndex),
    genders: filterReadingsByCase(spokenWord.readings, cases).map(reading => reading.gender),
  }));
  const words = new Set(
    lookups.flatMap(lookup => [...lookup.words, ...lookup.distancesByWord.keys()]),
  );
  const entries = new Set([...words].flatMap(findActiveEntries));
  const suggestions = sortByRank([...entries].map(entry => scoreEntry(entry, lookups)));
  // Beside a colleague who resembles both words, one who shares only a first name is noise.
  const minWordCount = Math.max(1, suggestions[0]?.spokenWords.length ?? 0);
  return suggestions
    .slice(0, MAX_SUGGESTION_COUNT)
    .filter(suggestion => suggestion.spokenWords.length >= minWordCount);
}
