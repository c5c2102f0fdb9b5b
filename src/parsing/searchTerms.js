import {sortByRank} from './collections';
import {findAliasesByPrefix, getAliases} from './firstNameDictionary';
import {NAME_PART} from './grammar';
import {findFirstNameWords, getWordsByInitial} from './nameIndex';
import {convertToCyrillic, getLooseSpelling} from './transliteration';

// Ranks start at 1, so that 0 can mean "no match".
const TERM_RANK = {
  wholeWord: 1, // «иван» for Иван
  diminutive: 2, // «ваня»
  prefix: 3, // «ива»
  diminutivePrefix: 4, // «ван»
  middleName: 5, // «иван» for Иванович
  label: 6, // «бухг» for the department Бухгалтерия
};
const MIN_DIMINUTIVE_PREFIX_LENGTH = 3;

function matchNamePrefixes(term, nameIndex) {
  const text = convertToCyrillic(term);
  const looseText = getLooseSpelling(text) || text;
  const wordLists = new Set(
    [term, text, looseText].map(prefix => getWordsByInitial(nameIndex, prefix)),
  );
  const getRank = word => {
    if (word.part === NAME_PART.middleName) {
      return TERM_RANK.middleName;
    }
    return word.text === text ? TERM_RANK.wholeWord : TERM_RANK.prefix;
  };
  return []
    .concat(...wordLists)
    .filter(
      word =>
        word.text.startsWith(text) ||
        (word.latinText &&
          (word.latinText.startsWith(term) || word.looseSpelling.startsWith(looseText))),
    )
    .map(word => ({source: word, entries: word.entries, rank: getRank(word)}));
}

function matchFirstNames(names, rank, nameIndex) {
  return findFirstNameWords(nameIndex, names).map(word => ({
    source: word,
    entries: word.entries,
    rank,
  }));
}

function matchLabels(term, nameIndex) {
  return nameIndex.labels
    .filter(label => label.text.includes(` ${term}`))
    .map(({value, entries}) => ({source: value, entries, rank: TERM_RANK.label}));
}

/**
 * Returns what one normalised word of a search query matches, best first, as
 * `{source, entries, rank}`. `source` is a word of a name, or a department or position string.
 */
export function matchSearchTerm(term, nameIndex) {
  const prefixAliases =
    term.length >= MIN_DIMINUTIVE_PREFIX_LENGTH ? findAliasesByPrefix(term) : [];
  return sortByRank(
    matchNamePrefixes(term, nameIndex).concat(
      matchFirstNames([term, ...getAliases(term)], TERM_RANK.diminutive, nameIndex),
      matchFirstNames(prefixAliases, TERM_RANK.diminutivePrefix, nameIndex),
      matchLabels(term, nameIndex),
    ),
  );
}
