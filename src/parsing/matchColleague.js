import {ALL_CASES, CASE, hasSharedCase, intersectCases, NAME_PART} from './grammar';
import {MATCH_RANK} from './matchRank';
import {filterReadingsByCase, hasReliablePart, isNameLike} from './spokenWords';

const {firstName, lastName, middleName} = NAME_PART;

// A form in the key's case is spelled like the other gender's name in the listed cases:
// «Александру Петрову» is the accusative of a woman's name and the dative of a man's.
const HOMOGRAPH_CASES = {
  [CASE.nominative]: [CASE.genitive, CASE.accusative],
  [CASE.genitive]: [CASE.nominative],
  [CASE.dative]: [CASE.accusative],
  [CASE.accusative]: [CASE.nominative, CASE.dative],
  [CASE.instrumental]: [],
};

// Stands for a patronymic that was spoken and that the directory does not record.
const UNRECORDED_MIDDLE_NAME = {part: middleName};

const hasPart = (words, part) => words.some(word => word.part === part);

/** «Ивану Сергеевичу» may be any Иван whose patronymic field is empty. */
function matchUnrecordedMiddleName(entry, spokenWord, previousWord) {
  if (previousWord?.part !== firstName || hasPart(entry.words, middleName)) {
    return null;
  }
  const {cases} = spokenWord.readings.find(reading => reading.part === middleName);
  return {word: UNRECORDED_MIDDLE_NAME, rank: MATCH_RANK.incomplete, cases};
}

/** Decides whether `spokenWord` extends a name that is in `nameCases`, or starts the body. */
function canExtendName(spokenWord, wordMatch, nameCases, previousSpokenWord) {
  if (spokenWord.followsHyphen) {
    return true;
  }
  if (hasSharedCase(wordMatch.cases, nameCases)) {
    // «Анне мороз не страшен»: the recogniser wrote «мороз» (frost) as an ordinary word.
    const isLowerCased = previousSpokenWord.isCapitalized && !spokenWord.isCapitalized;
    const isPlainNoun = spokenWord.text === wordMatch.word.text && !wordMatch.word.compoundWords;
    return !isLowerCased || isNameLike(spokenWord) || !(isPlainNoun || spokenWord.isCommonWord);
  }
  // «Ивану Петров опоздает»: a name in the nominative may be the subject of the body.
  const {readings} = spokenWord;
  const mayBeSubject =
    filterReadingsByCase([...readings, wordMatch], [CASE.nominative]).length > 0 &&
    !hasReliablePart(filterReadingsByCase(readings, nameCases), wordMatch.word.part);
  return !mayBeSubject && (spokenWord.hasNameCapital || hasReliablePart(readings, lastName));
}

function isIncomplete(word, _, words) {
  return word.part === middleName
    ? !hasPart(words, firstName)
    : word.compoundWords?.some(compoundWord => !words.includes(compoundWord));
}

function getCaseRank(cases, wordCount, command) {
  if (hasSharedCase(cases, command.cases)) {
    return MATCH_RANK.exact;
  }
  // After a noun, another case is its owner: «отправь сообщение Ивана Петрова» (Ivan's message).
  const isUnmistakable =
    command.endsWithVerb &&
    wordCount > 1 &&
    cases.some(grammaticalCase => !hasSharedCase(HOMOGRAPH_CASES[grammaticalCase], command.cases));
  return isUnmistakable ? MATCH_RANK.otherCase : MATCH_RANK.sameStem;
}

/**
 * Matches every one of `wordMatchers` to a different word in the name of index `entry`. Returns
 * null, or the `rank` of the match, the matched `words` and the `cases` that they share.
 */
export function matchColleague(entry, wordMatchers, command) {
  const words = [];
  let rank = MATCH_RANK.exact;
  let cases = ALL_CASES;

  for (let index = 0; index < wordMatchers.length; index++) {
    const {spokenWord, matchEntry, isOptional} = wordMatchers[index];
    const wordMatch =
      matchEntry(entry, words) ??
      (isOptional ? matchUnrecordedMiddleName(entry, spokenWord, words[index - 1]) : null);
    if (!wordMatch) {
      return null;
    }
    if (index > 0) {
      const nameCases = cases.length > 0 ? cases : command.cases;
      if (!canExtendName(spokenWord, wordMatch, nameCases, wordMatchers[index - 1].spokenWord)) {
        return null;
      }
    }
    words.push(wordMatch.word);
    rank = Math.max(rank, wordMatch.rank);
    cases = index === 0 ? wordMatch.cases : intersectCases(cases, wordMatch.cases);
  }

  const completenessRank = words.some(isIncomplete) ? MATCH_RANK.incomplete : MATCH_RANK.exact;
  rank = Math.max(rank, completenessRank, getCaseRank(cases, words.length, command));
  return {entry, rank, words, cases};
}
