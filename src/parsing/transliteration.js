import createTransliterator from 'cyrillic-to-translit-js';
import {findFirstNamesByConsonants} from './firstNameDictionary';
import {
  CYRILLIC_BY_HOMOGLYPH,
  LATIN_SPELLING_RULES,
  LOOSE_SPELLING_RULES,
} from './wordLists/spellingRules';

const LATIN_LETTER = /[a-z]/;
const CYRILLIC_LETTER = /[а-я]/;
const DIACRITICS = /[\u0300-\u036f]/g;

const transliterator = createTransliterator({preset: 'ru'});

function applyRules(text, rules) {
  return rules.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/** Removes the distinctions that Latin letters lose: «васильев» and «василиев» become equal. */
export function getLooseSpelling(text) {
  return applyRules(text, LOOSE_SPELLING_RULES);
}

export function isLatinWord(text) {
  return LATIN_LETTER.test(text) && !CYRILLIC_LETTER.test(text);
}

/** Latin letters have no soft sign, so Olga gives «олга»; the dictionary restores «ольга». */
function restoreFirstName(text) {
  const names = findFirstNamesByConsonants(text);
  if (names.length === 0 || names.includes(text)) {
    return text;
  }
  const looseSpelling = getLooseSpelling(text);
  return names.find(name => getLooseSpelling(name) === looseSpelling) ?? text;
}

/** Returns the normalised word `text` in Cyrillic letters: petrov → петров. */
export function convertToCyrillic(text) {
  if (!LATIN_LETTER.test(text)) {
    return text;
  }
  if (!isLatinWord(text)) {
    return [...text].map(letter => CYRILLIC_BY_HOMOGLYPH[letter] ?? letter).join('');
  }
  const plainText = text.normalize('NFD').replace(DIACRITICS, '');
  return restoreFirstName(transliterator.reverse(applyRules(plainText, LATIN_SPELLING_RULES)));
}
