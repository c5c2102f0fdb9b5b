import {getStem} from './nameIndex';
import {PARSE_OUTCOME} from './parseOutcome';

const COMMAND = /^\s*(скажи|напиши|передай|отправь|сообщи)\s*/i;
const SEPARATOR = /^[\s,]*(что\s+)?/i;

export function parseTranscript(transcript, nameIndex) {
  const start = transcript.match(COMMAND)?.[0].length ?? 0;
  const words = [...transcript.slice(start).matchAll(/[а-яё-]+/gi)].slice(0, 2);
  let entries = nameIndex;
  let end = start;
  for (const word of words) {
    const stem = getStem(word[0]);
    const matches = entries.filter(entry => entry.stems.includes(stem));
    if (matches.length === 0 && end > start && word[0] === word[0].toLowerCase()) {
      break;
    }
    entries = matches;
    end = start + word.index + word[0].length;
  }
  const candidates = end > start ? entries.map(entry => entry.colleague) : [];
  const bodyStart = end + transcript.slice(end).match(SEPARATOR)[0].length;
  return {
    outcome:
      [PARSE_OUTCOME.notFound, PARSE_OUTCOME.matched][candidates.length] ?? PARSE_OUTCOME.ambiguous,
    candidates,
    candidateRanks: candidates.map(() => 0),
    body: transcript.slice(bodyStart).trimEnd(),
    nameRange: end > start ? {start, end} : null,
    bodyStart,
    hasCommand: start > 0,
  };
}
