// The lazy quantifier keeps at least two letters and lets the longest ending win.
const STEM_AND_ENDING = /^(..+?)(?:ому|ему|ого|его|[оеиы][йм]|[оеую]ю|ая|яя|[аяуюеыи])$/;
const NON_CONSONANTS = /[аеиоуыэюяйьъ]/g;

/** Removes one case ending from normalised `text`: петровой → петров, толстому → толст. */
export function getStem(text) {
  return STEM_AND_ENDING.exec(text)?.[1] ?? text;
}

/**
 * Returns the consonants of normalised `text`, which is the lookup key of a name. They survive
 * the vowel changes of inflection (павел, павлу → пвл) and of mishearing (смирнов, смернов).
 */
export function getConsonantKey(text) {
  return text.replace(NON_CONSONANTS, '');
}

/**
 * Returns the keys of the names that spoken `text` may be a form of. There can be two, because
 * -им is a case ending in «Толстым» and «Горьким» but a part of the name in «Максим».
 */
export function getLookupKeys(text) {
  const key = getConsonantKey(text);
  const stemKey = getConsonantKey(getStem(text));
  return key === stemKey ? [key] : [key, stemKey];
}
