import {addToGroup} from './collections';
import {createNameParser} from './nameWords';
import {extractWords} from './normalizeText';
import {isFirstNameAmong} from './spellingVariant';
import {getConsonantKey} from './stemming';

function groupWordsByInitial(words) {
  const wordsByInitial = new Map();
  for (const word of words) {
    if (word.latinText) {
      const initials = new Set([word.text[0], word.latinText[0], word.looseSpelling[0]]);
      initials.forEach(initial => addToGroup(wordsByInitial, initial, word));
    } else {
      addToGroup(wordsByInitial, word.text[0], word);
    }
  }
  return wordsByInitial;
}

/** Returns each distinct department and position as `{value, text, entries}`; `text` has a space before each word. */
function createLabels(entries) {
  const entriesByLabel = new Map();
  for (const entry of entries) {
    addToGroup(entriesByLabel, entry.colleague.department, entry);
    addToGroup(entriesByLabel, entry.colleague.position, entry);
  }
  return [...entriesByLabel]
    .filter(([label]) => label)
    .map(([label, labelEntries]) => ({
      value: label,
      text: ` ${extractWords(label).join(' ')}`,
      entries: labelEntries,
    }));
}

/**
 * Builds the lookup tables for `colleagues`, without changing them. An entry is a colleague with
 * the words of their name; a word lists its entries. Inactive colleagues are indexed too, so that
 * their names are recognised and do not fall to someone similar.
 *
 * Lookups cache inflected forms inside the index, so it must not be frozen or kept in the store.
 */
export function createNameIndex(colleagues) {
  const getNameWords = createNameParser();
  const words = [];
  const wordsByKey = new Map();

  const entries = colleagues.map((colleague, index) => {
    const entry = {colleague, index, words: getNameWords(colleague), gender: null};
    for (const word of entry.words) {
      if (word.entries.length === 0) {
        words.push(word);
        addToGroup(wordsByKey, getConsonantKey(word.text), word);
      }
      word.entries.push(entry);
    }
    return entry;
  });

  // Prefix lookups and search results rely on this order.
  // Normalised Cyrillic sorts alphabetically by code unit.
  words.sort((word, otherWord) =>
    word.text < otherWord.text ? -1 : Number(word.text > otherWord.text),
  );

  return {
    entryCount: entries.length,
    wordsByKey,
    wordsByInitial: groupWordsByInitial(words),
    labels: createLabels(entries),
  };
}

/** Returns the indexed words that have a spelling with the same first letter as `text`. */
export function getWordsByInitial(nameIndex, text) {
  return nameIndex.wordsByInitial.get(text[0]) ?? [];
}

/** Binary search for the first of `sortedWords` whose text is not less than `text`. */
function findLowerBound(sortedWords, text) {
  let low = 0;
  let high = sortedWords.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (sortedWords[middle].text < text) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Returns the indexed words whose Cyrillic text starts with `prefix`. */
export function findWordsByPrefix(nameIndex, prefix) {
  const words = getWordsByInitial(nameIndex, prefix);
  return words.slice(findLowerBound(words, prefix), findLowerBound(words, `${prefix}\uffff`));
}

/** Returns the indexed words that have the same consonants as `text`. */
export function getWordsByConsonants(nameIndex, text) {
  return nameIndex.wordsByKey.get(getConsonantKey(text)) ?? [];
}

/** Returns the indexed first names that `names` lists. */
export function findFirstNameWords(nameIndex, names) {
  const wordGroups = new Set(names.map(name => getWordsByConsonants(nameIndex, name)));
  return [].concat(...wordGroups).filter(word => isFirstNameAmong(word, names));
}

/** Returns the total number of entries in `groups`, which are words or labels. */
export function countEntries(groups) {
  return groups.reduce((count, group) => count + group.entries.length, 0);
}
