const QUOTE_DELIMITER_PATTERN = /-{54,}/g;

/** Bitrix24 has no escape for its markup, so markup characters are replaced with similar ones. */
export function neutralizeMarkup(text) {
  return text
    .replaceAll('[', '(')
    .replaceAll(']', ')')
    .replace(/^([ \t]*)>>/gm, '$1> >')
    .replace(QUOTE_DELIMITER_PATTERN, hyphens => '–'.repeat(hyphens.length));
}

// Sent text has no square brackets, so any BB code in the stored text was added by the portal.
function normalizeChatText(text) {
  return text
    .replace(/\[[^\]]*\]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

export function matchesSentBody(chatText, body) {
  return normalizeChatText(chatText) === normalizeChatText(neutralizeMarkup(body));
}
