import {sortByRank} from './collections';
import {NAME_PART} from './grammar';
import {matchColleague} from './matchColleague';
import {createWordMatcher} from './matchWord';
import {createSpokenWord, hasReliablePart, takeNameTokens} from './spokenWords';

/**
 * Returns a matcher for each leading token, up to the first that the directory does not have.
 * A patronymic `isOptional`: the directory may leave that field empty.
 */
function createWordMatchers(tokens, nameIndex) {
  const wordMatchers = [];
  for (const token of takeNameTokens(tokens)) {
    const matcher = createWordMatcher(createSpokenWord(token), nameIndex);
    const isOptional =
      wordMatchers.length > 0 &&
      hasReliablePart(matcher.spokenWord.readings, NAME_PART.middleName) &&
      matcher.words.every(word => word.part === NAME_PART.middleName);
    if (matcher.words.length === 0 && !isOptional) {
      break;
    }
    wordMatchers.push({...matcher, isOptional});
  }
  return wordMatchers;
}

/** A match has every spoken word, so only the colleagues with the rarest one need a check. */
function findCandidateEntries(wordMatchers) {
  const entryLists = wordMatchers
    .filter(matcher => !matcher.isOptional)
    .map(matcher => [].concat(...matcher.words.map(word => word.entries)))
    .sort((entries, otherEntries) => entries.length - otherEntries.length);
  return [...new Set(entryLists[0])];
}

/**
 * Returns the matches `{entry, rank, words, cases}` of the longest name that `tokens` start with,
 * best first and inactive colleagues included. A full name therefore beats a single name.
 */
export function matchName(tokens, command, nameIndex) {
  const allMatchers = createWordMatchers(tokens, nameIndex);
  for (let wordCount = allMatchers.length; wordCount > 0; wordCount--) {
    const wordMatchers = allMatchers.slice(0, wordCount);
    const matches = findCandidateEntries(wordMatchers)
      .map(entry => matchColleague(entry, wordMatchers, command))
      .filter(Boolean);
    if (matches.length > 0) {
      return sortByRank(matches);
    }
  }
  return [];
}
