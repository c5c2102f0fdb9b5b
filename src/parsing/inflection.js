import {inclineFirstname, inclineLastname, inclineMiddlename} from 'lvovich';
import {ALL_CASES, GENDER, NAME_PART} from './grammar';
import {getLookupKeys} from './stemming';
import {EXTRA_DECLENSIONS} from './wordLists/extraDeclensions';

const INFLECT_BY_PART = {
  [NAME_PART.firstName]: inclineFirstname,
  [NAME_PART.lastName]: inclineLastname,
  [NAME_PART.middleName]: inclineMiddlename,
};

// Inflection replaces at most the last two letters: Павел → Павлу, Толстой → Толстым.
const MAX_REPLACED_LETTER_COUNT = 2;

function sharesRoot({text}, spokenText) {
  return spokenText.startsWith(text.slice(0, -MAX_REPLACED_LETTER_COUNT) || text[0]);
}

/** Returns the accepted spellings of `text` for each of ALL_CASES. */
function inflectName(text, part, gender) {
  const genders = gender === GENDER.unknown ? [GENDER.male, GENDER.female] : [gender];
  const declensions = EXTRA_DECLENSIONS.filter(
    declension => text.endsWith(declension.endings[0]) && genders.includes(declension.gender),
  );
  return ALL_CASES.map((grammaticalCase, caseIndex) => {
    if (caseIndex === 0) {
      return [text];
    }
    return [
      ...genders.map(knownGender => INFLECT_BY_PART[part](text, grammaticalCase, knownGender)),
      ...declensions.map(({endings}) => text.slice(0, -endings[0].length) + endings[caseIndex]),
    ];
  });
}

/**
 * Returns the cases in which name `word` is spelled as `spokenText`: for Иван and «ивана», the
 * genitive and the accusative. Inflection is slow, so it runs on first use and is cached on `word`.
 */
export function getFormCases(word, gender, spokenText) {
  word.formsByGender ??= {};
  const forms = (word.formsByGender[gender] ??= inflectName(word.text, word.part, gender));
  return ALL_CASES.filter((_, caseIndex) => forms[caseIndex].includes(spokenText));
}

/** Returns the few words of `wordsByKey` that are worth inflecting to compare with `spokenText`. */
export function findPossibleBaseWords(spokenText, wordsByKey) {
  return getLookupKeys(spokenText)
    .flatMap(key => wordsByKey.get(key) ?? [])
    .filter(word => sharesRoot(word, spokenText));
}
