import {countWhile} from './collections';
import {CASE} from './grammar';
import {
  CASES_BY_PREPOSITION,
  COMMAND_VERBS,
  FILLER_WORDS,
  IMPERATIVE_COMPLEMENTS,
  MESSAGE_NOUNS,
  POLITE_WORDS,
  RECIPIENT_PREPOSITION,
  SEPARATOR_WORD,
} from './wordLists/commandWords';

const VERBS_BY_TEXT = new Map(COMMAND_VERBS.flatMap(verb => verb.words.map(word => [word, verb])));

// With no command, the name is a recipient («Ивану, привет») or an address («Иван, привет»).
const CASES_WITHOUT_COMMAND = [CASE.dative, CASE.nominative];

const isPoliteWord = token => POLITE_WORDS.has(token.text);
const isMessageNoun = token => MESSAGE_NOUNS.has(token.text);
const isCommandVerb = token => VERBS_BY_TEXT.has(token.text);
const isCommandWord = token => isCommandVerb(token) || isMessageNoun(token) || isPoliteWord(token);
const isCommandOrFiller = token => isCommandWord(token) || FILLER_WORDS.has(token.text);

/**
 * Reads the words before the name: «ну, отправь, пожалуйста, сообщение для». Returns their
 * `tokenCount`, whether they include a command (`isSpoken`), its `verb` if any, and the `cases`
 * that the name should be in.
 */
export function parseLeadingCommand(tokens) {
  const phrase = tokens.slice(0, countWhile(tokens, isCommandOrFiller));
  const verb = VERBS_BY_TEXT.get(phrase.filter(isCommandVerb).pop()?.text);
  const nextText = tokens[phrase.length]?.text;
  const prepositionCases = CASES_BY_PREPOSITION.get(nextText);
  const tokenCount = phrase.length + (prepositionCases ? 1 : 0);

  if (verb || phrase.some(isMessageNoun) || nextText === RECIPIENT_PREPOSITION) {
    const cases = prepositionCases ?? verb?.cases ?? [CASE.dative];
    return {tokenCount, isSpoken: true, verb, cases};
  }
  // «У Ивана день рождения» is about Ivan, so no case makes him the recipient.
  return {tokenCount, isSpoken: false, cases: prepositionCases ? [] : CASES_WITHOUT_COMMAND};
}

/** Counts the command words that «что» closes: «, пожалуйста, что», « и скажи, что». */
function countWordsBeforeSeparator(tokens) {
  const count = countWhile(tokens, token => isCommandWord(token) || token.text === 'и');
  return tokens[count]?.text === SEPARATOR_WORD && !tokens[count + 1]?.followsHyphen ? count : 0;
}

/**
 * Reads a command from `tokens`, the words after the name: «Ивану передай, что…». Returns null
 * where the verb is the message itself: «Ивану, передай ключи», «Ивану напиши мне».
 */
export function parseTrailingCommand(tokens) {
  const phrase = tokens.slice(0, countWhile(tokens, isPoliteWord) + 1);
  const verb = VERBS_BY_TEXT.get(phrase[phrase.length - 1]?.text);
  if (!verb) {
    return null;
  }
  const tokenCount = phrase.length + countWhile(tokens.slice(phrase.length), isPoliteWord);
  const isAddressedToRecipient =
    (tokens[0].followsPunctuation && countWordsBeforeSeparator(tokens) === 0) ||
    (!verb.isQuestion && IMPERATIVE_COMPLEMENTS.has(tokens[tokenCount]?.text));
  return isAddressedToRecipient ? null : {tokenCount, isSpoken: true, verb, cases: verb.cases};
}

/**
 * Counts the leading `tokens` that complete `command` after the name: «отправь Ивану сообщение»,
 * «передай Ивану, пожалуйста, что…», «свяжись с Иваном и скажи, что…».
 */
export function countCommandRemainder(tokens, command) {
  if (!command.isSpoken || tokens.length === 0) {
    return 0;
  }
  const [token, nextToken] = tokens;
  const isObjectOfVerb =
    isMessageNoun(token) &&
    !token.followsPunctuation &&
    (command.verb?.expectsMessageNoun || !nextToken || nextToken.followsPunctuation);
  // A second verb without «и» is the message: «напиши Ивану, скажи, что думаешь».
  const hasSecondVerb = isCommandVerb(tokens[countWhile(tokens, isPoliteWord)] ?? token);
  return (hasSecondVerb ? 0 : countWordsBeforeSeparator(tokens)) || (isObjectOfVerb ? 1 : 0);
}
