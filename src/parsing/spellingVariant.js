import {NAME_PART} from './grammar';

const VARIANT_ENDINGS = new Map([
  ['ья', 'ия'],
  ['ия', 'ья'],
]);

/** Returns the other spelling of a first name such as Наталья or Наталия, cached on `word`, or null. */
export function getSpellingVariant(word) {
  const {text, part} = word;
  const ending = part === NAME_PART.firstName && VARIANT_ENDINGS.get(text.slice(-2));
  return ending ? (word.spellingVariant ??= {text: text.slice(0, -2) + ending, part}) : null;
}

/** Whether `word` is a first name that `names` lists in either spelling. */
export function isFirstNameAmong(word, names) {
  return (
    word.part === NAME_PART.firstName &&
    (names.includes(word.text) || names.includes(getSpellingVariant(word)?.text))
  );
}
