/** Returns `text` in lower case and NFC, with ё as е, single spaces and no outer spaces. */
export function normalizeText(text) {
  return text.normalize('NFC').toLowerCase().replace(/ё/g, 'е').replace(/\s+/g, ' ').trim();
}
