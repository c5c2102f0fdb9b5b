function getWords(text) {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

// True when `text` starts with `earlierText`, allowing for a minority of revised words.
function restatesText(text, earlierText) {
  const words = getWords(text);
  const earlierWords = getWords(earlierText);
  const equalWordCount = earlierWords.filter((word, index) => word === words[index]).length;
  return words.length >= earlierWords.length && equalWordCount > earlierWords.length / 2;
}

// Joins the results of a recognition task into one transcript. After a pause iOS ends a segment,
// and the next results contain either the new words only or the earlier words as well.
export function createTranscriptAccumulator() {
  let precedingText = '';
  let segmentText = '';
  let hasSegmentEnded = false;

  function getTranscript() {
    return restatesText(segmentText, precedingText)
      ? segmentText
      : `${precedingText} ${segmentText}`.trim();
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
      const isRepeatedSegment = isSegmentEnd && restatesText(trimmedText, segmentText);
      if (hasSegmentEnded && !isRepeatedSegment) {
        precedingText = getTranscript();
      }
      segmentText = trimmedText;
      hasSegmentEnded = isSegmentEnd;
      return getTranscript();
    },
  };
}
