import {getLastnameGender, getMiddlenameGender} from 'lvovich';
import {getFirstNameGender} from './firstNameDictionary';
import {GENDER, NAME_PART} from './grammar';

// Most reliable first. The surname is last because Пётр Калина ends like Анна Ильина.
const GENDER_DETECTORS = [
  {part: NAME_PART.firstName, detectGender: getFirstNameGender},
  {part: NAME_PART.middleName, detectGender: getMiddlenameGender},
  {part: NAME_PART.lastName, detectGender: getLastnameGender},
];

function detectNameGender(words) {
  for (const {part, detectGender} of GENDER_DETECTORS) {
    for (const word of words) {
      const gender = word.part === part && (word.gender ??= detectGender(word.text));
      if (gender === GENDER.male || gender === GENDER.female) {
        return gender;
      }
    }
  }
  return GENDER.unknown;
}

/**
 * Returns the gender that the name of index `entry` shows, cached on `entry`. It decides the
 * inflection: Ивану Шевчуку, but Анне Шевчук.
 */
export function getEntryGender(entry) {
  return (entry.gender ??= detectNameGender(entry.words));
}
