import {countWhile} from './collections';
import {NAME_PART} from './grammar';
import {
  createSpokenWord,
  hasDativeEnding,
  hasReliablePart,
  isNameInCases,
  isNameLike,
  isNameTerminator,
  takeNameTokens,
} from './spokenWords';
import {suggestColleagues} from './suggestColleagues';

// A first name and a surname. A patronymic and the rest of a hyphenated name come on top.
const MAX_MAIN_WORD_COUNT = 2;

/** Returns the first word, whatever it is, and the words after it that look like a name. */
function takePossibleName(spokenWords) {
  let mainWordCount = 0;
  const count = countWhile(spokenWords, (word, index) => {
    if (word.followsHyphen || (index === 0 && !isNameLike(word))) {
      return true;
    }
    mainWordCount += hasReliablePart(word.readings, NAME_PART.middleName) ? 0 : 1;
    return isNameLike(word) && mainWordCount <= MAX_MAIN_WORD_COUNT;
  });
  return spokenWords.slice(0, count);
}

/** Whether the word at `index` is a name beyond reasonable doubt, so the body can go without it. */
function isEvidentName(spokenWords, index, nextToken, cases) {
  const word = spokenWords[index];
  if (word.followsHyphen || isNameInCases(word, cases)) {
    return true;
  }
  // «Ивану Кравцу» and «Анне Кваша, привет», but not «Анне Газпром оплатил».
  if (word.hasNameCapital) {
    return index === 0 || hasDativeEnding(word) || isNameTerminator(nextToken);
  }
  // «ильгизу сидорову»: a first name outside the dictionary, shown by the surname after it.
  return (
    index === 0 &&
    hasDativeEnding(word) &&
    spokenWords.length > 1 &&
    isNameInCases(spokenWords[1], cases)
  );
}

/**
 * Reads a name that matches no colleague from the start of `tokens`. Returns `suggestions` and
 * `wordCount`, the number of tokens that are certainly the name; doubtful ones stay in the body.
 */
export function parseUnknownName(tokens, command, nameIndex) {
  const spokenWords = takePossibleName(takeNameTokens(tokens).map(createSpokenWord));
  const queryWords = spokenWords.filter(
    word => word.followsHyphen || isNameLike(word) || hasDativeEnding(word),
  );
  const suggestions = suggestColleagues(queryWords, command.cases, nameIndex);

  // Two words that both resemble one colleague's name are no coincidence.
  const similarWords = suggestions[0]?.spokenWords ?? [];
  const wordCount = countWhile(
    spokenWords,
    (word, index) =>
      (similarWords.length > 1 && similarWords.includes(word)) ||
      isEvidentName(spokenWords, index, tokens[index + 1], command.cases),
  );
  return {suggestions, wordCount};
}
