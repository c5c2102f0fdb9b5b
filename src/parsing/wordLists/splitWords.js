/** Splits a whitespace-separated word list, which keeps the lists compact in the source. */
export function splitWords(text) {
  return text.split(/\s+/).filter(Boolean);
}
