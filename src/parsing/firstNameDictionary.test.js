import {getFirstNameGender, getFirstNameReadings} from './firstNameDictionary';
import {FEMALE_FIRST_NAMES, MALE_FIRST_NAMES} from './wordLists/firstNames';

test('at least 100 first names have a diminutive', () => {
  const diminutiveLists = Object.values({...MALE_FIRST_NAMES, ...FEMALE_FIRST_NAMES});

  expect(diminutiveLists.filter(Boolean).length).toBeGreaterThanOrEqual(100);
});

test.each([
  ['диме', ['dative'], ['дима', 'дмитрий']],
  ['олечку', ['accusative'], ['оля', 'ольга']],
])('%s is the %j of %j', (text, cases, names) => {
  expect(getFirstNameReadings(text)).toMatchObject([{cases, names}]);
});

test.each([
  ['никита', 'male'],
  ['любовь', 'female'],
  ['саша', 'unknown'],
  ['модест', 'unknown'],
])('the gender of %s is %s', (text, expected) => {
  expect(getFirstNameGender(text)).toBe(expected);
});
