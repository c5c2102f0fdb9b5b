/**
 * The characters of a word, as the content of a regular expression class: digits, Latin and
 * Cyrillic letters, and combining marks. `\w` and `\b` ignore Cyrillic.
 */
export const WORD_CHARACTERS = '\\u0300-\\u036f0-9A-Za-z\\u00c0-\\u024f\\u0400-\\u052f';

const WORD = new RegExp(`[${WORD_CHARACTERS}]+`, 'g');

/** Russians usually write ё as е. `text` must be in lower case. */
export function replaceLetterYo(text) {
  return text.replace(/ё/g, 'е');
}

/** Returns `text` in lower case and NFC, with ё as е, single spaces and no outer spaces. */
export function normalizeText(text) {
  return replaceLetterYo(text.normalize('NFC').toLowerCase()).replace(/\s+/g, ' ').trim();
}

/** Returns the normalised words of `text`, without punctuation. A hyphen separates two words. */
export function extractWords(text) {
  return normalizeText(text).match(WORD) ?? [];
}

/** Whether `text` has the letter ё, which normalisation removes. */
export function hasLetterYo(text) {
  return /ё/i.test(text);
}
