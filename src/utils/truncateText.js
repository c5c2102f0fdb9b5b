/** Shortens `text` to `maxLength` code points, the last of which is an ellipsis. */
export function truncateText(text, maxLength) {
  const codePoints = Array.from(text);
  return codePoints.length <= maxLength ? text : `${codePoints.slice(0, maxLength - 1).join('')}…`;
}
