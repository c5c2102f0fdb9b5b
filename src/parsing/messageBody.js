import {hasQuestionVerb} from './commandPhrase';
import {extractWords} from './normalizeText';
import {BODY_CONNECTIVES, SEPARATOR_PARTICLES, SEPARATOR_WORD} from './wordLists/commandWords';

// The minus of «-5» and the eyes of «:)» belong to the body.
const LEADING_PUNCTUATION = /^(?:[\s,.!?…]|[:;](?!-?[()])|[-–—](?!\d))*/;
const QUESTION_CLAUSE = /^[^,.!;…]*\?/;

// Whole questions, which need no question mark: "what happened", "what about the contract".
const SHORT_QUESTION = /^что (случилось|произошло|делать|нового|(там )?(с|со|по|насчет) \S+)$/;

function skipPunctuation(transcript, offset) {
  return offset + LEADING_PUNCTUATION.exec(transcript.slice(offset))[0].length;
}

/** Tells the conjunction «что» (that) from «что-то» (something) and the question «что» (what). */
function startsWithSeparator(text, tokens) {
  const [token, nextToken] = tokens;
  if (token.text !== SEPARATOR_WORD) {
    return false;
  }
  const isCompoundWord =
    nextToken?.followsHyphen ||
    (SEPARATOR_PARTICLES.has(nextToken?.text) && !tokens[2]?.followsPunctuation);
  const isQuestion =
    QUESTION_CLAUSE.test(text) || SHORT_QUESTION.test(tokens.map(({text: word}) => word).join(' '));
  return !isCompoundWord && !isQuestion;
}

/**
 * Returns `{body, bodyStart}`: `transcript` after its first `skippedTokenCount` tokens, without
 * the punctuation and the one separator «что» that introduce it.
 */
export function extractBody(transcript, tokens, skippedTokenCount) {
  const bodyTokens = tokens.slice(skippedTokenCount);
  let bodyStart = skipPunctuation(transcript, tokens[skippedTokenCount - 1]?.end ?? 0);
  if (
    skippedTokenCount > 0 &&
    bodyTokens[0]?.start === bodyStart &&
    !hasQuestionVerb(tokens.slice(0, skippedTokenCount)) &&
    startsWithSeparator(transcript.slice(bodyStart), bodyTokens)
  ) {
    bodyStart = skipPunctuation(transcript, bodyTokens[0].end);
  }
  return {body: transcript.slice(bodyStart).trimEnd(), bodyStart};
}

/** False while `body` has only introductory words, as in «Скажи Ивану, чтобы…». */
export function hasMessageBegun(body) {
  return extractWords(body).some(word => !BODY_CONNECTIVES.has(word));
}
