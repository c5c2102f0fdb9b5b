import {sortByRank} from './collections';
import {getEntryGender} from './gender';
import {intersectCases} from './grammar';
import {isConfirmedRank} from './matchRank';
import {createWordMatcher} from './matchWord';
import {classifyNextWord, NEXT_WORD} from './nameBoundary';
import {PARSE_OUTCOME} from './parseOutcome';
import {hasSecondRecipient, isDoubtfulSingleWord} from './recipientChecks';
import {createSpokenWord} from './spokenWords';

/** «Скажи Анне Смирнова привет» may be for any Анна, but Анна Смирнова is the likeliest. */
function rankByNextWord(matches, nextToken, nameIndex) {
  const {words} = createWordMatcher(createSpokenWord(nextToken), nameIndex);
  const likelyEntries = new Set(words.flatMap(word => word.entries));
  return sortByRank(
    matches.map(({entry, rank}) => ({entry, rank: likelyEntries.has(entry) ? 0 : rank + 1})),
  );
}

/**
 * Turns the name `matches` at the start of `tokens` into `{outcome, matches}`, with active
 * colleagues only. Returns null where the user names someone else.
 */
export function resolveRecipient(matches, tokens, command, nameIndex) {
  const activeMatches = matches.filter(match => match.entry.colleague.active);
  const [bestMatch] = activeMatches;
  // The exact name of a colleague who has left does not fall to a weaker match.
  if (!bestMatch || (isConfirmedRank(matches[0].rank) && !isConfirmedRank(bestMatch.rank))) {
    return null;
  }

  const lastToken = tokens[bestMatch.words.length - 1];
  const nextTokens = tokens.slice(bestMatch.words.length);
  const agreedCases = intersectCases(bestMatch.cases, command.cases);
  const cases = agreedCases.length > 0 ? agreedCases : [...bestMatch.cases, ...command.cases];
  const parts = bestMatch.words.map(word => word.part);
  const gender = getEntryGender(bestMatch.entry);
  const nextWord = classifyNextWord(nextTokens, {parts, cases, gender, lastToken}, nameIndex);
  if (nextWord === NEXT_WORD.name) {
    return null;
  }

  if (activeMatches.length > 1) {
    const isUncertain = nextWord === NEXT_WORD.uncertain;
    return {
      outcome: PARSE_OUTCOME.ambiguous,
      matches: isUncertain
        ? rankByNextWord(activeMatches, nextTokens[0], nameIndex)
        : activeMatches,
    };
  }
  const isConfirmed =
    isConfirmedRank(bestMatch.rank) &&
    nextWord === NEXT_WORD.body &&
    !hasSecondRecipient(nextTokens, cases) &&
    !isDoubtfulSingleWord(bestMatch, tokens, command);
  return {
    outcome: isConfirmed ? PARSE_OUTCOME.matched : PARSE_OUTCOME.unconfirmed,
    matches: activeMatches,
  };
}
