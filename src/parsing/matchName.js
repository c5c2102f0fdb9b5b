import {getOrCreate, sortByRank} from './collections';
import {getEntryGender} from './gender';
import {NAME_PART} from './grammar';
import {matchColleague} from './matchColleague';
import {createWordMatcher} from './matchWord';
import {countEntries} from './nameIndex';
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

/** Hundreds of colleagues can share one word, and its match depends only on their gender. */
function matchSingleWord(wordMatcher, command) {
  const matchesByEntry = new Map();
  for (const word of wordMatcher.words) {
    const matchesByGender = new Map();
    const matchGender = gender => matchColleague({words: [word], gender}, [wordMatcher], command);
    word.entries.forEach(entry => {
      const match = getOrCreate(matchesByGender, getEntryGender(entry), matchGender);
      // «Ивану» matches both words of Иван Иванов; the better one counts.
      if (match && match.rank < (matchesByEntry.get(entry)?.rank ?? Infinity)) {
        matchesByEntry.set(entry, {
          entry,
          rank: match.rank,
          words: match.words,
          cases: match.cases,
        });
      }
    });
  }
  return [...matchesByEntry.values()];
}

/** A match has every spoken word, so only the colleagues with the rarest one need a check. */
function matchSeveralWords(wordMatchers, command) {
  const [rarestMatcher, ...otherMatchers] = wordMatchers
    .filter(matcher => !matcher.isOptional)
    .sort(
      (matcher, otherMatcher) => countEntries(matcher.words) - countEntries(otherMatcher.words),
    );
  const entries = otherMatchers.reduce(
    (candidates, {hasWord}) => candidates.filter(entry => entry.words.some(hasWord)),
    rarestMatcher.words.flatMap(word => word.entries),
  );
  return [...new Set(entries)]
    .map(entry => matchColleague(entry, wordMatchers, command))
    .filter(Boolean);
}

/**
 * Returns the matches `{entry, rank, words, cases}` of the longest name that `tokens` start with,
 * best first and inactive colleagues included. A full name therefore beats a single name.
 */
export function matchName(tokens, command, nameIndex) {
  const wordMatchers = createWordMatchers(tokens, nameIndex);
  for (let wordCount = wordMatchers.length; wordCount > 0; wordCount--) {
    const matches =
      wordCount === 1
        ? matchSingleWord(wordMatchers[0], command)
        : matchSeveralWords(wordMatchers.slice(0, wordCount), command);
    if (matches.length > 0) {
      return sortByRank(matches);
    }
  }
  return [];
}
