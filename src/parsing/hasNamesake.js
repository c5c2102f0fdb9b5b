import {NAME_PART} from './grammar';
import {getWordsByConsonants} from './nameIndex';
import {createNameParser} from './nameWords';

const isMainWord = word => word.part !== NAME_PART.middleName && !word.isAlias;

function hasSameWords(entry, texts) {
  return (
    entry.words.every(word => texts.includes(word.text) || !isMainWord(word)) &&
    texts.every(text => entry.words.some(word => word.text === text && isMainWord(word)))
  );
}

/** Whether another active colleague has the same first and last name, in either order. */
export function hasNamesake(colleague, nameIndex) {
  const getNameWords = createNameParser();
  const texts = getNameWords(colleague)
    .filter(isMainWord)
    .map(word => word.text);
  // The surname comes last, and fewer colleagues share it than the first name.
  const surname = texts[texts.length - 1] ?? '';
  const isNamesake = entry =>
    hasSameWords(entry, texts) && entry.colleague.active && entry.colleague.id !== colleague.id;
  return getWordsByConsonants(nameIndex, surname).some(
    word => word.text === surname && word.entries.some(isNamesake),
  );
}
