import {countEntries} from './nameIndex';
import {extractWords} from './normalizeText';
import {matchSearchTerm} from './searchTerms';

// Bounds the cost of a pasted paragraph. Six words narrow any directory enough.
const MAX_TERM_COUNT = 6;

/** Returns the best rank of each entry under one term, by `entry.index`; 0 means no match. */
function rankEntries(termMatches, entryCount) {
  const ranks = new Uint8Array(entryCount);
  for (const {entries, rank} of termMatches) {
    for (let index = 0; index < entries.length; index++) {
      ranks[entries[index].index] ||= rank;
    }
  }
  return ranks;
}

/** Returns the entries that match every term, in groups of ascending total rank. */
function intersectTerms(matchesByTerm, entryCount) {
  const [rarestMatches, ...otherMatches] = matchesByTerm
    .map(termMatches => ({termMatches, size: countEntries(termMatches)}))
    .sort((term, otherTerm) => term.size - otherTerm.size)
    .map(term => term.termMatches);
  const otherRanks = otherMatches.map(termMatches => rankEntries(termMatches, entryCount));
  const entriesByRank = [];
  for (const {entries, rank} of rarestMatches) {
    for (let index = 0; index < entries.length; index++) {
      let totalRank = rank;
      for (let termIndex = 0; termIndex < otherRanks.length && totalRank > 0; termIndex++) {
        const termRank = otherRanks[termIndex][entries[index].index];
        totalRank = termRank === 0 ? 0 : totalRank + termRank;
      }
      if (totalRank > 0) {
        (entriesByRank[totalRank] ??= []).push(entries[index]);
      }
    }
  }
  return entriesByRank.filter(Boolean);
}

/**
 * Returns a predicate: whether each term can take a different word of an entry's name, so that
 * «иван иван» finds Иван Иванов and not every Иван. A department or position serves many terms.
 */
function createDistinctWordCheck(matchesByTerm) {
  const sourcesByTerm = matchesByTerm.map(
    termMatches => new Set(termMatches.map(match => match.source)),
  );
  const canAssign = (entry, termIndex, freeWords) => {
    const sources = sourcesByTerm[termIndex];
    if (!sources) {
      return true;
    }
    if (sources.has(entry.colleague.department) || sources.has(entry.colleague.position)) {
      return canAssign(entry, termIndex + 1, freeWords);
    }
    return freeWords.some(
      word =>
        sources.has(word) &&
        canAssign(
          entry,
          termIndex + 1,
          freeWords.filter(freeWord => freeWord !== word),
        ),
    );
  };
  return entry => canAssign(entry, 0, entry.words);
}

function takeActiveColleagues(entryGroups, maxCount, isAccepted) {
  const colleagues = new Set();
  for (const entries of entryGroups) {
    for (const entry of entries) {
      if (colleagues.size >= maxCount) {
        return [...colleagues];
      }
      if (entry.colleague.active && isAccepted(entry)) {
        colleagues.add(entry.colleague);
      }
    }
  }
  return [...colleagues];
}

/**
 * Returns up to `maxCount` active colleagues, best first, who match every word of `query` by the
 * start of a name, a diminutive, the department or the position: «саша пет», «бухг анна».
 */
export function searchColleagues(query, nameIndex, maxCount) {
  const matchesByTerm = extractWords(query)
    .slice(0, MAX_TERM_COUNT)
    .map(term => matchSearchTerm(term, nameIndex));
  if (matchesByTerm.length < 2) {
    const entryGroups = (matchesByTerm[0] ?? []).map(match => match.entries);
    return takeActiveColleagues(entryGroups, maxCount, () => true);
  }
  return takeActiveColleagues(
    intersectTerms(matchesByTerm, nameIndex.entryCount),
    maxCount,
    createDistinctWordCheck(matchesByTerm),
  );
}
