import {distance} from 'fastest-levenshtein';
import {getLookupKeys, getStem} from './stemming';

const CONSONANTS = [...'бвгджзклмнпрстфхцчшщ'];
const MIN_WORD_LENGTH = 3;
const MAX_WORD_LENGTH = 24;
// From this stem length, two edits still leave a name recognisable.
const LONG_STEM_LENGTH = 6;

/** Returns the words whose key differs from `key` by one deleted, replaced or inserted consonant. */
function findWordsWithAdjacentKey(key, wordsByKey) {
  const wordGroups = [];
  for (let index = 0; index <= key.length; index++) {
    const head = key.slice(0, index);
    const tail = key.slice(index);
    const shortTail = tail.slice(1);
    wordGroups.push(wordsByKey.get(head + shortTail));
    for (const consonant of CONSONANTS) {
      const longHead = head + consonant;
      wordGroups.push(wordsByKey.get(longHead + shortTail), wordsByKey.get(longHead + tail));
    }
  }
  return [].concat(...new Set(wordGroups.filter(Boolean)));
}

/**
 * Returns a Map from each indexed word that is spelled or sounds like `spokenWord` to its edit
 * distance. Unstressed Russian vowels sound alike, so a word with the same consonants may differ
 * by one more edit: «Кавалёву» for Ковалёв.
 */
export function findSimilarWords({text, stem}, {wordsByKey}) {
  const distancesByWord = new Map();
  if (text.length < MIN_WORD_LENGTH || text.length > MAX_WORD_LENGTH) {
    return distancesByWord;
  }

  function addWords(words, spokenText, maxDistance) {
    for (const word of words) {
      const wordStem = (word.stem ??= getStem(word.text));
      if (Math.abs(wordStem.length - spokenText.length) <= maxDistance) {
        const editDistance = distance(spokenText, wordStem);
        if (editDistance <= (distancesByWord.get(word) ?? maxDistance)) {
          distancesByWord.set(word, editDistance);
        }
      }
    }
  }

  const maxDistance = stem.length >= LONG_STEM_LENGTH ? 2 : 1;
  const lookupKeys = getLookupKeys(text);
  for (const key of lookupKeys) {
    addWords(wordsByKey.get(key) ?? [], stem, maxDistance + 1);
  }
  const stemKey = lookupKeys[lookupKeys.length - 1];
  addWords(findWordsWithAdjacentKey(stemKey, wordsByKey), stem, maxDistance);
  return distancesByWord;
}
