import {addToGroup, getOrCreate} from './collections';
import {GENDER, NAME_PART} from './grammar';
import {findPossibleBaseWords, getFormCases} from './inflection';
import {hasLetterYo, replaceLetterYo} from './normalizeText';
import {getConsonantKey} from './stemming';
import {FEMALE_FIRST_NAMES, MALE_FIRST_NAMES} from './wordLists/firstNames';
import {splitWords} from './wordLists/splitWords';

// An affectionate suffix goes between a short name and its ending: Лене → Леночке, Олю → Оленьку.
const AFFECTIONATE_FORM = /^(..+)(?:очк|ечк|еньк)(а|и|е|у|ой)$/;
const PLAIN_ENDINGS = {а: ['а', 'я'], и: ['ы', 'и'], е: ['е'], у: ['у', 'ю'], ой: ['ой', 'ей']};

/** Links each name with its diminutives in both directions: a directory may hold either. */
function createDictionaryWords(diminutivesByName, gender) {
  const aliasesByText = new Map();
  for (const [name, diminutives] of Object.entries(diminutivesByName)) {
    const aliases = getOrCreate(aliasesByText, name, () => []);
    for (const diminutive of splitWords(diminutives)) {
      aliases.push(diminutive);
      addToGroup(aliasesByText, diminutive, name);
    }
  }
  return [...aliasesByText].map(([text, aliases]) => ({
    text: replaceLetterYo(text),
    part: NAME_PART.firstName,
    gender,
    hasLetterYo: hasLetterYo(text),
    aliases: aliases.map(replaceLetterYo),
  }));
}

const WORDS = [
  ...createDictionaryWords(MALE_FIRST_NAMES, GENDER.male),
  ...createDictionaryWords(FEMALE_FIRST_NAMES, GENDER.female),
];
const WORDS_BY_KEY = new Map();
const GENDER_BY_TEXT = new Map();
for (const word of WORDS) {
  addToGroup(WORDS_BY_KEY, getConsonantKey(word.text), word);
  GENDER_BY_TEXT.set(word.text, GENDER_BY_TEXT.has(word.text) ? GENDER.unknown : word.gender);
}

export function isKnownFirstName(text) {
  return GENDER_BY_TEXT.has(text);
}

/** Returns GENDER.unknown for a name outside the dictionary or of both genders, such as Саша. */
export function getFirstNameGender(text) {
  return GENDER_BY_TEXT.get(text) ?? GENDER.unknown;
}

/** Returns the dictionary names that have the same consonants as `text`. */
export function findFirstNamesByConsonants(text) {
  return (WORDS_BY_KEY.get(getConsonantKey(text)) ?? []).map(word => word.text);
}

/** Returns the names that the name `text` stands for: «дима» gives ['дмитрий']. */
export function getAliases(text) {
  return WORDS.filter(word => word.text === text).flatMap(word => word.aliases);
}

/** Returns the aliases of every dictionary name that starts with `prefix`. */
export function findAliasesByPrefix(prefix) {
  return WORDS.filter(word => word.text.startsWith(prefix)).flatMap(word => word.aliases);
}

function removeAffectionateSuffix(text) {
  const [, root, ending] = AFFECTIONATE_FORM.exec(text) ?? [];
  return root ? PLAIN_ENDINGS[ending].map(plainEnding => root + plainEnding) : [text];
}

/**
 * Returns the readings of normalised `spokenText` as a dictionary name. `names` lists that name
 * and then its aliases: «диме» is the dative of ['дима', 'дмитрий'].
 */
export function getFirstNameReadings(spokenText) {
  return removeAffectionateSuffix(spokenText)
    .flatMap(text =>
      findPossibleBaseWords(text, WORDS_BY_KEY).map(word => ({
        part: word.part,
        gender: word.gender,
        cases: getFormCases(word, word.gender, text),
        isReliable: true,
        hasLetterYo: word.hasLetterYo,
        names: [word.text, ...word.aliases],
      })),
    )
    .filter(reading => reading.cases.length > 0);
}
