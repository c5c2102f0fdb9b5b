import {countCommandRemainder, parseLeadingCommand, parseTrailingCommand} from './commandPhrase';
import {hasSharedCase} from './grammar';
import {matchName} from './matchName';
import {extractBody} from './messageBody';
import {PARSE_OUTCOME} from './parseOutcome';
import {resolveRecipient} from './resolveRecipient';
import {tokenizeTranscript} from './tokenizeTranscript';
import {parseUnknownName} from './unknownName';

/** Returns `{outcome, matches, wordCount, fitsCommand}` for the name that `tokens` start with. */
function parseName(tokens, command, nameIndex) {
  const matches = matchName(tokens, command, nameIndex);
  const recipient = resolveRecipient(matches, tokens, command, nameIndex);
  const {words, cases} = matches[0] ?? {words: [], cases: []};
  const fitsCommand = cases.length === 0 || hasSharedCase(cases, command.cases);
  if (recipient) {
    return {...recipient, wordCount: words.length, fitsCommand};
  }
  const {suggestions, wordCount} = parseUnknownName(tokens, command, nameIndex);
  return {
    outcome: PARSE_OUTCOME.notFound,
    matches: suggestions,
    wordCount: Math.max(wordCount, fitsCommand ? words.length : 0),
    fitsCommand,
  };
}

/** Returns the `name`, the `command` before or after it, and how many `tokens` they take together. */
function parseAddress(tokens, leadingCommand, nameIndex) {
  const name = parseName(tokens, leadingCommand, nameIndex);
  const trailingCommand = parseTrailingCommand(tokens.slice(name.wordCount), leadingCommand);
  if (trailingCommand) {
    // The verb is a command in «Ивана спроси», which is in its case, and the body in «Иван спроси».
    const governedName = parseName(tokens, trailingCommand, nameIndex);
    if (governedName.fitsCommand && governedName.wordCount === name.wordCount) {
      const tokenCount = name.wordCount + trailingCommand.tokenCount;
      return {name: governedName, command: trailingCommand, tokenCount};
    }
  }
  return {name, command: leadingCommand, tokenCount: name.wordCount};
}

/**
 * Splits `transcript` into a recipient and a body. See docs/name-matching.md for the rules and
 * for the fields of the result.
 */
export function parseTranscript(transcript, nameIndex) {
  const tokens = tokenizeTranscript(transcript);
  const leadingCommand = parseLeadingCommand(tokens);
  const nameTokens = tokens.slice(leadingCommand.tokenCount);
  const {name, command, tokenCount} = parseAddress(nameTokens, leadingCommand, nameIndex);

  const addressTokenCount =
    leadingCommand.tokenCount +
    tokenCount +
    countCommandRemainder(nameTokens.slice(tokenCount), command);
  // With no name, what looked like filler words is the message: «скажи я опоздаю».
  const skippedTokenCount =
    name.wordCount > 0 ? addressTokenCount : leadingCommand.certainTokenCount;

  return {
    outcome: name.outcome,
    candidates: name.matches.map(match => match.entry.colleague),
    candidateRanks: name.matches.map(match => match.rank),
    ...extractBody(transcript, tokens, skippedTokenCount),
    nameRange:
      name.wordCount > 0
        ? {start: nameTokens[0].start, end: nameTokens[name.wordCount - 1].end}
        : null,
    hasCommand: command.isSpoken,
  };
}
