import {getEntryGender} from './gender';
import {ALL_CASES, GENDER, NAME_PART} from './grammar';
import {findPossibleBaseWords, getFormCases} from './inflection';
import {MATCH_RANK} from './matchRank';
import {findFirstNameWords, findWordsByPrefix, getWordsByConsonants} from './nameIndex';
import {getSpellingVariant, isFirstNameAmong} from './spellingVariant';
import {isNameLike} from './spokenWords';
import {getStem} from './stemming';
import {getLooseSpelling} from './transliteration';

const MIN_PREFIX_LENGTH = 3;

function getOwnCases(spokenWord, word, gender) {
  // Any word of a double name but the last may stay uninflected: Бонч-Бруевичу, Анна-Марии.
  const mayStayUninflected = word.compoundWords?.slice(0, -1).includes(word);
  return mayStayUninflected && spokenWord.text === word.text
    ? ALL_CASES
    : getFormCases(word, gender, spokenWord.text);
}

function getAliasCases(spokenWord, word, gender) {
  const variant = getSpellingVariant(word);
  const readings = spokenWord.readings.filter(
    reading =>
      isFirstNameAmong(word, reading.names ?? []) &&
      (gender === reading.gender || gender === GENDER.unknown),
  );
  return [
    ...(variant ? getFormCases(variant, gender, spokenWord.text) : []),
    ...readings.flatMap(reading => reading.cases),
  ];
}

/** Compares stems alone, which ignores gender and case. Returns a rank, or null. */
function getStemRank({text, stem}, word) {
  if (word.text.startsWith(stem)) {
    if (word.text === stem || getStem(word.text) === stem) {
      return MATCH_RANK.sameStem;
    }
    // Every Иванович starts with «иван», and none of them is called Ivan for that.
    if (stem.length >= MIN_PREFIX_LENGTH && word.part !== NAME_PART.middleName) {
      return MATCH_RANK.prefix;
    }
  }
  if (word.latinText) {
    const spellings = [word.looseSpelling, getLooseSpelling(getStem(word.text))];
    if ([text, stem].some(spelling => spellings.includes(getLooseSpelling(spelling)))) {
      return MATCH_RANK.sameStem;
    }
  }
  return null;
}

/** Returns `{word, rank, cases}` or null. `cases` is empty where only the stems agree. */
function compareWords(spokenWord, word, gender, isBaseWord) {
  const ownCases = isBaseWord ? getOwnCases(spokenWord, word, gender) : [];
  if (ownCases.length > 0) {
    return {word, rank: word.isAlias ? MATCH_RANK.alias : MATCH_RANK.exact, cases: ownCases};
  }
  const aliasCases = getAliasCases(spokenWord, word, gender);
  if (aliasCases.length > 0) {
    return {word, rank: MATCH_RANK.alias, cases: aliasCases};
  }
  // An ordinary word never matches by its stem: «пора» (it is time) is not Порошина.
  const rank = isNameLike(spokenWord) ? getStemRank(spokenWord, word) : null;
  return rank === null ? null : {word, rank, cases: []};
}

function findWordsByStem(spokenWord, nameIndex) {
  const {stem} = spokenWord;
  return findWordsByPrefix(nameIndex, stem)
    .concat(getWordsByConsonants(nameIndex, stem))
    .filter(word => getStemRank(spokenWord, word) !== null);
}

/**
 * Looks `spokenWord` up in `nameIndex`. Returns the `words` that it may match, `hasWord(word)`, and
 * `matchEntry(entry, usedWords)`, which gives its best match `{word, rank, cases}` among the words
 * of one colleague that `usedWords` does not list, or null.
 */
export function createWordMatcher(spokenWord, nameIndex) {
  const baseWords = findPossibleBaseWords(spokenWord.text, nameIndex.wordsByKey);
  const words = [
    ...baseWords,
    ...findFirstNameWords(
      nameIndex,
      spokenWord.readings.flatMap(reading => reading.names ?? []),
    ),
    ...(isNameLike(spokenWord) ? findWordsByStem(spokenWord, nameIndex) : []),
  ];
  // Many colleagues share one word, so each comparison is made once for each gender.
  const cacheByWord = new Map(words.map(word => [word, {}]));

  function matchEntry(entry, usedWords) {
    let bestMatch = null;
    for (const word of entry.words) {
      const matchesByGender = cacheByWord.get(word);
      if (matchesByGender && !usedWords.includes(word)) {
        const gender = getEntryGender(entry);
        if (matchesByGender[gender] === undefined) {
          matchesByGender[gender] = compareWords(
            spokenWord,
            word,
            gender,
            baseWords.includes(word),
          );
        }
        const match = matchesByGender[gender];
        if (match && (!bestMatch || match.rank < bestMatch.rank)) {
          bestMatch = match;
        }
      }
    }
    return bestMatch;
  }

  return {
    spokenWord,
    words: [...cacheByWord.keys()],
    hasWord: word => cacheByWord.has(word),
    matchEntry,
  };
}
