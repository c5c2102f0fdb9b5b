function getWords(text) {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

// True when most words of `earlierText` are at the same indexes in `text`.
function revisesText(text, earlierText) {
  const words = getWords(text);
  const earlierWords = getWords(earlierText);
  const equalWordCount = earlierWords.filter((word, index) => word === words[index]).length;
  return equalWordCount > earlierWords.length / 2;
}

function extendsText(text, earlierText) {
  return getWords(text).length >= getWords(earlierText).length && revisesText(text, earlierText);
}

// Joins the results of a recognition task into one transcript. After a pause iOS ends a segment,
// and the next results contain either the new words only or the earlier words as well.
export function createTranscriptAccumulator() {
  let precedingText = '';
  let segmentText = '';
  let hasSegmentEnded = false;
  // Decided by the first result of a segment: later ones can resemble the earlier words by chance.
  let isCumulative = false;

  function getTranscript() {
    return isCumulative ? segmentText : `${precedingText} ${segmentText}`.trim();
  }

  return {
    // Returns the whole transcript so far.
    addResult({text, isSegmentEnd}) {
      const trimmedText = text.trim();
      // The final result can be empty, and must not erase the text before it.
      if (trimmedText === '') {
        hasSegmentEnded = hasSegmentEnded || isSegmentEnd;
        return getTranscript();
      }

      // The final result can also repeat the segment that has just ended.
      const isRepeatedSegment = isSegmentEnd && revisesText(trimmedText, segmentText);
      if (hasSegmentEnded && !isRepeatedSegment) {
        precedingText = getTranscript();
        isCumulative = extendsText(trimmedText, precedingText);
      }
      segmentText = trimmedText;
      hasSegmentEnded = isSegmentEnd;
      return getTranscript();
    },
  };
}
