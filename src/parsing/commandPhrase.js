import {countWhile} from './collections';
import {CASE} from './grammar';
import {
  CASES_BY_PREPOSITION,
  COMMAND_VERBS,
  FILLER_WORDS,
  IMPERATIVE_COMPLEMENTS,
  MESSAGE_NOUNS,
  MODAL_VERBS,
  NEGATION_WORD,
  POLITE_WORDS,
  RECIPIENT_PREPOSITION,
  SEPARATOR_WORD,
} from './wordLists/commandWords';

const VERBS_BY_TEXT = new Map(COMMAND_VERBS.flatMap(verb => verb.words.map(word => [word, verb])));

// With no command, the name is a recipient («Ивану, привет») or an address («Иван, привет»).
const CASES_WITHOUT_COMMAND = [CASE.dative, CASE.nominative];

const isPoliteWord = token => POLITE_WORDS.has(token.text);
const isMessageNoun = token => MESSAGE_NOUNS.has(token.text);
export const isCommandVerb = token => VERBS_BY_TEXT.has(token.text);
const isCommandWord = token => isCommandVerb(token) || isMessageNoun(token) || isPoliteWord(token);

export function hasQuestionVerb(tokens) {
  return tokens.some(token => VERBS_BY_TEXT.get(token.text)?.isQuestion);
}

function isFillerWord({text}, nextToken) {
  return FILLER_WORDS.has(text) || MODAL_VERBS.has(text === NEGATION_WORD ? nextToken?.text : text);
}

/**
 * Reads the words before the name: «ну, отправь, пожалуйста, сообщение для». Returns:
 * - `tokenCount`: how many there are;
 * - `certainTokenCount`: how many are not message text even if no name follows;
 * - `isSpoken`: whether they include a command, and its `verb` if it has one;
 * - `endsWithVerb`: whether no noun or filler word comes between the verb and the name;
 * - `cases`: the cases that the name should be in;
 * - `prepositionCases`: the cases that a final preposition requires, if there is one.
 */
export function parseLeadingCommand(tokens) {
  const phraseLength = countWhile(
    tokens,
    (token, index) => isCommandWord(token) || isFillerWord(token, tokens[index + 1]),
  );
  const phrase = tokens.slice(0, phraseLength);
  const verb = VERBS_BY_TEXT.get(phrase.filter(isCommandVerb).pop()?.text);
  const nextText = tokens[phraseLength]?.text;
  const prepositionCases = CASES_BY_PREPOSITION.get(nextText);
  const isSpoken =
    Boolean(verb) || phrase.some(isMessageNoun) || nextText === RECIPIENT_PREPOSITION;
  // «У Ивана день рождения» is about Ivan, so no case makes him the recipient.
  const casesWithoutCommand = prepositionCases ? [] : CASES_WITHOUT_COMMAND;

  return {
    tokenCount: phraseLength + (prepositionCases ? 1 : 0),
    certainTokenCount: verb ? phrase.map(isCommandWord).lastIndexOf(true) + 1 : 0,
    isSpoken,
    verb,
    endsWithVerb: phrase
      .filter(token => !isPoliteWord(token))
      .slice(-1)
      .some(isCommandVerb),
    cases: isSpoken ? (prepositionCases ?? verb?.cases ?? [CASE.dative]) : casesWithoutCommand,
    prepositionCases,
  };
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
export function parseTrailingCommand(tokens, leadingCommand) {
  const phrase = tokens.slice(0, countWhile(tokens, isPoliteWord) + 1);
  const verb = VERBS_BY_TEXT.get(phrase[phrase.length - 1]?.text);
  if (!verb || leadingCommand.isSpoken) {
    return null;
  }
  const tokenCount = phrase.length + countWhile(tokens.slice(phrase.length), isPoliteWord);
  const isAddressedToRecipient =
    (tokens[0].followsPunctuation && countWordsBeforeSeparator(tokens) === 0) ||
    (!verb.isQuestion && IMPERATIVE_COMPLEMENTS.has(tokens[tokenCount]?.text));
  const cases = leadingCommand.prepositionCases ?? verb.cases;
  return isAddressedToRecipient ? null : {tokenCount, isSpoken: true, verb, cases};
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
