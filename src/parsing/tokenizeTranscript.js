import {hasLetterYo, normalizeText, WORD_CHARACTERS} from './normalizeText';

// The command and the name open the transcript, so the cost does not grow with the body.
const MAX_TOKEN_COUNT = 20;

const GAP_AND_WORD = new RegExp(`([^${WORD_CHARACTERS}]*)([${WORD_CHARACTERS}]+)`, 'gy');
const HYPHEN_OR_APOSTROPHE = /^[-‐‑'’]$/;
const SENTENCE_END = /[.!?…\n]/;

/** True for «Иван»; false for «иван», and for «ИВАН», whose capitals say nothing. */
function isTitleCase(word) {
  return word[0] !== word[0].toLowerCase() && word !== word.toUpperCase();
}

/**
 * Splits the start of `transcript` into words. A token has its normalised `text`, its `start` and
 * `end` offsets, and the evidence around it. `hasNameCapital` is a capital that the start of a
 * sentence does not explain.
 */
export function tokenizeTranscript(transcript) {
  const tokens = [];
  for (const match of transcript.matchAll(GAP_AND_WORD)) {
    const [, gap, word] = match;
    const start = match.index + gap.length;
    const isFirstToken = tokens.length === 0;
    const isCapitalized = isTitleCase(word);
    const followsHyphen = !isFirstToken && HYPHEN_OR_APOSTROPHE.test(gap);
    tokens.push({
      text: normalizeText(word),
      start,
      end: start + word.length,
      hasLetterYo: hasLetterYo(word),
      isCapitalized,
      hasNameCapital: isCapitalized && !isFirstToken && !SENTENCE_END.test(gap),
      followsHyphen,
      followsPunctuation: !followsHyphen && gap.trim() !== '',
    });
    if (tokens.length === MAX_TOKEN_COUNT) {
      break;
    }
  }
  return tokens;
}
